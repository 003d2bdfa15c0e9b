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
const LARGEST_PAGE = 16 * 1024;

const exact = (bytes: Bytes) => new Uint8Array(bytes).buffer;

/** `remove` and `set` only append, so old values stay in the file until this. */
function scrub(instance: MMKV): void {
  const appendZeros = (length: number) => {
    instance.set(FILLER, new ArrayBuffer(length));
    instance.remove(FILLER);
  };
  // `trim` passes over a file of one page, and leaves the old tail in place.
  appendZeros(LARGEST_PAGE + 1);
  const before = instance.byteSize;
  instance.trim();
  appendZeros(Math.max(1, before - instance.byteSize));
}

function empty(instance: MMKV): void {
  instance.clearAll();
  scrub(instance);
}

/** An MMKV instance for each shelf, opened when it is first used. */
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

  function apply(changes: DiskChange[], erase: boolean): void {
    const shelves = new Set(changes.map((change) => change.shelf));
    for (const shelf of shelves)
      if (!open(INDEX).contains(shelf)) open(INDEX).set(shelf, true);
    for (const { shelf, name, value } of changes)
      if (value) open(shelf).set(name, exact(value));
      else open(shelf).remove(name);
    open(JOURNAL).remove(PENDING);
    if (erase) for (const id of [...shelves, JOURNAL]) scrub(open(id));
  }

  /**
   * `deleteMMKV` frees an open instance, which the library then touches on each
   * return to the foreground. So an open one is emptied, and deleted in the next run.
   */
  function destroy(shelf: string): void {
    const instance = instances.get(shelf);
    if (instance) {
      open(RETIRED).set(shelf, true);
      empty(instance);
    } else deleteMMKV(shelf);
    open(INDEX).remove(shelf);
  }

  for (const shelf of open(RETIRED).getAllKeys()) {
    if (!open(INDEX).contains(shelf)) deleteMMKV(shelf);
    open(RETIRED).remove(shelf);
  }

  return {
    async read(shelf, name) {
      finishPending();
      const value = open(INDEX).contains(shelf)
        ? open(shelf).getBuffer(name)
        : undefined;
      return value && new Uint8Array(value);
    },
    async write(changes, erase) {
      finishPending();
      open(JOURNAL).set(PENDING, exact(pack([changes, erase])));
      apply(changes, erase);
    },
    destroy: async (shelf) => destroy(shelf),
    async destroyAll() {
      empty(open(JOURNAL));
      for (const shelf of open(INDEX).getAllKeys()) destroy(shelf);
    },
  };
}
