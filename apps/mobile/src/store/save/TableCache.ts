/** One table in memory: all of its keys, and the records that have been read so far. */
export class TableCache<Value> {
  readonly keys = new Set<string>();
  private readonly records = new Map<string, Value>();
  private view: ReadonlyMap<string, Value> | null = null;

  constructor(private readonly loadRecord: (key: string) => Value | undefined) {}

  getRecord(key: string): Value | undefined {
    if (this.keys.has(key) && !this.records.has(key)) {
      this.setRecord(key, this.loadRecord(key));
    }
    return this.records.get(key);
  }

  /** Returns the same map until the table changes, so that React can compare by identity. */
  getRecords(): ReadonlyMap<string, Value> {
    if (this.records.size < this.keys.size) {
      [...this.keys].forEach(key => this.getRecord(key));
    }
    this.view ??= new Map(this.records);
    return this.view;
  }

  /** Returns a function that puts `key` back as it is now. Reads no record. */
  createUndoStep(key: string): () => void {
    const hasKey = this.keys.has(key);
    const record = this.records.get(key);
    return () => {
      this.setRecord(key, record);
      if (hasKey) {
        this.keys.add(key);
      }
    };
  }

  /** An undefined `record` deletes the key. */
  setRecord(key: string, record: Value | undefined): void {
    if (record === undefined) {
      this.keys.delete(key);
      this.records.delete(key);
    } else {
      this.keys.add(key);
      this.records.set(key, record);
    }
    this.view = null;
  }
}
