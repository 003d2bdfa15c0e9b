import { SQL } from "bun";
import type { Sql, SqlValue, Statement } from "../db/sql";

/** Every BIGINT that we store is a safe integer. */
const withNumbers = (row: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      typeof value === "bigint" ? Number(value) : value,
    ]),
  );

export function openPostgres(url: string): Sql {
  const pool = new SQL(url, { bigint: true, max: 10 });
  const runAll = (transaction: SQL, statements: Statement[]) =>
    Promise.all(
      statements.map(([text, ...values]) => transaction.unsafe(text, values)),
    );
  return {
    query: async <Row>(text: string, ...values: SqlValue[]) =>
      (await pool.unsafe<Record<string, unknown>[]>(text, values)).map(
        withNumbers,
      ) as Row[],
    async commit(statements) {
      if (statements.length > 0)
        await pool.begin(
          async (transaction) => void (await runAll(transaction, statements)),
        );
    },
    commitAlone: (names, decide) =>
      pool.begin(async (transaction) => {
        // In one order everywhere, so that two processes cannot deadlock.
        const locks = [...new Set(names)]
          .sort()
          .map((name): Statement => [
            "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
            name,
          ]);
        await runAll(transaction, locks);
        await runAll(transaction, await decide());
      }),
    // Dead rows go when PostgreSQL next vacuums.
    async scrub() {},
    // Each table has files of its own, which go with it.
    async rebuild() {},
    close: () => pool.close({ timeout: 1 }),
  };
}
