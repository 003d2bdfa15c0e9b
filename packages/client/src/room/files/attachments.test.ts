import { createHash, randomBytes } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CHUNK_BYTES, LIMITS } from "@alcove/protocol";
import {
  bytesSource,
  bytesUnder,
  fileSink,
  holdsText,
  poll,
  until,
  World,
} from "@alcove/testkit";

let world, roomId, ann, bo;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo"));
});
afterEach(() => world.dispose());

const blobs = () =>
  readdirSync(join(world.server.dataDir, "blobs")).map((name) =>
    join(world.server.dataDir, "blobs", name),
  );
const digest = (bytes) => createHash("sha256").update(bytes).digest("hex");

const sendFrom = (source) =>
  ann.sendFile(roomId, { source, name: "a.bin", mime: "" });
const send = (bytes) => sendFrom(bytesSource(bytes));

async function receive() {
  await until(
    async () => (await bo.messages(roomId)).some((row) => row.attachment),
    60_000,
  );
  const { attachment } = (await bo.messages(roomId)).find(
    (row) => row.attachment,
  );
  const path = join(bo.folder, "saved");
  await bo.in(roomId).attachments.read(attachment, () => fileSink(path));
  return readFileSync(path);
}

test.each([0, 1, CHUNK_BYTES, LIMITS.fileBytes])(
  "a file of %d bytes arrives whole",
  async (size) => {
    const bytes = Buffer.alloc(size, randomBytes(4099));
    await send(bytes);
    expect(digest(await receive())).toBe(digest(bytes));
  },
);

test("one byte more is refused before anything is read", async () => {
  const source = { size: LIMITS.fileBytes + 1, read: jest.fn() };
  await expect(sendFrom(source)).rejects.toThrow("file-too-large");
  expect(source.read).not.toHaveBeenCalled();
});

test.each([
  ["changed", (blob) => blob.with(9, blob[9] ^ 1)],
  ["cut", (blob) => blob.subarray(0, CHUNK_BYTES + 16)],
  [
    "reordered",
    (blob) =>
      Buffer.concat([
        blob.subarray(CHUNK_BYTES + 16),
        blob.subarray(0, CHUNK_BYTES + 16),
      ]),
  ],
  ["lengthened", (blob) => Buffer.concat([blob, blob])],
])("a %s blob gives an error and no file", async (_, damage) => {
  await send(Buffer.alloc(2 * CHUNK_BYTES, "kumquat-marker"));
  await ann.settled(roomId);
  expect(
    [bytesUnder(ann.folder), world.server.files()].map((bytes) =>
      holdsText(bytes, "kumquat-marker"),
    ),
  ).toEqual([false, false]);
  const damaged = damage(readFileSync(blobs()[0]));
  writeFileSync(blobs()[0], damaged);
  world.server.rows(
    "UPDATE blobs SET size = CAST(? AS INTEGER)",
    String(damaged.length),
  );
  await expect(receive()).rejects.toThrow("file-damaged");
  expect(existsSync(join(bo.folder, "saved"))).toBe(false);
});

test("an upload is retried 3 times, then fails without blocking, and can be retried", async () => {
  const { files } = ann.ports;
  const upload = jest
    .spyOn(files, "upload")
    .mockRejectedValue(new Error("reset"));
  const id = await send(Buffer.from("hello"));
  await ann.in(roomId).sendText("behind it");
  await poll(() => bo.texts(roomId)).toEqual(["behind it"]);
  expect(upload).toHaveBeenCalledTimes(4);
  expect((await ann.messages(roomId))[1]).toMatchObject({
    key: id,
    tick: "failed",
  });
  upload.mockRestore();
  await ann.in(roomId).retry(id);
  expect(String(await receive())).toBe("hello");
});

test("a blob left unclaimed for a day dies, and its sender uploads it again", async () => {
  ann.wire.outgoing = (event) => (event.type === "send" ? "drop" : "pass");
  await send(Buffer.from("hello"));
  await until(
    () => ann.wire.sent.at(-1).type === "send" && blobs().length === 1,
  );
  ann.setOffline(true);
  await world.server.advanceClock(86_400_001);
  expect(blobs()).toEqual([]);
  ann.wire.outgoing = () => "pass";
  ann.setOffline(false);
  expect(String(await receive())).toBe("hello");
});

test("a download can be cancelled, and leaves nothing", async () => {
  await send(Buffer.alloc(20 * CHUNK_BYTES));
  const { attachments } = bo.room(roomId);
  attachments.progress.subscribe((all) =>
    Object.entries(all).forEach(
      ([name, fraction]) => fraction > 0.1 && attachments.cancel(name),
    ),
  );
  await expect(receive()).rejects.toThrow("cancelled");
  expect(bytesUnder(join(bo.folder, "files"))).toHaveLength(0);
});
