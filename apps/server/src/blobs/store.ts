import { createReadStream, createWriteStream, mkdirSync } from "node:fs";
import { open, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Readable } from "node:stream";

export interface BlobStore {
  /** Durable when it resolves. */
  put(id: string, body: AsyncIterable<Uint8Array>): Promise<void>;
  get(id: string): Readable;
  remove(id: string): Promise<void>;
}

export function folderStore(folder: string): BlobStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  async function sync(path: string): Promise<void> {
    const handle = await open(path);
    await handle.sync().finally(() => handle.close());
  }
  return {
    async put(id, body) {
      await pipeline(body, createWriteStream(join(folder, id)));
      await sync(join(folder, id));
      await sync(folder);
    },
    get: (id) => createReadStream(join(folder, id)),
    remove: (id) => rm(join(folder, id), { force: true }),
  };
}
