/** Spells a number in kanji and reads it, alone or with a counter. */
import { COUNTER_RULES, type Counter } from './counters';
import type { WrittenForm } from './writtenForm';

const MAX_VALUE = 99_999_999;
const MYRIAD = 10_000;
const DIGIT_SPELLINGS = '零一二三四五六七八九';
const DIGIT_READINGS = [
  'れい',
  'いち',
  'に',
  'さん',
  'よん',
  'ご',
  'ろく',
  'なな',
  'はち',
  'きゅう',
];

interface DecimalUnit extends WrittenForm {
  value: number;
  /** Readings of digit and unit together, where the sound changes. */
  irregularReadings?: Record<number, string | undefined>;
}

const DECIMAL_UNITS: DecimalUnit[] = [
  {
    value: 1000,
    spelling: '千',
    reading: 'せん',
    irregularReadings: { 3: 'さんぜん', 8: 'はっせん' },
  },
  {
    value: 100,
    spelling: '百',
    reading: 'ひゃく',
    irregularReadings: { 3: 'さんびゃく', 6: 'ろっぴゃく', 8: 'はっぴゃく' },
  },
  { value: 10, spelling: '十', reading: 'じゅう' },
  { value: 1, spelling: '', reading: '' },
];

function readDigit(digit: number): WrittenForm {
  return { spelling: DIGIT_SPELLINGS[digit], reading: DIGIT_READINGS[digit] };
}

/** Lists the parts of a `value` below 10,000. */
function listGroupParts(value: number): WrittenForm[] {
  return DECIMAL_UNITS.flatMap((unit): WrittenForm[] => {
    const digit = Math.floor(value / unit.value) % 10;
    if (digit === 0) {
      return [];
    }
    if (digit === 1 && unit.value > 1) {
      return [unit];
    }
    const { spelling, reading } = readDigit(digit);
    return [
      {
        spelling: spelling + unit.spelling,
        reading: unit.irregularReadings?.[digit] ?? reading + unit.reading,
      },
    ];
  });
}

function listParts(value: number): WrittenForm[] {
  if (value === 0) {
    return [readDigit(0)];
  }
  if (value < MYRIAD) {
    return listGroupParts(value);
  }
  // Before 万, a bare 千 takes 一.
  const myriadParts = listGroupParts(Math.floor(value / MYRIAD)).map(part =>
    part.spelling === '千' ? { spelling: '一千', reading: 'いっせん' } : part,
  );
  return [...myriadParts, { spelling: '万', reading: 'まん' }, ...listGroupParts(value % MYRIAD)];
}

function readWithCounter(value: number, numberReading: string, counter: Counter): string {
  const { reading, endings = {}, irregularReadings = {} } = COUNTER_RULES[counter];
  const ending = Object.keys(endings).find(candidate => numberReading.endsWith(candidate));
  const regularReading =
    ending === undefined
      ? numberReading + reading
      : numberReading.slice(0, -ending.length) + endings[ending];
  return irregularReadings[value] ?? regularReading;
}

/** With 日, `value` is a day of the month: 1 is ついたち. Throws a RangeError for 10つ or 13月. */
export function readNumber(value: number, counter?: Counter): WrittenForm {
  const maxValue = (counter && COUNTER_RULES[counter].maxValue) ?? MAX_VALUE;
  if (!Number.isInteger(value) || value < 0 || value > maxValue) {
    throw new RangeError(
      `Cannot read ${value}${counter ?? ''}: expected an integer from 0 to ${maxValue}`,
    );
  }
  const parts = listParts(value);
  const spelling = parts.map(part => part.spelling).join('');
  const reading = parts.map(part => part.reading).join('');
  return counter === undefined
    ? { spelling, reading }
    : { spelling: spelling + counter, reading: readWithCounter(value, reading, counter) };
}
