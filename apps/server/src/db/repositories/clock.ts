import type { Sql } from "../sql";

export interface ClockRow {
  /** The latest time that a server has believed. */
  trusted: number;
  /** In trusted time. Null unless the purge is held. */
  holdEndsAt: number | null;
  /** How far the doubted clock was ahead of the trusted time: at least, and when last seen. */
  leastAhead: number;
  ahead: number;
  /** Counted so that no process overlooks one, or writes over it. */
  confirmations: number;
}

/** What the host's commands need. The table has one row, from the first start on. */
export const clockQueries = (sql: Pick<Sql, "query">) => ({
  async find(): Promise<ClockRow | undefined> {
    const [row] = await sql.query<ClockRow>(
      `SELECT trusted, hold_ends_at AS "holdEndsAt", least_ahead AS "leastAhead", ahead, confirmations FROM clock`,
    );
    return row;
  },

  /** Ends the hold, and returns the time that is now believed. Undefined if there was none. */
  async confirm(): Promise<number | undefined> {
    const [row] = await sql.query<{ trusted: number }>(
      `UPDATE clock SET trusted = trusted + ahead, hold_ends_at = NULL, confirmations = confirmations + 1
       WHERE hold_ends_at IS NOT NULL RETURNING trusted`,
    );
    return row?.trusted;
  },
});

export const clockTable = (sql: Sql) => ({
  ...clockQueries(sql),

  save: (row: ClockRow) =>
    sql.commit([
      [
        `INSERT INTO clock (id, trusted, hold_ends_at, least_ahead, ahead, confirmations)
         VALUES (1, $1, $2, $3, $4, $5) ON CONFLICT (id) DO UPDATE
         SET trusted = $1, hold_ends_at = $2, least_ahead = $3, ahead = $4
         WHERE clock.confirmations = $5`,
        ...[row.trusted, row.holdEndsAt, row.leastAhead, row.ahead],
        row.confirmations,
      ],
    ]),

  /** Leaves the hold as it is, since it may be another process's. */
  saveTime: (trusted: number, confirmations: number) =>
    sql.commit([
      [
        "UPDATE clock SET trusted = $1 WHERE confirmations = $2",
        trusted,
        confirmations,
      ],
    ]),
});

export type ClockTable = ReturnType<typeof clockTable>;
