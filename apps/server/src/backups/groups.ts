// Backups lie in groups, sorted by id, and a write replaces its whole group. So
// a file's bytes depend on what it holds and not on what came first, and its
// dates and place on the disk belong to all of its backups alike.
//
// A group holds the ids that begin with its prefix, a string of bits. One that
// grows too large gives way to the two with one bit more.
import { pack, unpack } from "@alcove/protocol";
import type { GroupFile, GroupFiles } from "./files";
import type { Bytes } from "@alcove/protocol";

export interface Backup {
  id: string;
  cipher: Bytes;
}

/** What a group's file holds, for good, once its halves have taken over. */
const SPLIT = "split";

export interface Group {
  prefix: string;
  file: GroupFile;
  backups: Backup[];
}

/** What one write may cost. It is over a hundred backups of the usual size. */
const GROUP_BYTES = 512 * 1024;
/** However large they are, so that a backup still has others to hide among. */
const UNSPLIT_BACKUPS = 16;

const nameOf = (prefix: string) => `group${prefix}`;

export const bitAt = (id: string, place: number) =>
  String((parseInt(id.charAt(place >> 2), 16) >> (3 - (place & 3))) & 1);

/** Null if the group has been split. */
export async function readGroup(
  files: GroupFiles,
  prefix: string,
): Promise<Group | null> {
  const file = await files.open(nameOf(prefix));
  // A lost file must not pass for "no backup", which a device would believe.
  if (!file.bytes && prefix) throw new Error("A file of backups is missing.");
  const backups = file.bytes ? unpack<Backup[] | typeof SPLIT>(file.bytes) : [];
  return backups === SPLIT ? null : { prefix, file, backups };
}

export async function writeGroup(
  files: GroupFiles,
  { prefix, file, backups }: Group,
): Promise<void> {
  const bytes = pack(
    backups
      .map(({ id, cipher }) => ({ id, cipher }))
      .sort((a, b) => (a.id < b.id ? -1 : 1)),
  );
  if (bytes.length <= GROUP_BYTES || backups.length <= UNSPLIT_BACKUPS)
    return file.replace(bytes);
  // Nothing reads the halves until the last write, so a crash changes nothing.
  for (const bit of "01")
    await writeGroup(files, {
      prefix: prefix + bit,
      file: await files.open(nameOf(prefix + bit)),
      backups: backups.filter(({ id }) => bitAt(id, prefix.length) === bit),
    });
  await file.replace(pack(SPLIT));
}

/** Each group's backups, in the order of ids. It misses none, also beside a writer. */
export async function* allGroups(
  files: GroupFiles,
  prefix = "",
): AsyncGenerator<Backup[]> {
  const group = await readGroup(files, prefix);
  if (group) yield group.backups;
  else for (const bit of "01") yield* allGroups(files, prefix + bit);
}

/** Fills an empty place with the same groups, also beside a writer. */
export async function copyGroups(
  from: GroupFiles,
  to: GroupFiles,
  prefix = "",
): Promise<void> {
  const group = await readGroup(from, prefix);
  if (!group) for (const bit of "01") await copyGroups(from, to, prefix + bit);
  const copy = await to.open(nameOf(prefix));
  await copy.replace(pack(group?.backups ?? SPLIT));
}
