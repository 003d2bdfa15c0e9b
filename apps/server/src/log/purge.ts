import type { Tables } from "../db/tables";

export const PURGE_EVERY_MS = 3_600_000;
const ROWS_AT_ONCE = 250;

/** Works in small steps, so that delivery goes on between them. */
export async function purgeExpired(
  tables: Tables,
  now: number,
  signal: AbortSignal,
): Promise<void> {
  while (
    !signal.aborted &&
    (await tables.records.removeExpired(now, ROWS_AT_ONCE)) > 0
  )
    await Bun.sleep(1);
  await tables.sql.scrub();
}
