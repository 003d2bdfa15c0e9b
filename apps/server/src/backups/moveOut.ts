import type { Sql } from "../db/sql";
import type { Backup } from "./groups";
import type { BackupStore } from "./store";

const ROWS_AT_ONCE = 100;

/**
 * Takes backups out of the table where earlier releases kept them. Each chore
 * is struck off only when it is done, and can be done again after a crash.
 */
export async function moveBackupsOut(
  sql: Sql,
  backups: BackupStore,
): Promise<void> {
  const isDue = async (chore: string) =>
    (await sql.query("SELECT 1 FROM chores WHERE name = $1", chore)).length > 0;
  const rowsAfter = (id: string) =>
    sql.query<Backup>(
      "SELECT id, cipher FROM backups WHERE id > $1 ORDER BY id LIMIT $2",
      id,
      ROWS_AT_ONCE,
    );

  await sql.commitAlone(["migrations"], async () => {
    if (!(await isDue("move backups"))) return [];
    for (
      let rows = await rowsAfter("");
      rows.length > 0;
      rows = await rowsAfter(rows.at(-1)?.id ?? "")
    )
      await backups.addMissing(rows);
    return [
      ["DROP TABLE backups"],
      ["UPDATE chores SET name = 'rebuild' WHERE name = 'move backups'"],
    ];
  });
  if (!(await isDue("rebuild"))) return;
  // The pages that the table freed still show where each backup came among records.
  await sql.rebuild();
  await sql.commit([["DELETE FROM chores WHERE name = 'rebuild'"]]);
}
