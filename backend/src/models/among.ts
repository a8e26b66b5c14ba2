import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Any number of UUIDs as one parameter. Cast from text, it would be parsed again for each row. */
export const uuidArray = (ids: string[]): SQL => sql`${sql.param(ids)}::uuid[]`;

export const isAmong = (column: SQLWrapper, ids: string[]): SQL => sql`${column} = any(${uuidArray(ids)})`;
