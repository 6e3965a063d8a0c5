export interface Sql {
  /**
   * One statement, with `$1`… placeholders. A timestamp comes back as a Date and a bigint as a
   * number. Cast an array of enums to `text[]`.
   */
  query: <Row = Record<string, unknown>>(text: string, values?: unknown[]) => Promise<Row[]>;
  /** Several statements with no placeholders. Returns the rows of the last. */
  exec: <Row = Record<string, unknown>>(script: string) => Promise<Row[]>;
}

/** Plain SQL, the same on PostgreSQL, on the embedded database and through a local server. */
export abstract class SqlDatabase implements Sql {
  /** For the operator to read. Holds no password. */
  abstract readonly label: string;
  abstract query<Row = Record<string, unknown>>(text: string, values?: unknown[]): Promise<Row[]>;
  abstract exec<Row = Record<string, unknown>>(script: string): Promise<Row[]>;
  /**
   * Commits when `work` resolves. `work` must use only the `sql` it is given, and wait for nothing
   * slow: the embedded database has one connection, and everything else queues behind it.
   */
  abstract transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  abstract close(): Promise<void>;
}
