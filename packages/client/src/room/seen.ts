import { fromHex } from "@alcove/protocol";
import type { Cell, Shelf } from "../store/shelf";
import type { Bytes } from "@alcove/protocol";

const FINGERPRINT_BYTES = 8;
const SPARE_BYTES = 32 * FINGERPRINT_BYTES;

/** The last two groups of the UUID. */
const fingerprintOf = (id: string) => fromHex(id.slice(19, 23) + id.slice(24));

/** `indexOf` is native, so without a JIT it beats a loop many times over. */
function holds(bucket: Bytes, fingerprint: Bytes): boolean {
  const lastByte = fingerprint[FINGERPRINT_BYTES - 1] ?? 0;
  for (let end = 0; (end = bucket.indexOf(lastByte, end) + 1) > 0;) {
    const start = end - FINGERPRINT_BYTES;
    if (start % FINGERPRINT_BYTES !== 0) continue;
    if (fingerprint.every((byte, at) => byte === bucket[start + at]))
      return true;
  }
  return false;
}

/**
 * The ids of all envelopes taken so far, erased ones too, so that none can be
 * replayed. Ids are hashes: the first byte picks a bucket, the last eight go in.
 */
export class SeenIds {
  private readonly spaces = new WeakMap<Cell<Bytes>, Bytes>();

  constructor(private readonly shelf: Shelf) {}

  /** Reads the buckets of many ids side by side. */
  async preload(ids: string[]): Promise<void> {
    const prefixes = new Set(ids.map((id) => id.slice(0, 2)));
    await Promise.all(Array.from(prefixes, (prefix) => this.bucketOf(prefix)));
  }

  /** False if the id was there already. */
  async add(id: string): Promise<boolean> {
    const bucket = await this.bucketOf(id);
    const fingerprint = fingerprintOf(id);
    if (holds(bucket.value, fingerprint)) return false;
    bucket.set(this.appended(bucket, fingerprint));
    return true;
  }

  /** Copying a bucket for every id would make a catch-up grow with history. */
  private appended(bucket: Cell<Bytes>, fingerprint: Bytes): Bytes {
    const { length } = bucket.value;
    let space = this.spaces.get(bucket);
    if (!space || space.length === length) {
      space = new Uint8Array(length + SPARE_BYTES);
      space.set(bucket.value);
      this.spaces.set(bucket, space);
    }
    space.set(fingerprint, length);
    return space.subarray(0, length + FINGERPRINT_BYTES);
  }

  private bucketOf(id: string) {
    return this.shelf.cell<Bytes>(
      `seen/${id.slice(0, 2)}`,
      () => new Uint8Array(),
    );
  }
}
