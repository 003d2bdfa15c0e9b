import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  stat,
  utimes,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Bytes } from "@alcove/protocol";

export interface GroupFile {
  /** Undefined if there is no such file yet. */
  bytes: Bytes | undefined;
  /** All or nothing, and durable when it resolves. The caller holds the group's lock. */
  replace(bytes: Bytes): Promise<void>;
}

/** Where groups of backups are kept, away from the database and its log. */
export interface GroupFiles {
  open(name: string): Promise<GroupFile>;
  totalBytes(): Promise<number>;
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

async function sync(path: string): Promise<void> {
  await using handle = await open(path);
  await handle.sync();
}

async function replaceFile(path: string, bytes: Bytes): Promise<void> {
  const folder = dirname(path);
  if (await mkdir(folder, { recursive: true, mode: 0o700 }))
    await sync(dirname(folder));
  const draft = `${path}.new`;
  {
    await using handle = await open(draft, "w");
    await handle.writeFile(bytes);
    // Copies keep these dates, which would match a room's record.
    await handle.utimes(0, 0);
    await handle.sync();
  }
  await rename(draft, path);
  // Only its owner may, and a restored folder can belong to another user.
  await utimes(folder, 0, 0).catch(() => undefined);
  await sync(folder);
}

export const folderFiles = (folder: string): GroupFiles => ({
  open: async (name) => ({
    bytes: await readFile(join(folder, name)).catch(unlessMissing),
    replace: (bytes) => replaceFile(join(folder, name), bytes),
  }),

  async totalBytes() {
    let total = 0;
    for (const name of (await readdir(folder).catch(unlessMissing)) ?? [])
      total += (await stat(join(folder, name)).catch(unlessMissing))?.size ?? 0;
    return total;
  },
});
