import * as migrations from "./migrations";
import type { Sql, Statement } from "./sql";

export async function migrate(sql: Sql): Promise<void> {
  await sql.query(
    "CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)",
  );
  const rows = await sql.query<{ name: string }>("SELECT name FROM migrations");
  const applied = new Set(rows.map((row) => row.name));
  if (rows.some((row) => !(row.name in migrations)))
    throw new Error("The data was written by a newer release of Alcove.");
  const pending = Object.entries(migrations)
    .filter(([name]) => !applied.has(name))
    .sort(([a], [b]) => a.localeCompare(b));
  for (const [name, steps] of pending)
    await sql.commit([
      ...steps.map((step): Statement => [step]),
      ["INSERT INTO migrations (name) VALUES ($1)", name],
    ]);
}
