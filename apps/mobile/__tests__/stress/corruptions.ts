/** Ways to corrupt one key of a stored save. */
import type { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { pickRandom, type RandomSource } from '../../src/lib/random';

export type Corruption = (storage: MemoryStorage, storageKey: string, random: RandomSource) => void;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;
const EXTREME_TIMESTAMPS = ['1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'];
const MISPLACED_STRINGS = ['', 'word:unknown', 'atlantis.gate', 'kana:あ', 'locked', 'constructor'];

/** Values of the same type, most of which pass the schema. */
function listSameTypeValues(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return [[], value.slice(1), [...value, ...value]];
  }
  switch (typeof value) {
    case 'number':
      return [0, 1, 99, 1e12];
    case 'boolean':
      return [!value];
    default:
      return TIMESTAMP_PATTERN.test(String(value)) ? EXTREME_TIMESTAMPS : MISPLACED_STRINGS;
  }
}

function listOtherTypeValues(): unknown[] {
  return [undefined, null, -1, 0.5, 'text', true, [], {}];
}

/** Replaces one primitive or array, at any depth. */
function replaceNestedValue(value, listValues: (value) => unknown[], random: RandomSource) {
  const keys = value !== null && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || (Array.isArray(value) && random() < 0.5)) {
    return pickRandom(listValues(value), random);
  }
  const key = pickRandom(keys, random);
  value[key] = replaceNestedValue(value[key], listValues, random);
  return value;
}

function createTextCorruption(
  editText: (text: string, random: RandomSource) => string,
): Corruption {
  return (storage, storageKey, random) =>
    storage.set(storageKey, editText(String(storage.getString(storageKey)), random));
}

function createValueCorruption(listValues: (value) => unknown[]) {
  return createTextCorruption((text, random) =>
    JSON.stringify(replaceNestedValue(JSON.parse(text), listValues, random) ?? null),
  );
}

/** Gives an unknown id, or a missing profile, under a header whose record count still matches. */
function renameKey(storage: MemoryStorage, storageKey: string) {
  storage.set(`${storageKey}-unknown`, String(storage.getString(storageKey)));
  storage.remove(storageKey);
}

export const CORRUPTIONS: { name: string; runCount: number; corruptKey: Corruption }[] = [
  { name: 'a missing key', runCount: 50, corruptKey: (storage, key) => storage.remove(key) },
  { name: 'a renamed key', runCount: 100, corruptKey: renameKey },
  {
    name: 'truncated text',
    runCount: 100,
    corruptKey: createTextCorruption((text, random) => text.slice(0, random() * text.length)),
  },
  {
    name: 'a value of another type',
    runCount: 250,
    corruptKey: createValueCorruption(listOtherTypeValues),
  },
  {
    name: 'a senseless value of the same type',
    runCount: 500,
    corruptKey: createValueCorruption(listSameTypeValues),
  },
];
