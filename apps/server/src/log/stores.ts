import type { BlobStore } from "../blobs/store";
import type { Tables } from "../db/tables";
import type { Guard } from "../limits/guard";

/** What writing to the log and purging it need. */
export interface Stores {
  tables: Tables;
  blobs: BlobStore;
  guard: Guard;
  /** The wall clock. */
  now(): number;
  /** The time by which things have expired, which a wrong clock does not move ahead. */
  expiryNow(): number;
}
