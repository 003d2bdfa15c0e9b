import { dateOf } from "../clock/words";
import { withClockTable } from "./database";
import type { BackendOptions } from "../backend";

/** It writes to the database, where every running process looks for it. */
export async function confirmClock(options: BackendOptions): Promise<void> {
  const time = await withClockTable(options, "write", (it) => it.confirm());
  console.log(
    time === undefined
      ? "The purge is not held, so there is nothing to confirm."
      : `Confirmed the clock that read ${dateOf(time)}. What has expired by it will be erased.`,
  );
}
