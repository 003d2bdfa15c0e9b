export type SqlValue = string | number | Uint8Array | null;

/** SQL with `$1`, `$2`… in order of first use, and the values for them. */
export type Statement = [text: string, ...values: SqlValue[]];

export interface Sql {
  query<Row>(...statement: Statement): Promise<Row[]>;
  /** All or nothing, and on disk when it resolves. Give `rows` if a statement changes many. */
  commit(statements: Statement[], rows?: number): Promise<void>;
  /** Commits what `decide` returns, while no other process does so under one of `names`. */
  commitAlone(
    names: string[],
    decide: () => Promise<Statement[]>,
  ): Promise<void>;
  /** Removes what deleted rows left behind in the database's files. */
  scrub(): Promise<void>;
  /** Also removes what shows where a dropped table's rows lay. It can take long. */
  rebuild(): Promise<void>;
  close(): Promise<void>;
}

const KEYS_AT_ONCE = 32;
const KEY_PLACES = Array.from(
  { length: KEYS_AT_ONCE },
  (_, index) => `$${index + 1}`,
).join();

/** Runs `select IN (keys)`, in slices of one length so that it is prepared once. */
export async function queryIn<Row>(
  sql: Sql,
  select: string,
  keys: string[],
): Promise<Row[]> {
  const text = `${select} IN (${KEY_PLACES})`;
  const slices: Promise<Row[]>[] = [];
  for (let at = 0; at < keys.length; at += KEYS_AT_ONCE) {
    const slice: SqlValue[] = keys.slice(at, at + KEYS_AT_ONCE);
    while (slice.length < KEYS_AT_ONCE) slice.push(null);
    slices.push(sql.query<Row>(text, ...slice));
  }
  return (await Promise.all(slices)).flat();
}
