import { labelled } from "./encoding";
import { LIMITS } from "./limits";
import {
  derive,
  NONCE_BYTES,
  seal,
  TAG_BYTES,
  tryDecrypt,
  unseal,
} from "./primitives";
import type { Bytes } from "./encoding";
import type { FileKey } from "./keyTypes";
import type { Primitives } from "./primitives";

export const CHUNK_BYTES = 256 * 1024;
const CHUNK = labelled("file-chunk");
const THUMBNAIL = labelled("file-thumbnail");

/** Padmé (Nikitin et al., 2019): at most 12% more, and far fewer distinct sizes. */
function paddedSize(size: number): number {
  if (size <= 256) return 256;
  const exponent = 31 - Math.clz32(size);
  const step = 2 ** (exponent - (32 - Math.clz32(exponent)));
  return Math.ceil(size / step) * step;
}

export interface Chunk {
  index: number;
  isLast: boolean;
  /** Where its share of the file starts, and how long it is before and after padding. */
  start: number;
  length: number;
  paddedLength: number;
  sealedStart: number;
}

export function chunksOf(size: number): Chunk[] {
  const padded = paddedSize(size);
  const count = Math.ceil(padded / CHUNK_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const start = index * CHUNK_BYTES;
    return {
      index,
      isLast: index === count - 1,
      start,
      length: Math.max(0, Math.min(CHUNK_BYTES, size - start)),
      paddedLength: Math.min(CHUNK_BYTES, padded - start),
      sealedStart: start + index * TAG_BYTES,
    };
  });
}

export const blobSize = (size: number) =>
  paddedSize(size) + Math.ceil(paddedSize(size) / CHUNK_BYTES) * TAG_BYTES;

export const LARGEST_BLOB = blobSize(LIMITS.fileBytes);

/** The nonce holds the index and the last-chunk flag, so nothing can be moved or cut. */
function nonceOf({ index, isLast }: Chunk): Bytes {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(NONCE_BYTES - 5, index);
  nonce[NONCE_BYTES - 1] = Number(isLast);
  return nonce;
}

export function sealChunk(
  crypto: Primitives,
  fileKey: FileKey,
  chunk: Chunk,
  plain: Bytes,
): Bytes {
  let padded = plain;
  if (plain.length < chunk.paddedLength)
    (padded = new Uint8Array(chunk.paddedLength)).set(plain);
  return crypto.encrypt(fileKey, nonceOf(chunk), CHUNK, padded);
}

export const openChunk = (
  crypto: Primitives,
  fileKey: FileKey,
  chunk: Chunk,
  sealed: Bytes,
) =>
  tryDecrypt(crypto, fileKey, nonceOf(chunk), CHUNK, sealed)?.subarray(
    0,
    chunk.length,
  ) ?? null;

export const sealThumbnail = (
  crypto: Primitives,
  fileKey: FileKey,
  jpeg: Bytes,
) => seal(crypto, derive(crypto, fileKey, "thumbnail-key"), THUMBNAIL, jpeg);

export const openThumbnail = (
  crypto: Primitives,
  fileKey: FileKey,
  sealed: Bytes,
) =>
  unseal(crypto, derive(crypto, fileKey, "thumbnail-key"), THUMBNAIL, sealed);
