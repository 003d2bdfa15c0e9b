import * as migrations from "./migrations";
import type { Sql, Statement } from "./sql";

/** Applies, in one transaction, the migrations that the database lacks. */
export async function migrate(sql: Sql): Promise<void> {
  const alone = ["migrations"];
  await sql.commitAlone(alone, async () => [
    ["CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)"],
  ]);
  await sql.commitAlone(alone, async () => {
    const applied = (
      await sql.query<{ name: string }>("SELECT name FROM migrations")
    ).map((row) => row.name);
    if (applied.some((name) => !(name in migrations)))
      throw new Error("The data was written by a newer release of Alcove.");
    return Object.entries(migrations)
      .filter(([name]) => !applied.includes(name))
      .sort(([a], [b]) => a.localeCompare(b))
      .flatMap(([name, steps]): Statement[] => [
        ...steps.map((step): Statement => [step]),
        ["INSERT INTO migrations (name) VALUES ($1)", name],
      ]);
  });
}
