import { afterAll, beforeAll, beforeEach, expect, test } from "bun:test";
import { foundedRoom, narrow, startScratchServer } from "../../test/harness";
import { crypto } from "../crypto";
import type { ScratchServer, TestRoom } from "../../test/harness";

let server: ScratchServer, room: TestRoom, bytes: Uint8Array<ArrayBuffer>;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.dispose());
beforeEach(
  async () =>
    ([room, bytes] = [
      await foundedRoom(server.url),
      Uint8Array.from(crypto.random(5000)),
    ]),
);

const uploaded = async (keys = room.admin) =>
  (await (await room.upload(keys, bytes)).json()).blobId;

test("blobs are for members only, and must match their signed hash", async () => {
  const [bo, outsider] = [await room.member(), await room.newcomer()];
  const blobId = await uploaded();
  expect(await (await room.download(bo.keys, blobId)).bytes()).toEqual(bytes);
  expect((await room.download(outsider.keys, blobId)).status).toBe(403);
  expect((await room.upload(outsider.keys, bytes)).status).toBe(403);
  expect((await room.upload(bo.keys, bytes, crypto.random(5000))).status).toBe(
    400,
  );
  expect((await fetch(`${server.url}/blobs/${blobId}`)).status).toBe(401);
});

test("a blob is claimed once, by its uploader, in its own room", async () => {
  const [bo, other] = [await room.member(), await foundedRoom(server.url)];
  const blobId = await uploaded();
  const refused = { code: "unknown-blob" };
  expect(await bo.line.send(room.attach(bo.keys, blobId))).toMatchObject(
    refused,
  );
  expect(
    await other.line.send(other.attach(other.admin, blobId)),
  ).toMatchObject(refused);
  const twice = [0, 1]
    .map(() => room.attach(room.admin, blobId))
    .map(room.line.send);
  expect(await Promise.all(twice)).toMatchObject([{ type: "ack" }, refused]);
});

test("a blob dies with its envelope, by delete or by expiry", async () => {
  const [deleted, expired] = [await uploaded(), await uploaded()];
  const record = room.attach(room.admin, deleted);
  const { id, salt } = record.fields;
  const { seq } = narrow("ack", await room.line.send(record));
  expect((await room.download(room.admin, deleted)).status).toBe(200);
  await room.line.send(
    room.seal(room.admin, {
      type: "delete",
      target: { id, seq },
      salt,
      sentAt: 1,
    }),
  );
  await room.line.send(
    room.attach(room.admin, expired, { expiresAt: Date.now() - 1 }),
  );
  await server.purge();
  for (const blobId of [deleted, expired]) {
    expect((await room.download(room.admin, blobId)).status).toBe(404);
    expect(await server.holdsBlob(blobId)).toBe(false);
  }
});
