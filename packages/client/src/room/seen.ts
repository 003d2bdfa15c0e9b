import { concatBytes, uuidBytes } from "@alcove/protocol";
import type { Shelf } from "../store/shelf";
import type { Bytes } from "@alcove/protocol";

const FINGERPRINT_BYTES = 8;

/**
 * The ids of all envelopes taken so far, erased ones too, so that none can be
 * replayed. Ids are hashes: the first byte picks a bucket, the last eight go in.
 */
export class SeenIds {
  constructor(private readonly shelf: Shelf) {}

  /** Reads the buckets of many ids side by side. */
  async preload(ids: string[]): Promise<void> {
    const prefixes = new Set(ids.map((id) => id.slice(0, 2)));
    await Promise.all(Array.from(prefixes, (prefix) => this.bucketOf(prefix)));
  }

  /** False if the id was there already. */
  async add(id: string): Promise<boolean> {
    const bucket = await this.bucketOf(id);
    const known = bucket.value;
    const fingerprint = uuidBytes(id).subarray(-FINGERPRINT_BYTES);
    for (let at = 0; at < known.length; at += FINGERPRINT_BYTES) {
      let same = FINGERPRINT_BYTES - 1;
      while (same >= 0 && known[at + same] === fingerprint[same]) same--;
      if (same < 0) return false;
    }
    bucket.set(concatBytes(known, fingerprint));
    return true;
  }

  private bucketOf(id: string) {
    return this.shelf.cell<Bytes>(
      `seen/${id.slice(0, 2)}`,
      () => new Uint8Array(),
    );
  }
}
