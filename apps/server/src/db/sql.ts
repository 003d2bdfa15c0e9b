export type SqlValue = string | number | Uint8Array | null;

/** SQL with `$1`, `$2`… in order of first use, and the values for them. */
export type Statement = [text: string, ...values: SqlValue[]];

export interface Sql {
  query<Row>(...statement: Statement): Promise<Row[]>;
  /** All or nothing, and on disk when it resolves. */
  commit(statements: Statement[]): Promise<void>;
  /** Commits what `decide` returns, while no other process does so under one of `names`. */
  commitAlone(
    names: string[],
    decide: () => Promise<Statement[]>,
  ): Promise<void>;
  /** Removes what deleted rows left behind in the database's files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
