// Attachments that are still in the origin's private file system.
import { createFile, writableOf } from "./pieces.web";

const ROOT = "attachments";

/** Null where there are none, as in every browser that has no such file system. */
async function findFolders() {
  try {
    const storage = await navigator.storage.getDirectory();
    return { storage, root: await storage.getDirectoryHandle(ROOT) };
  } catch {
    return null;
  }
}

export async function eraseFormerFiles(): Promise<void> {
  await (await findFolders())?.storage.removeEntry(ROOT, { recursive: true });
}

async function entriesOf<Handle>(folder: FileSystemDirectoryHandle) {
  const entries: Handle[] = [];
  for await (const entry of folder.values()) entries.push(entry as Handle);
  return entries;
}

/** One at a time, so that it needs little space and can be interrupted. */
async function moveAll(): Promise<void> {
  const { root } = (await findFolders()) ?? {};
  if (!root) return;
  for (const folder of await entriesOf<FileSystemDirectoryHandle>(root))
    for (const file of await entriesOf<FileSystemFileHandle>(folder)) {
      const sink = await createFile({ folder: folder.name, name: file.name });
      await (await file.getFile()).stream().pipeTo(writableOf(sink));
      await folder.removeEntry(file.name);
    }
  await eraseFormerFiles();
}

let moving: Promise<void> | undefined;

export const moveFormerFiles = () =>
  (moving ??= moveAll().catch((error: unknown) => {
    moving = undefined;
    throw error;
  }));
