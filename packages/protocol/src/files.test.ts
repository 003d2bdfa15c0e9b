import * as fc from "fast-check";
import { webPrimitives as crypto } from "./webPrimitives";
import {
  blobSize,
  CHUNK_BYTES,
  chunksOf,
  openChunk,
  safeFileName,
  sealChunk,
} from ".";

test("chunks cover a file exactly, are never empty, and pad by at most 12%", async () => {
  const edges = fc.constantFrom(
    0,
    1,
    256,
    CHUNK_BYTES,
    CHUNK_BYTES + 1,
    100 * 2 ** 20,
  );
  await fc.assert(
    fc.property(fc.oneof(edges, fc.nat(100 * 2 ** 20)), (size) => {
      const chunks = chunksOf(size);
      const total = (field) =>
        chunks.reduce((sum, chunk) => sum + chunk[field], 0);
      expect([
        total("length"),
        total("paddedLength") + 16 * chunks.length,
      ]).toEqual([size, blobSize(size)]);
      expect(chunks.at(-1).paddedLength).toBeGreaterThan(0);
      expect(total("paddedLength")).toBeLessThanOrEqual(
        Math.max(256, size * 1.12),
      );
    }),
    { seed: 6 },
  );
});

test("a chunk opens in its own place only", () => {
  const key = crypto.random(32);
  const [first, second] = chunksOf(3 * CHUNK_BYTES);
  const sealed = sealChunk(crypto, key, first, new Uint8Array(CHUNK_BYTES));
  expect(openChunk(crypto, key, first, sealed)).toHaveLength(CHUNK_BYTES);
  expect(
    [second, { ...first, isLast: true }].map((chunk) =>
      openChunk(crypto, key, chunk, sealed),
    ),
  ).toEqual([null, null]);
});

test.each([
  ["../../etc/passwd", "passwd"],
  ["C:\\Users\\a\\notes.txt", "notes.txt"],
  ["photo\u202egpj.exe", "photogpj.exe"],
  [`invoice.pdf${" ".repeat(90)}.exe`, "invoice.pdf.exe"],
  ["run.bat. . ", "run.bat"],
  ["NUL", "_NUL"],
  ["com1.tar.gz", "_com1.tar.gz"],
  ['a<b>:"c"|?*\0.txt', "a_b___c____.txt"],
  [".bashrc", "file.bashrc"],
  ["..", "file"],
  ["", "file"],
  ["گزارش\u200cها.pdf", "گزارش\u200cها.pdf"],
  [`${"報".repeat(300)}.xlsx`, `${"報".repeat(65)}.xlsx`],
  [`${"👨‍👩‍👧‍👦".repeat(9)}.png`, `${"👨‍👩‍👧‍👦".repeat(7)}.png`],
  [`a.pdf${"\uffa0".repeat(50)}b.exe`, "a.pdf b.exe"],
])("the name %j becomes %j", (name, safe) =>
  expect(safeFileName(name)).toBe(safe),
);

test("any name becomes a short, plain one", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "binary", size: "large" }), (name) => {
      const safe = safeFileName(name);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(201);
      expect(safe).toMatch(/^[^.\\/\p{Cc}][^\\/\p{Cc}\u202a-\u202e]*$/u);
    }),
    { seed: 7, numRuns: 300 },
  );
});
