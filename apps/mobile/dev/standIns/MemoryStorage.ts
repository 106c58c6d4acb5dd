/** Storage for tests and benchmarks. */
import type { KeyValueStorage } from '../../src/services/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  set(key: string, value: string): void {
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.values.delete(key);
  }
}
