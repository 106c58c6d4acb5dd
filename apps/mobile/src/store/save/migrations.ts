/** The save's format number, and the steps that bring an older save up to it. */

/** A whole save before validation: table name, then record key, then record. */
export type RawTables = Record<string, Record<string, unknown>>;

export type Migration = (tables: RawTables) => RawTables;

/** The entry at index N turns format N + 1 into format N + 2. Append only. */
const MIGRATIONS: Migration[] = [];

export const SAVE_FORMAT = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
  constructor(format: number) {
    super(`Save format ${format} is newer than the supported format ${SAVE_FORMAT}`);
  }
}

export function migrateTables(
  tables: RawTables,
  format: number,
  migrations = MIGRATIONS,
): RawTables {
  return migrations.slice(format - 1).reduce((migrated, migrate) => migrate(migrated), tables);
}
