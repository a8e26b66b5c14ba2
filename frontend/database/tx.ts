export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the store uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** What queries and actions work with. */
export interface Tx {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  userId: string;
  device: string;
  now(): number;
}

/** `id IN ${EACH}` takes any number of values as one `JSON.stringify`-ed parameter. */
export const EACH = '(SELECT value FROM json_each(?))';

/** The parameter of `EACH` for these items' ids. */
export const eachIdOf = (items: { id: string }[]) => JSON.stringify(items.map(({ id }) => id));

/** Inserts many rows in one statement, since each statement is a round trip to another thread. */
export async function insertRows(tx: Tx, into: string, rows: SqlValue[][], onConflict = ''): Promise<void> {
  if (!rows[0]) return;
  const columns = rows[0].map((_, index) => `value ->> ${index}`).join(', ');
  // WHERE true tells SQLite that an ON CONFLICT clause is not a join's ON.
  await tx.run(
    `INSERT INTO ${into} SELECT ${columns} FROM json_each(?) WHERE true ${onConflict}`,
    JSON.stringify(rows),
  );
}
