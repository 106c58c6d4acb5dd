/** Misreadings that differ from a reading by one sound. */
import { toHiraganaScript } from '../language';

const KANA_ROWS = [
  'かきくけこ',
  'がぎぐげご',
  'さしすせそ',
  'ざじずぜぞ',
  'たちつてと',
  'だでど',
  'なにぬねの',
  'はひふへほ',
  'ばびぶべぼ',
  'ぱぴぷぺぽ',
  'まみむめも',
  'やゆよ',
  'ゃゅょ',
  'らりるれろ',
];

const VOICING_PAIRS =
  'かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ てで とど はば ひび ふぶ へべ ほぼ'.split(
    ' ',
  );

/** A long vowel or a double consonant is dropped, or a small kana is read at full size. */
const LENGTH_CHANGES: [RegExp, string][] = [
  [/([こごそぞとどのほぼもよょろゅ])う/, '$1'],
  [/([ょゅ])(?![うーっん])/, '$1う'],
  [/[っー]/, ''],
  [/ょ/, 'よ'],
  [/ゅ/, 'ゆ'],
];

function listReplacements(reading: string, index: number, groups: readonly string[]): string[] {
  const group = groups.find(candidate => candidate.includes(reading[index])) ?? '';
  return Array.from(group, kana => reading.slice(0, index) + kana + reading.slice(index + 1));
}

/** In hiragana. The first kana keeps its voicing, because compounds do change that (ほん, ぼん). */
export function listNearSounds(kana: string): string[] {
  const reading = toHiraganaScript(kana);
  const replacements = Array.from(reading).flatMap((_, index) => {
    const startsDigraph = /^[ゃゅょぁぃぅぇぉ]/.test(reading.slice(index + 1));
    return [
      ...(startsDigraph ? [] : listReplacements(reading, index, KANA_ROWS)),
      ...(index === 0 ? [] : listReplacements(reading, index, VOICING_PAIRS)),
    ];
  });
  const lengthChanges = LENGTH_CHANGES.map(([pattern, text]) => reading.replace(pattern, text));
  return [...replacements, ...lengthChanges].filter(candidate => candidate !== reading);
}
