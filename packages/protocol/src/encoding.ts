import { Decoder, Encoder } from "@msgpack/msgpack";
import { bytesToHex, hexToBytes, isBytes } from "@noble/hashes/utils.js";
import { z } from "zod";
import { endOfValue } from "./nesting";
import { Refusal } from "./refusals";

export { equalBytes } from "@noble/ciphers/utils.js";
export { concatBytes } from "@noble/hashes/utils.js";
export { bytesToHex as toHex, hexToBytes as fromHex };

// A page under our content security policy may not compile validators.
const isPage = "document" in globalThis;
z.config({ jitless: isPage });

const compiled = new WeakMap<z.ZodType, z.ZodType>();
function quickest<T>(schema: z.ZodType<T>): z.ZodType<T> {
  if (isPage) return schema;
  if (!compiled.has(schema)) compiled.set(schema, z.compile(schema));
  return compiled.get(schema) as z.ZodType<T>;
}

export type Bytes = Uint8Array;

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder();

export const pack = (value: unknown): Bytes => encoder.encode(value);

/** For bytes that this device sealed itself. Others go through `parse`. */
export const unpack = <T>(bytes: Bytes) => decoder.decode(bytes) as T;

export function parse<T>(schema: z.ZodType<T>, bytes: Bytes): T {
  try {
    endOfValue(bytes, 0);
    return quickest(schema).parse(decoder.decode(bytes));
  } catch {
    throw new Refusal("malformed");
  }
}

export function tryParse<T>(schema: z.ZodType<T>, bytes: Bytes | null) {
  try {
    return bytes && parse(schema, bytes);
  } catch {
    return null;
  }
}

export type Part = string | number | Bytes | null;

/** The input of every hash, signature and derivation: unambiguous, versioned. */
export const labelled = (label: string, ...parts: Part[]) =>
  pack([`alcove/1/${label}`, ...parts]);

/** ISO/IEC 7816-4 padding up to a power of two, so that sizes say little. */
export function pad(bytes: Bytes, smallest = 256): Bytes {
  let size = smallest;
  while (size <= bytes.length) size *= 2;
  const padded = new Uint8Array(size);
  padded.set(bytes);
  padded[bytes.length] = 0x80;
  return padded;
}

export function unpad(padded: Bytes | null): Bytes | null {
  if (!padded) return null;
  let end = padded.length - 1;
  while (padded[end] === 0) end--;
  return padded[end] === 0x80 ? padded.subarray(0, end) : null;
}

/** From the first 16 bytes. */
export function formatUuid(bytes: Bytes): string {
  const hex = bytesToHex(bytes);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
}

export const uuidBytes = (uuid: string) => hexToBytes(uuid.replace(/-/g, ""));

/** An RFC 9562 version 8 UUID: the first 122 free bits of a hash. */
export function uuidFromHash(hash: Bytes): string {
  const bytes = new Uint8Array(hash).slice(0, 16);
  bytes[6] = ((bytes[6] ?? 0) & 0x0f) | 0x80;
  bytes[8] = ((bytes[8] ?? 0) & 0x3f) | 0x80;
  return formatUuid(bytes);
}

const bytesBetween = (least: number, most: number) =>
  z.custom<Bytes>(
    (value) => isBytes(value) && value.length >= least && value.length <= most,
  );

export const field = {
  bytes: (length: number) => bytesBetween(length, length),
  bytesUpTo: (length: number) => bytesBetween(1, length),
  text: (codePoints: number) =>
    z
      .string()
      .refine(
        (text) =>
          text.length <= codePoints || Array.from(text).length <= codePoints,
      ),
  uuid: z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  id: z.string().regex(/^[0-9a-f]{32}$/),
  hash: z.string().regex(/^[0-9a-f]{64}$/),
  count: z.int().nonnegative(),
  time: z.int().min(0).max(253_402_300_799_999),
};
