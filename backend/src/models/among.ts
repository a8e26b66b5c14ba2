import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Any number of UUIDs as one parameter. */
export const uuidArray = (ids: string[]): SQL => sql`${`{${ids.join()}}`}::text::uuid[]`;

export const isAmong = (column: SQLWrapper, ids: string[]): SQL => sql`${column} = any(${uuidArray(ids)})`;
