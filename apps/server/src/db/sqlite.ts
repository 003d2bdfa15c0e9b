import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { pack } from "@alcove/protocol";
import { connect } from "./sqliteConnection";
import type { Sql, SqlValue } from "./sql";

/** A smaller commit is over before another thread could wake up. */
const STATEMENTS_WORTH_A_THREAD = 24;

export function openSqlite(path: string): Sql {
  const connection = connect(path);
  let writer: Worker | undefined;

  async function askWriter(packed: Uint8Array | null): Promise<void> {
    writer ??= new Worker(new URL("./sqliteWriter.ts", import.meta.url), {
      workerData: path,
    }).on("error", () => (writer = undefined));
    writer.postMessage(packed);
    const [error] = (await once(writer, "message")) as [Error | null];
    if (error) throw error;
  }

  return {
    query: async <Row>(text: string, ...values: SqlValue[]) =>
      connection.prepare(text).all(...values) as Row[],
    commit: async (statements) => connection.commit(statements),
    // One process owns the file, and the log makes one such commit at a time.
    async commitAlone(_, decide) {
      const statements = await decide();
      if (statements.length < STATEMENTS_WORTH_A_THREAD)
        connection.commit(statements);
      else await askWriter(pack(statements));
    },
    async scrub() {
      connection.prepare("PRAGMA wal_checkpoint(TRUNCATE)").run();
    },
    async close() {
      if (writer) await askWriter(null);
      await writer?.terminate();
      connection.close();
    },
  };
}
