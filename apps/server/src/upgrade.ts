import { moveBackupsOut } from "./backups/moveOut";
import { migrate } from "./db/migrate";
import type { Backend } from "./backend";

/** Brings stored data to this release's formats. After a crash it goes on. */
export async function upgrade({ sql, backups }: Backend): Promise<void> {
  // First, so that an older release refuses the data before any of it moves.
  await migrate(sql);
  await moveBackupsOut(sql, backups);
}
