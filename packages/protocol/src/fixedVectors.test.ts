import { computeVectors } from "@alcove/testkit/vectors";
import vectors from "../vectors.json";
import version1 from "../vectorsV1.json";
import { webPrimitives } from "./webPrimitives";
import * as protocol from ".";

const { fromHex } = protocol;

test("each derivation and record has the pinned bytes", async () => {
  expect(await computeVectors(protocol, webPrimitives)).toEqual(vectors);
});

test.each([
  [2, vectors],
  [1, version1],
])("the pinned records of version %s verify and open", async (_, vectors) => {
  const crypto = webPrimitives;
  const [epoch, join, leave, envelope] = [
    "epoch",
    "join",
    "leave",
    "envelope",
  ].map((name) => protocol.readRecord(fromHex(vectors[name])));
  for (const record of [epoch, join, leave])
    await protocol.checkControl(crypto, record);
  await protocol.checkEnvelope(
    crypto,
    envelope,
    fromHex(vectors.memberSigningKey),
  );
  const key = protocol.unwrapAsInvitee(
    crypto,
    epoch.fields,
    protocol.readInvite(vectors.webLink).secret,
  );
  const master = fromHex(vectors.master);
  const ann = await protocol.deriveMemberKeys(crypto, master, vectors.roomId);
  const hers = protocol.withAnnex(epoch, { wrap: epoch.annex.wraps });
  expect(await protocol.unwrapAsMember(crypto, hers, ann)).toEqual(key);
  expect(protocol.recordHash(crypto, epoch)).toBe(vectors.epochHash);
  const plain = protocol.openEnvelope(crypto, envelope.fields, {
    number: 1,
    hash: vectors.epochHash,
    key,
  });
  expect(protocol.unpack(plain)).toEqual({ type: "text", text: "Hello" });
  expect(protocol.openJoinNickname(crypto, join.fields, key)).toBe("Bo");
});
