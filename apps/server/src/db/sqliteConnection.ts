import { Database } from "bun:sqlite";
import type { Statement } from "./sql";

/** One thread's connection to the file, with its prepared statements. */
export function connect(path: string) {
  const database = new Database(path, { create: true });
  database.run("PRAGMA busy_timeout = 2000");
  database.run("PRAGMA journal_mode = WAL");
  database.run("PRAGMA synchronous = FULL");
  database.run("PRAGMA secure_delete = ON");
  database.run("PRAGMA cache_size = -32768");
  database.run("PRAGMA wal_autocheckpoint = 32000");

  const prepared = new Map<string, ReturnType<typeof database.prepare>>();
  function prepare(text: string) {
    const statement = prepared.get(text) ?? database.prepare(text);
    prepared.set(text, statement);
    return statement;
  }

  return {
    prepare,
    commit: database.transaction((statements: Statement[]) => {
      for (const [text, ...values] of statements) prepare(text).run(...values);
    }).immediate,
    close() {
      for (const statement of prepared.values()) statement.finalize();
      database.close();
    },
  };
}
