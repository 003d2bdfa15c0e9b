import { Database } from "bun:sqlite";
import type { Sql, SqlValue, Statement } from "./sql";

export function openSqlite(path: string): Sql {
  const database = new Database(path, { create: true });
  database.run("PRAGMA busy_timeout = 2000");
  database.run("PRAGMA journal_mode = WAL");
  database.run("PRAGMA synchronous = FULL");
  database.run("PRAGMA secure_delete = ON");
  database.run("PRAGMA cache_size = -32768");

  const prepared = new Map<string, ReturnType<typeof database.prepare>>();
  function prepare(text: string) {
    const statement = prepared.get(text) ?? database.prepare(text);
    prepared.set(text, statement);
    return statement;
  }

  const runAll = database.transaction((statements: Statement[]) => {
    for (const [text, ...values] of statements) prepare(text).run(...values);
  });

  return {
    query: async <Row>(text: string, ...values: SqlValue[]) =>
      prepare(text).all(...values) as Row[],
    commit: async (statements) => runAll.immediate(statements),
    // One process owns the file.
    commitAlone: async (_, decide) => runAll.immediate(await decide()),
    async scrub() {
      database.run("PRAGMA wal_checkpoint(TRUNCATE)");
    },
    async close() {
      for (const statement of prepared.values()) statement.finalize();
      database.close();
    },
  };
}
