import { HOME_SHELF } from "@alcove/client";
import { pack, unpack } from "@alcove/protocol";
import { createMMKV, deleteMMKV } from "react-native-mmkv";
import type { Disk, DiskChange } from "@alcove/client";
import type { Bytes } from "@alcove/protocol";
import type { MMKV } from "react-native-mmkv";

const JOURNAL = "journal";
const INDEX = "shelves";
const RETIRED = "retired";
const PENDING = "pending";
const FILLER = "filler";
const SPILLED = "spilled";
const LARGEST_PAGE = 16 * 1024;
/** The file's header, and what is written around the filler. */
const FRAMING_BYTES = 28;
const NAMES_IN_FIRST_FILE = 280;
const NAMES_IN_LATER_FILES = 64;

const exact = (bytes: Bytes) => new Uint8Array(bytes).buffer;

/** `remove` and `set` only append, so old values stay in the file until this. */
function scrub(instance: MMKV): void {
  const appendZeros = (length: number) => {
    instance.set(FILLER, new ArrayBuffer(length));
    instance.remove(FILLER);
  };
  // `trim` passes over a file of one page.
  appendZeros(LARGEST_PAGE + 1);
  instance.trim();
  // Every rewrite, also MMKV's own, leaves a tail. The size is a power of two.
  const used = instance.byteSize + FRAMING_BYTES;
  const size = Math.max(LARGEST_PAGE, 2 ** Math.ceil(Math.log2(used + 1)));
  appendZeros(size - used);
}

function empty(instance: MMKV): void {
  instance.clearAll();
  scrub(instance);
}

/**
 * An MMKV instance for each shelf, opened when it is first used. Opening and
 * scrubbing cover a whole file, so a long room spills over into further ones.
 */
export function openDisk(): Disk {
  const instances = new Map<string, MMKV>();
  function open(id: string): MMKV {
    const instance = instances.get(id) ?? createMMKV({ id });
    instances.set(id, instance);
    return instance;
  }

  /** MMKV has no transactions, so a write is journalled, and finished later if cut short. */
  function finishPending(): void {
    const pending = open(JOURNAL).getBuffer(PENDING);
    if (pending)
      apply(...unpack<[DiskChange[], boolean]>(new Uint8Array(pending)));
  }

  const fileOf = (shelf: string, name: string) =>
    open(shelf).getString(`${SPILLED}/${name}`) ?? shelf;

  function register(file: string): string {
    if (!open(INDEX).contains(file)) open(INDEX).set(file, true);
    return file;
  }

  /** A name keeps the file that it is first given. */
  function place({ shelf, name }: DiskChange): string {
    const first = open(register(shelf));
    // Erasing must also reach old drafts and outboxes, so home stays one file.
    const isFull = shelf !== HOME_SHELF && first.length >= NAMES_IN_FIRST_FILE;
    if (isFull && !first.contains(name) && fileOf(shelf, name) === shelf) {
      const count = (first.getNumber(SPILLED) ?? 0) + 1;
      const file = `${shelf}.${Math.ceil(count / NAMES_IN_LATER_FILES)}`;
      first.set(SPILLED, count);
      first.set(`${SPILLED}/${name}`, file);
    }
    return register(fileOf(shelf, name));
  }

  function apply(changes: DiskChange[], erase: boolean): void {
    const files = new Set(changes.map((change) => change.shelf));
    for (const change of changes) {
      const file = place(change);
      files.add(file);
      if (change.value) open(file).set(change.name, exact(change.value));
      else open(file).remove(change.name);
    }
    if (erase) for (const file of files) scrub(open(file));
    open(JOURNAL).remove(PENDING);
    if (erase) scrub(open(JOURNAL));
  }

  /**
   * `deleteMMKV` frees an open instance, which the library then touches on each
   * return to the foreground. So an open one is emptied, and deleted in the next run.
   */
  function destroy(file: string): void {
    const instance = instances.get(file);
    if (instance) {
      open(RETIRED).set(file, true);
      empty(instance);
    } else deleteMMKV(file);
    open(INDEX).remove(file);
  }

  for (const file of open(RETIRED).getAllKeys()) {
    if (!open(INDEX).contains(file)) deleteMMKV(file);
    open(RETIRED).remove(file);
  }

  return {
    async read(shelf, name) {
      finishPending();
      const value = open(INDEX).contains(shelf)
        ? open(fileOf(shelf, name)).getBuffer(name)
        : undefined;
      return value && new Uint8Array(value);
    },
    async write(changes, erase) {
      finishPending();
      open(JOURNAL).set(PENDING, exact(pack([changes, erase])));
      try {
        apply(changes, erase);
      } catch {
        // Once journalled it has happened: nothing is read before it is finished.
      }
    },
    async destroy(shelf) {
      for (const file of open(INDEX).getAllKeys())
        if (file.split(".")[0] === shelf) destroy(file);
    },
    async destroyAll() {
      empty(open(JOURNAL));
      for (const file of open(INDEX).getAllKeys()) destroy(file);
    },
  };
}
