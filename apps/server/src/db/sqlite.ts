import { closeSync, fdatasync, openSync } from "node:fs";
import { promisify } from "node:util";
import { createMutex } from "@alcove/protocol";
import { reportFailure } from "../report";
import { connect } from "./sqliteConnection";
import { sqliteThread } from "./sqliteThread";
import type { Sql, SqlValue, Statement } from "./sql";

/** A smaller commit is over before another thread could wake up. */
const ROWS_WORTH_A_THREAD = 24;
/** Until a lull the writer takes small commits too, since one here empties its page cache. */
const LULL_MS = 50;
/** Enough that rows share the pages of the id index, which are copied once. */
const ROWS_PER_CHECKPOINT = 12_000;
/** Any commit writes about as many pages as this many rows do. */
const COMMIT_WEIGHT = 3;

export function openSqlite(path: string): Sql {
  const connection = connect(path);
  // Closing a descriptor drops the process's locks on its file, so this one stays open.
  const file = openSync(path, "r+");
  const writer = sqliteThread(path);
  const checkpointer = sqliteThread(path);
  // SQLite would make a second writer sleep, and this thread with it.
  const inTurn = createMutex();
  let busyUntil = 0;
  let uncopiedRows = 0;
  let copying: Promise<void> | undefined;

  /**
   * A checkpoint that commits overtake neither syncs nor frees the WAL. So the
   * bulk is copied and synced beside them, then what came meanwhile, and only
   * the rest holds them up.
   */
  async function checkpoint(): Promise<void> {
    for (let pass = 0; pass < 2; pass++) {
      await checkpointer.checkpoint("PASSIVE");
      await promisify(fdatasync)(file);
    }
    await inTurn(() => checkpointer.checkpoint("PASSIVE"));
  }

  function checkpointSoon(rows: number): void {
    uncopiedRows += rows + COMMIT_WEIGHT;
    if (copying || uncopiedRows < ROWS_PER_CHECKPOINT) return;
    uncopiedRows = 0;
    copying = checkpoint()
      .catch((error: unknown) => reportFailure("A checkpoint", error))
      .then(() => (copying = undefined));
  }

  const commit = (statements: Statement[], rows = statements.length) =>
    inTurn(async () => {
      const now = performance.now();
      if (rows >= ROWS_WORTH_A_THREAD) busyUntil = now + LULL_MS;
      if (now < busyUntil) await writer.commit(statements);
      else connection.commit(statements);
      checkpointSoon(rows);
    });

  return {
    query: async <Row>(text: string, ...values: SqlValue[]) =>
      connection.prepare(text).all(...values) as Row[],
    commit,
    // One process owns the file, and the log makes one such commit at a time.
    commitAlone: async (_, decide) => commit(await decide()),
    scrub: () => inTurn(() => checkpointer.checkpoint("TRUNCATE")),
    rebuild: () =>
      inTurn(() => {
        connection.prepare("VACUUM").run();
        connection.prepare("PRAGMA wal_checkpoint(TRUNCATE)").run();
      }),
    async close() {
      await inTurn(() => undefined);
      await copying;
      await Promise.all([writer.close(), checkpointer.close()]);
      connection.close();
      closeSync(file);
    },
  };
}
