// Attachments that are still in the origin's private file system. They move at
// the first use of files. One that has no space to move is read where it is.
import { sourceOfBlob } from "./blobs.web";
import { createFile, openFile, removeFile, writableOf } from "./pieces.web";
import type { FilePlace, Source } from "@alcove/client";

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

async function removeRoot(): Promise<void> {
  await (await findFolders())?.storage.removeEntry(ROOT, { recursive: true });
}

async function entriesOf<Handle>(folder: FileSystemDirectoryHandle) {
  const entries: Handle[] = [];
  for await (const entry of folder.values()) entries.push(entry as Handle);
  return entries;
}

async function copy(file: FileSystemFileHandle, place: FilePlace) {
  if (await openFile(place)) return;
  try {
    const sink = await createFile(place);
    await (await file.getFile()).stream().pipeTo(writableOf(sink));
  } catch (error) {
    // Half a copy would take the space that messages need.
    await removeFile(place);
    throw error;
  }
}

/** One at a time, so that it needs little space and can be interrupted. */
async function moveAll(root: FileSystemDirectoryHandle): Promise<void> {
  for (const folder of await entriesOf<FileSystemDirectoryHandle>(root))
    for (const file of await entriesOf<FileSystemFileHandle>(folder)) {
      await copy(file, { folder: folder.name, name: file.name });
      await folder.removeEntry(file.name);
    }
  await removeRoot();
}

let moving: Promise<FileSystemDirectoryHandle | null> | undefined;

/** Tries once in a page's life, and resolves with the folder of what has stayed. */
export const moveFormerFiles = () =>
  (moving ??= findFolders().then(
    (found) =>
      found &&
      moveAll(found.root).then(
        () => null,
        () => found.root,
      ),
  ));

/** A move that has begun ends first, and none begins afterwards. */
export async function eraseFormerFiles(): Promise<void> {
  await (moving ??= Promise.resolve(null));
  await removeRoot();
}

function unlessMissing(error: unknown): undefined {
  if (Object(error).name !== "NotFoundError") throw error;
}

const stayedIn = async (folder: string) =>
  (await moveFormerFiles())?.getDirectoryHandle(folder).catch(unlessMissing);

export async function openFormerFile(place: FilePlace): Promise<Source | null> {
  const stayed = await stayedIn(place.folder);
  const file = await stayed?.getFileHandle(place.name).catch(unlessMissing);
  return file ? sourceOfBlob(await file.getFile()) : null;
}

export async function listFormerFiles(folder: string): Promise<string[]> {
  const stayed = await stayedIn(folder);
  const entries = stayed ? await entriesOf<FileSystemHandle>(stayed) : [];
  return entries.map(({ name }) => name);
}

export async function removeFormerFile({ folder, name }: FilePlace) {
  await (await stayedIn(folder))?.removeEntry(name).catch(unlessMissing);
}
