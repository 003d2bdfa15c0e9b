import {
  blobSize,
  chunksOf,
  equalBytes,
  openChunk,
  sealChunk,
  TAG_BYTES,
} from "@alcove/protocol";
import { ClientError, throwIfCancelled } from "../../errors";
import type { Sink, Source } from "../../ports";
import type { LocalAttachment } from "../store/model";
import type { Bytes, Chunk, FileKey, Primitives } from "@alcove/protocol";

export interface Watcher {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function eachChunk(
  size: number,
  { signal, onProgress }: Watcher,
  work: (chunk: Chunk) => Promise<unknown>,
) {
  const chunks = chunksOf(size);
  for (const chunk of chunks) {
    throwIfCancelled(signal);
    await work(chunk);
    onProgress((chunk.index + 1) / chunks.length);
  }
}

/** The sink ends up whole, or with nothing. */
async function fill(sink: Sink, write: () => Promise<void>): Promise<void> {
  try {
    await write();
    await sink.close();
  } catch (error) {
    await sink.abort().catch(() => undefined);
    throw error;
  }
}

/** Encrypts a chunk at a time, and returns the hash of the ciphertext. */
export async function encryptFile(
  crypto: Primitives,
  fileKey: FileKey,
  source: Source,
  sink: Sink,
  watcher: Watcher,
): Promise<Bytes> {
  const hasher = crypto.sha256Stream();
  await fill(sink, () =>
    eachChunk(source.size, watcher, async (chunk) => {
      const plain =
        chunk.length > 0
          ? await source.read(chunk.start, chunk.length)
          : new Uint8Array();
      if (plain.length !== chunk.length) throw new ClientError("file-gone");
      const sealed = sealChunk(crypto, fileKey, chunk, plain);
      hasher.update(sealed);
      await sink.write(sealed);
    }),
  );
  return hasher.digest();
}

const sealedPart = (source: Source, chunk: Chunk) =>
  source.read(chunk.sealedStart, chunk.paddedLength + TAG_BYTES);

export async function isIntact(
  crypto: Primitives,
  { size, cipherHash }: LocalAttachment,
  source: Source,
  watcher: Watcher,
) {
  if (source.size !== blobSize(size)) return false;
  const hasher = crypto.sha256Stream();
  await eachChunk(size, watcher, async (chunk) =>
    hasher.update(await sealedPart(source, chunk)),
  );
  return equalBytes(hasher.digest(), cipherHash);
}

export const decryptFile = (
  crypto: Primitives,
  { size, fileKey }: LocalAttachment,
  source: Source,
  sink: Sink,
  watcher: Watcher,
) =>
  fill(sink, () =>
    eachChunk(size, watcher, async (chunk) => {
      const plain = openChunk(
        crypto,
        fileKey,
        chunk,
        await sealedPart(source, chunk),
      );
      if (!plain) throw new ClientError("file-damaged");
      if (plain.length > 0) await sink.write(plain);
    }),
  );
