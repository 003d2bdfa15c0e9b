import { z } from "zod";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type { Bytes } from "@alcove/protocol";

const FINGERPRINT_BYTES = 8;
const SPARE_BYTES = 32 * FINGERPRINT_BYTES;

const format = { schema: z.custom<Bytes>().default(() => new Uint8Array()) };

/** The last eight bytes of each id in it, one after another. */
class Bucket {
  private view = new DataView(new ArrayBuffer(0));
  private words = new Int32Array();

  constructor(private readonly stored: StoredValue<Bytes>) {}

  add(id: string): boolean {
    if (this.has(id)) return false;
    const length = this.stored.value.length + FINGERPRINT_BYTES;
    this.stored.set(new Uint8Array(this.view.buffer, 0, length));
    return true;
  }

  has(id: string): boolean {
    return this.indexOf(id) >= 0;
  }

  delete(id: string): void {
    const at = this.indexOf(id);
    if (at < 0) return;
    const length = this.stored.value.length - FINGERPRINT_BYTES;
    this.words.copyWithin(at, length / 4, length / 4 + 2);
    this.stored.set(new Uint8Array(this.view.buffer, 0, length));
  }

  /** In words. Leaves the id's fingerprint just past the end. */
  private indexOf(id: string): number {
    const { length } = this.stored.value;
    if (this.view.byteLength <= length) this.grow();
    const { view, words } = this;
    view.setUint16(length, parseInt(id.slice(19, 23), 16));
    view.setUint16(length + 2, parseInt(id.slice(24, 28), 16));
    view.setUint32(length + 4, parseInt(id.slice(28), 16));
    const end = length / 4;
    // `indexOf` is native, so without a JIT it beats a loop many times over.
    for (let at = -1; (at = words.indexOf(words[end] ?? 0, at + 1)) < end;)
      if (at % 2 === 0 && words[at + 1] === words[end + 1]) return at;
    return -1;
  }

  /** Copying the bucket for every id would make a catch-up grow with history. */
  private grow(): void {
    const buffer = new ArrayBuffer(this.stored.value.length + SPARE_BYTES);
    new Uint8Array(buffer).set(this.stored.value);
    this.view = new DataView(buffer);
    this.words = new Int32Array(buffer);
  }
}

/**
 * A set of envelope ids, which guards against replays. Ids are hashes, so the
 * first byte picks a bucket.
 */
export class SeenIds {
  /** Never let go of, since a run of messages needs them all. */
  private readonly buckets = new Map<string, Bucket>();

  constructor(
    private readonly values: SealedStore,
    private readonly name = "seen",
  ) {}

  /** Reads the buckets of many ids side by side. */
  async preload(ids: string[]): Promise<void> {
    const prefixes = new Set(ids.map((id) => id.slice(0, 2)));
    const absent = [...prefixes].filter((it) => !this.buckets.has(it));
    await Promise.all(absent.map((prefix) => this.load(prefix)));
  }

  /** False if the id was there already. */
  async add(id: string): Promise<boolean> {
    const prefix = id.slice(0, 2);
    return (this.buckets.get(prefix) ?? (await this.load(prefix))).add(id);
  }

  async has(id: string): Promise<boolean> {
    const prefix = id.slice(0, 2);
    return (this.buckets.get(prefix) ?? (await this.load(prefix))).has(id);
  }

  async delete(id: string): Promise<void> {
    (await this.load(id.slice(0, 2))).delete(id);
  }

  private async load(prefix: string): Promise<Bucket> {
    const stored = await this.values.load(`${this.name}/${prefix}`, format);
    const bucket = this.buckets.get(prefix) ?? new Bucket(stored);
    this.buckets.set(prefix, bucket);
    return bucket;
  }
}
