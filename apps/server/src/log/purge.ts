import type { Stores } from "./stores";

export const PURGE_EVERY_MS = 3_600_000;
const ROWS_AT_ONCE = 100;

/** Removes the blobs that are due, and what erased rows left in the database's files. */
export async function collect({
  tables,
  blobs,
  guard,
  expiryNow,
}: Stores): Promise<void> {
  for (
    let due;
    (due = await tables.blobs.expired(expiryNow(), ROWS_AT_ONCE)).length > 0;
  ) {
    await Promise.all(due.map(({ id }) => blobs.remove(id)));
    await tables.sql.commit(due.flatMap(tables.blobs.remove));
  }
  guard.storage.shrank();
  await tables.sql.scrub();
}

/** Works in small steps and rests as long after each, so that delivery goes on. */
export async function purgeExpired(
  stores: Stores,
  signal: AbortSignal,
): Promise<void> {
  const { records } = stores.tables;
  while (!signal.aborted) {
    const start = performance.now();
    if ((await records.removeExpired(stores.expiryNow(), ROWS_AT_ONCE)) === 0)
      break;
    await Bun.sleep(performance.now() - start);
  }
  await collect(stores);
}
