import "fake-indexeddb/auto";
import { randomBytes } from "node:crypto";
import { deserialize, serialize } from "node:v8";
import { CHUNK_BYTES, TAG_BYTES } from "@alcove/protocol";
import { createFile, listFiles, openFile, removeFile } from "./pieces.web";

// Expo's own copies a typed array element by element.
globalThis.structuredClone = (value) => deserialize(serialize(value));

const PIECE = CHUNK_BYTES + TAG_BYTES;

async function write(place, bytes, stride) {
  const sink = await createFile(place);
  for (let at = 0; at < bytes.length; at += stride)
    await sink.write(bytes.subarray(at, at + stride));
  return sink;
}

test.each([1, PIECE - 1, PIECE, PIECE + 1, 3 * PIECE])(
  "a file of %i bytes reads back from any place, however it was written",
  async (size) => {
    const place = { folder: "sizes", name: "one" };
    const bytes = randomBytes(size);
    for (const stride of [70_000, PIECE, size]) {
      await (await write(place, bytes, stride)).close();
      const source = await openFile(place);
      expect(source.size).toBe(size);
      for (const start of [0, size >> 1, size - 1]) {
        const read = await source.read(start, PIECE + 5);
        expect(bytes.subarray(start, start + PIECE + 5).equals(read)).toBe(
          true,
        );
      }
    }
  },
);

test("a file that was cut short does not open, but can be found and removed", async () => {
  const [whole, cut] = ["a", "ab"].map((name) => ({ folder: "room", name }));
  await (await write(whole, randomBytes(2 * PIECE), PIECE)).close();
  await write(cut, randomBytes(PIECE + 9), PIECE);
  expect(await openFile(cut)).toBeNull();
  expect(await listFiles("room")).toEqual(["a", "ab"]);
  await removeFile(whole);
  expect(await listFiles("room")).toEqual(["ab"]);
  await (await write(cut, randomBytes(9), PIECE)).close();
  expect((await openFile(cut)).size).toBe(9);
});
