import { existsSync, mkdtempSync, readdirSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const REPOSITORY = join(__dirname, "../../..");

// Jest's resolver does not know this module's name.
export const { DatabaseSync } = process.getBuiltinModule("node:sqlite");

export const scratchFolder = () => mkdtempSync(join(tmpdir(), "alcove-"));

/** Every byte under a folder. */
export const bytesUnder = (folder: string) =>
  Buffer.concat(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name))),
  );

/** Looks for a text in each of the encodings that stores commonly use. */
export const holdsText = (bytes: Buffer, text: string) =>
  [
    Buffer.from(text),
    Buffer.from(text, "utf16le"),
    Buffer.from(Buffer.from(text).toString("hex")),
    Buffer.from(Buffer.from(text).toString("base64").slice(0, -4)),
  ].some((needle) => bytes.includes(needle));

/** Public test data lies beside the checkout. Null if absent, except in CI. */
export function publicVector(name: string): Buffer | null {
  const path = join(REPOSITORY, "../shared/vectors", name);
  if (existsSync(path)) return readFileSync(path);
  // A skipped test looks like a pass to CI.
  if (process.env.CI) throw new Error(`The test vector ${path} is missing.`);
  return null;
}
