import type { ColumnType } from 'kysely';

/** Read as ISO 8601 text, written as text or a Date. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
