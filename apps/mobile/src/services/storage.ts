/** The part of MMKV that the app uses. Each call is synchronous, and atomic for its one key. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): unknown;
}
