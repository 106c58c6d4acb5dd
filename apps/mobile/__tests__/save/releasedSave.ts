/** The frozen save of format 1. Its file stands for players' devices, so it is never edited. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';

const ENTRIES = readFileSync(path.join(__dirname, 'format1.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line))
  .map(([storageKey, value]): [string, string] => [storageKey, JSON.stringify(value)]);

export function createReleasedStorage() {
  return new MemoryStorage(ENTRIES);
}
