/** The open save. A transaction stores only the records that it changed, atomically and at once. */
import type { Clock } from '../../services/clock';
import type { KeyValueStorage } from '../../services/storage';
import { TABLE_NAMES, TABLES, validateRecord, type TableName, type TableRecord } from '../tables';
import { getRecordBackupKey } from './backup';
import { writeBatch, type WriteBatch } from './journal';
import {
  getStorageKey,
  HEADER_KEY,
  readJson,
  type RecordAddress,
  type SaveHeader,
  type SaveMeta,
} from './layout';
import { SAVE_FORMAT } from './migrations';
import { assertTableName } from './snapshot';
import { TableCache } from './TableCache';

export type SaveProblem = 'write-failed' | 'record-damaged';

export interface SaveEnvironment {
  storage: KeyValueStorage;
  clock: Clock;
  onProblem(problem: SaveProblem, error: unknown): void;
}

type TableCaches = { [Name in TableName]: TableCache<TableRecord<Name>> };

interface Transaction {
  writes: WriteBatch;
  undoSteps: (() => void)[];
  damagedRecords: SaveMeta['damagedRecords'];
}

export class SaveStore {
  private readonly caches: TableCaches;
  private readonly listeners = new Set<() => void>();
  /** Writes that are not in storage yet, because it refused them. Each commit retries them. */
  private readonly pendingWrites: WriteBatch = new Map();
  private transaction: Transaction | null = null;

  /** Throws if a record of a table that is not lazy is damaged. Use `openSave`. */
  constructor(
    private readonly environment: SaveEnvironment,
    private meta: SaveMeta,
    addresses: RecordAddress[],
  ) {
    this.caches = Object.fromEntries(
      TABLE_NAMES.map(table => [table, new TableCache(key => this.loadRecord(table, key))]),
    ) as TableCaches;
    for (const { table, key } of addresses) {
      assertTableName(table);
      this.caches[table].keys.add(key);
    }
    TABLE_NAMES.filter(table => !TABLES[table].isLazy).forEach(table => this.getTable(table));
  }

  getNow(): number {
    return this.environment.clock.getNow();
  }

  getMeta(): SaveMeta {
    return this.meta;
  }

  getRecord<Name extends TableName>(table: Name, key: string): TableRecord<Name> | undefined {
    return this.caches[table].getRecord(key);
  }

  /** Reads every record of the table, in no defined order. */
  getTable<Name extends TableName>(table: Name): ReadonlyMap<string, TableRecord<Name>> {
    return this.caches[table].getRecords();
  }

  /** Reads no records. The set is live: it changes with the table. */
  getKeys(table: TableName): ReadonlySet<string> {
    return this.caches[table].keys;
  }

  putRecord<Name extends TableName>(table: Name, key: string, record: TableRecord<Name>): void {
    this.writeRecord(table, key, validateRecord(table, record));
  }

  deleteRecord(table: TableName, key: string): void {
    this.writeRecord(table, key, undefined);
  }

  updateMeta(changes: Partial<SaveMeta>): void {
    this.runTransaction(() => {
      this.meta = { ...this.meta, ...changes };
    });
  }

  /** Stores all of the action's writes, or none if it throws. A nested call joins the outer one. */
  runTransaction<Result>(action: () => Result): Result {
    return this.joinTransaction(action);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  retryPendingWrites(): void {
    if (this.pendingWrites.size > 0) {
      this.commitWrites(new Map());
    }
  }

  private joinTransaction<Result>(action: (transaction: Transaction) => Result): Result {
    if (this.transaction) {
      return action(this.transaction);
    }
    const transaction: Transaction = { writes: new Map(), undoSteps: [], damagedRecords: [] };
    const previousMeta = this.meta;
    let result: Result;
    this.transaction = transaction;
    try {
      result = action(transaction);
    } catch (error) {
      transaction.undoSteps.reverse().forEach(undo => undo());
      this.meta = previousMeta;
      // A record that the action found damaged is still set aside.
      transaction.damagedRecords.forEach(({ table, key }) => this.markDamaged(table, key));
      throw error;
    } finally {
      this.transaction = null;
    }
    if (this.meta !== previousMeta) {
      this.commitWrites(transaction.writes);
      this.listeners.forEach(listener => listener());
    }
    return result;
  }

  private writeRecord<Name extends TableName>(
    table: Name,
    key: string,
    record: TableRecord<Name> | undefined,
  ): void {
    this.joinTransaction(({ writes, undoSteps }) => {
      const cache = this.caches[table];
      if (record !== undefined) {
        // Reading marks a damaged record, so that the next sync merges the cloud's copy into this one.
        cache.getRecord(key);
      }
      undoSteps.push(cache.createUndoStep(key));
      cache.setRecord(key, record);
      writes.set(
        getStorageKey({ table, key }),
        record === undefined ? null : JSON.stringify(record),
      );
      this.meta = { ...this.meta, dirty: true, revision: this.meta.revision + 1 };
    });
  }

  private commitWrites(writes: WriteBatch): void {
    const recordCount = TABLE_NAMES.reduce((sum, table) => sum + this.getKeys(table).size, 0);
    const header: SaveHeader = { format: SAVE_FORMAT, recordCount, meta: this.meta };
    writes.forEach((value, storageKey) => this.pendingWrites.set(storageKey, value));
    this.pendingWrites.set(HEADER_KEY, JSON.stringify(header));
    try {
      writeBatch(this.environment.storage, this.pendingWrites);
      this.pendingWrites.clear();
    } catch (error) {
      this.environment.onProblem('write-failed', error);
    }
  }

  /** Lists a record once however often it is damaged, because each entry is merged on restoring. */
  private markDamaged(table: TableName, key: string): void {
    const otherRecords = this.meta.damagedRecords.filter(
      record => record.table !== table || record.key !== key,
    );
    this.meta = { ...this.meta, damagedRecords: [...otherRecords, { table, key }] };
  }

  private loadRecord<Name extends TableName>(
    table: Name,
    key: string,
  ): TableRecord<Name> | undefined {
    const { storage, onProblem } = this.environment;
    const storageKey = getStorageKey({ table, key });
    try {
      return validateRecord(table, readJson(storage, storageKey));
    } catch (error) {
      if (!TABLES[table].isLazy) {
        throw error;
      }
      // One unreadable log or drawing must not cost the whole save: the next commit sets it aside.
      this.pendingWrites.set(getRecordBackupKey(storageKey), storage.getString(storageKey) ?? '');
      this.pendingWrites.set(storageKey, null);
      this.markDamaged(table, key);
      this.transaction?.damagedRecords.push({ table, key });
      onProblem('record-damaged', error);
      return undefined;
    }
  }
}
