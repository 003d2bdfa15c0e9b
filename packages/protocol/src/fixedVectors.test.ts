import vectors from "../vectors.json";
import version1 from "../vectorsV1.json";
import { webPrimitives } from "./webPrimitives";
import * as protocol from ".";

const { fromHex, toHex } = protocol;

/** Every derivation and record, from one phrase and a counter for randomness. */
async function compute() {
  let calls = 0;
  const crypto = {
    ...webPrimitives,
    random: (length) => new Uint8Array(length).fill(++calls),
  };
  const time = 1_800_000_000_000;
  const master = await protocol.deriveMaster(
    crypto,
    protocol.seedFromPhrase(vectors.phrase.split(" ")),
  );
  const backup = await protocol.deriveBackupKeys(crypto, master);
  const first = await protocol.foundRoom(
    crypto,
    master,
    { kind: "group", name: "Garden", nickname: "Ann" },
    time,
  );
  const { roomId, invites } = first.fields;
  const ann = await protocol.deriveMemberKeys(crypto, master, roomId);
  const bo = await protocol.deriveMemberKeys(
    crypto,
    new Uint8Array(32).fill(0xb0),
    roomId,
  );
  const secret = protocol.deriveInviteSecret(
    crypto,
    master,
    roomId,
    invites[0].id,
  );
  const hash = protocol.recordHash(crypto, first);
  const epoch = {
    number: 1,
    hash,
    key: protocol.unwrapAsInvitee(crypto, first.fields, secret),
  };
  const join = protocol.writeJoin(crypto, bo, {
    roomId,
    epoch,
    secret,
    nickname: "Bo",
    now: time,
  });
  const input = {
    roomId,
    sender: ann,
    epoch,
    salt: crypto.random(16),
    after: 1,
    sentAt: time,
    expiresAt: null,
  };
  const origin = "https://chat.example.org";
  const pin = protocol.pinOf(first.fields.succession[0]);
  const invite = { server: origin, roomId, secret, pin };
  const call = {
    method: "GET",
    origin,
    path: `/backup/${backup.id}`,
    bodyHash: crypto.sha256(new Uint8Array()),
  };
  return {
    phrase: vectors.phrase,
    master: toHex(master),
    backupId: backup.id,
    backupEncryptionKey: toHex(backup.encryptionKey),
    roomId,
    memberId: ann.id,
    memberSigningKey: toHex(ann.signingKey),
    memberExchangeKey: toHex(ann.exchangeKey),
    inviteSecret: toHex(secret),
    appLink: protocol.writeInvite(invite, "app"),
    webLink: protocol.writeInvite(invite, "web"),
    authorization: protocol.authorize(backup, call, time),
    subscribeSignature: toHex(
      protocol.sign(
        ann,
        protocol.socketStatement(
          "subscribe",
          crypto.random(32),
          origin,
          roomId,
        ),
      ),
    ),
    epochHash: hash,
    epoch: toHex(first.bytes),
    join: toHex(join.bytes),
    leave: toHex(
      protocol.writeLeave(
        bo,
        roomId,
        protocol.recordHash(crypto, join).slice(0, 32),
        time,
      ).bytes,
    ),
    envelope: toHex(
      protocol.sealEnvelope(crypto, {
        ...input,
        body: { type: "text", text: "Hello" },
      }).bytes,
    ),
    emptyBackupHash: toHex(
      crypto.sha256(
        protocol.sealBackup(crypto, backup, protocol.emptyBackup()),
      ),
    ),
  };
}

test("each derivation and record has the pinned bytes", async () => {
  expect(await compute()).toEqual(vectors);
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
