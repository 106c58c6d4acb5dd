/** A whole save as one JSON value, as it is migrated, backed up and sent to the cloud. */
import { z } from 'zod';
import { forEachInSlices } from '../../lib/slices';
import { TABLE_NAMES, TABLES, validateRecord, type TableName, type TableRecord } from '../tables';
import { migrateTables, NewerFormatError, SAVE_FORMAT, type RawTables } from './migrations';

export type SaveSnapshot = {
  format: number;
  tables: { [Name in TableName]: Record<string, TableRecord<Name>> };
};

const formatSchema = z.object({ format: z.int().positive() });
const rawSnapshotSchema = z.object({
  tables: z.record(z.string(), z.record(z.string(), z.unknown())),
});

/** Reads only the format number, because a newer format may differ in everything else. */
export function readSupportedFormat(value: unknown): number {
  const { format } = formatSchema.parse(value);
  if (format > SAVE_FORMAT) {
    throw new NewerFormatError(format);
  }
  return format;
}

export function assertTableName(name: string): asserts name is TableName {
  if (!Object.hasOwn(TABLES, name)) {
    throw new Error(`Unknown save table "${name}"`);
  }
}

export function buildSnapshot(
  listEntries: (table: TableName) => Iterable<[string, unknown]>,
): SaveSnapshot {
  const tables = TABLE_NAMES.map(table => [table, Object.fromEntries(listEntries(table))]);
  return { format: SAVE_FORMAT, tables: Object.fromEntries(tables) };
}

function readRawTables(value: unknown): RawTables {
  const format = readSupportedFormat(value);
  const tables = migrateTables(rawSnapshotSchema.parse(value).tables, format);
  Object.keys(tables).forEach(assertTableName);
  return tables;
}

/** Migrates and validates. Throws NewerFormatError, or another error if `value` is damaged. */
export function parseSnapshot(value: unknown): SaveSnapshot {
  const tables = readRawTables(value);
  return buildSnapshot(table =>
    Object.entries(tables[table] ?? {}).map(([key, record]) => [
      key,
      validateRecord(table, record),
    ]),
  );
}

/** Like `parseSnapshot`, without blocking the interface. */
export async function parseSnapshotInSlices(value: unknown): Promise<SaveSnapshot> {
  const tables = readRawTables(value);
  const snapshot = buildSnapshot(() => []);
  for (const table of TABLE_NAMES) {
    await forEachInSlices(Object.entries(tables[table] ?? {}), ([key, record]) => {
      snapshot.tables[table][key] = validateRecord(table, record);
    });
  }
  return snapshot;
}
