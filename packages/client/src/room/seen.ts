import type { Cell, Shelf } from "../store/shelf";
import type { Bytes } from "@alcove/protocol";

const FINGERPRINT_BYTES = 8;
const SPARE_BYTES = 32 * FINGERPRINT_BYTES;

/** Made once, since a map has to hash every new string. */
const BUCKET_NAMES = Array.from(
  { length: 256 },
  (_, byte) => `seen/${byte.toString(16).padStart(2, "0")}`,
);
const bucketNameOf = (id: string) =>
  BUCKET_NAMES[parseInt(id.slice(0, 2), 16)] ?? "";

/** A bucket's bytes with room to grow, seen in two ways. */
interface Space {
  view: DataView;
  words: Int32Array;
}

/**
 * Whether the pair of words at `end` is among the pairs before it. `indexOf`
 * is native, so without a JIT it beats a loop many times over.
 */
function isRepeated(words: Int32Array, end: number): boolean {
  const first = words[end] ?? 0;
  for (let at = -1; (at = words.indexOf(first, at + 1)) < end;)
    if (at % 2 === 0 && words[at + 1] === words[end + 1]) return true;
  return false;
}

/**
 * The ids of all envelopes taken so far, erased ones too, so that none can be
 * replayed. Ids are hashes: the first byte picks a bucket, the last eight go in.
 */
export class SeenIds {
  private readonly spaces = new WeakMap<Cell<Bytes>, Space>();

  constructor(private readonly shelf: Shelf) {}

  /** Reads the buckets of many ids side by side. */
  async preload(ids: string[]): Promise<void> {
    const names = new Set(ids.map(bucketNameOf));
    await Promise.all(Array.from(names, (name) => this.bucket(name)));
  }

  /** False if the id was there already. */
  async add(id: string): Promise<boolean> {
    const bucket = await this.bucket(bucketNameOf(id));
    const { length } = bucket.value;
    const { view, words } = this.spaceOf(bucket);
    view.setUint32(length, parseInt(id.slice(19, 23) + id.slice(24, 28), 16));
    view.setUint32(length + 4, parseInt(id.slice(28), 16));
    if (isRepeated(words, length / 4)) return false;
    bucket.set(new Uint8Array(view.buffer, 0, length + FINGERPRINT_BYTES));
    return true;
  }

  /** Copying a bucket for every id would make a catch-up grow with history. */
  private spaceOf(bucket: Cell<Bytes>): Space {
    const { length } = bucket.value;
    let space = this.spaces.get(bucket);
    if (!space || space.view.byteLength === length) {
      const buffer = new ArrayBuffer(length + SPARE_BYTES);
      new Uint8Array(buffer).set(bucket.value);
      space = { view: new DataView(buffer), words: new Int32Array(buffer) };
      this.spaces.set(bucket, space);
    }
    return space;
  }

  private bucket(name: string) {
    return this.shelf.cell<Bytes>(name, () => new Uint8Array());
  }
}
