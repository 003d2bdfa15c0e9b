// Files in IndexedDB, the one storage that every browser has. They are kept as
// bytes, since Safari's private windows refuse a Blob.
import { CHUNK_BYTES, concatBytes, TAG_BYTES } from "@alcove/protocol";
import { collectBlob } from "./blobs.web";
import { withDatabase } from "./database.web";
import { isWebKit } from "./engine.web";
import type { FilePlace, Sink, Source } from "@alcove/client";

/** A sealed chunk, so that reading one takes one piece. A shorter piece ends the file. */
const PIECE_BYTES = CHUNK_BYTES + TAG_BYTES;

/**
 * Chromium lets 64 MB of spent buffers pile up before it collects them. One that
 * is never touched counts towards that, but takes no memory, except in WebKit.
 */
const hastenCollection = () => isWebKit || new ArrayBuffer(32 * PIECE_BYTES);

const under = (...key: string[]) => IDBKeyRange.bound(key, [...key, []]);

export const removeFile = ({ folder, name }: FilePlace) =>
  withDatabase((database) => database.delete("files", under(folder, name)));

export const removeFiles = () =>
  withDatabase((database) => database.clear("files"));

export async function listFiles(folder: string): Promise<string[]> {
  const keys = await withDatabase((database) =>
    database.getAllKeys("files", under(folder)),
  );
  return [...new Set(keys.map(([, name]) => name))];
}

export async function createFile(place: FilePlace): Promise<Sink> {
  await removeFile(place);
  const piece = new Uint8Array(PIECE_BYTES);
  let [index, filled] = [0, 0];
  async function save() {
    const bytes = filled === PIECE_BYTES ? piece : piece.slice(0, filled);
    await withDatabase((database) =>
      database.put("files", bytes, [place.folder, place.name, index]),
    );
    [index, filled] = [index + 1, 0];
    hastenCollection();
  }
  return {
    async write(bytes) {
      for (let at = 0; at < bytes.length;) {
        const part = bytes.subarray(at, at + PIECE_BYTES - filled);
        piece.set(part, filled);
        at += part.length;
        filled += part.length;
        if (filled === PIECE_BYTES) await save();
      }
    },
    close: save,
    abort: () => removeFile(place),
  };
}

/** Null for a file that is absent, or whose writing was cut short. */
export async function openFile(place: FilePlace): Promise<Source | null> {
  const { folder, name } = place;
  const last = await withDatabase((database) =>
    database.transaction("files").store.openCursor(under(folder, name), "prev"),
  );
  if (!last || last.value.length === PIECE_BYTES) return null;
  const keyAt = (at: number) => [folder, name, Math.floor(at / PIECE_BYTES)];
  return {
    size: last.key[2] * PIECE_BYTES + last.value.length,
    async read(start, length) {
      const range = IDBKeyRange.bound(keyAt(start), keyAt(start + length - 1));
      const [first = new Uint8Array(), ...rest] = await withDatabase(
        (database) => database.getAll("files", range),
      );
      hastenCollection();
      const bytes = rest.length > 0 ? concatBytes(first, ...rest) : first;
      return bytes.subarray(start % PIECE_BYTES).subarray(0, length);
    },
    close() {},
  };
}

export const blobOf = ({ size, read }: Source) =>
  collectBlob(async (sink) => {
    for (let at = 0; at < size; at += PIECE_BYTES)
      await sink.write(await read(at, PIECE_BYTES));
    await sink.close();
  });

export const writableOf = (sink: Sink) =>
  new WritableStream(sink as UnderlyingSink<Uint8Array>);
