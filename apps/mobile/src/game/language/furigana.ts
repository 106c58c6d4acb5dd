/** Distributes the reading of a word over the kanji of its spelling. */
import type { RubySegment } from '../../data/types';
import { toHiraganaScript } from './transcription';

/** Returns readings in KANJIDIC notation: ニチ, た.べる, -び. */
type KanjiReadingLookup = (kanji: string) => readonly string[];

type KanjiSegment = RubySegment & { reading: string };

const KANJI_RUN = /([\u3400-\u9fff々〆〇ヵヶ0-9０-９]+)/;

/** Words that keep one reading, alone (神戸) or inside a compound (日本人). */
const INDIVISIBLE_WORDS: KanjiSegment[] = [
  { text: '日本', reading: 'にほん' },
  { text: '神戸', reading: 'こうべ' },
  { text: '時計', reading: 'とけい' },
  { text: '時計', reading: 'どけい' },
  { text: '部屋', reading: 'へや' },
  { text: '一人', reading: 'ひとり' },
  { text: '二人', reading: 'ふたり' },
  { text: '二日', reading: 'ふつか' },
  { text: '下手', reading: 'へた' },
  { text: '眼鏡', reading: 'めがね' },
];

const VOICING_MARKS = ['\u3099', '\u309a'];
const U_ROW = 'うくぐすつぬぶむる';
const I_ROW = 'いきぎしちにびみり';

/** A kun reading may absorb its okurigana in a compound: う.ける gives うけ in 受付. */
function listStems(dictionaryReading: string): string[] {
  const [root, okurigana] = toHiraganaScript(dictionaryReading).replace(/-/g, '').split('.');
  if (okurigana === undefined) {
    return [root];
  }
  const ichidanStem = root + okurigana.slice(0, -1);
  const godanStem = ichidanStem + I_ROW.charAt(U_ROW.indexOf(okurigana.slice(-1)));
  return [root, root + okurigana, ichidanStem, godanStem];
}

/** Rendaku: かみ gives がみ, and ほん gives ぼん and ぽん. */
function listVoicedVariants(reading: string): string[] {
  return VOICING_MARKS.map(mark => (reading[0] + mark).normalize('NFC') + reading.slice(1));
}

/** Lists `dictionaryReadings` with their voiced and geminated (がく, がっ) variants. */
function listReadingVariants(dictionaryReadings: readonly string[]): string[] {
  return dictionaryReadings
    .flatMap(listStems)
    .flatMap(stem => [stem, ...listVoicedVariants(stem)])
    .flatMap(stem => [stem, stem.replace(/(.)[つちくきりう]$/, '$1っ'), `${stem}っ`]);
}

/** Covers `text` and `reading` with a sequence of `candidates`, or returns null if none does. */
function findSegmentation(
  text: string,
  reading: string,
  candidates: KanjiSegment[],
): KanjiSegment[] | null {
  if (text === '') {
    return reading === '' ? [] : null;
  }
  const prefixes = candidates.filter(
    candidate => text.startsWith(candidate.text) && reading.startsWith(candidate.reading),
  );
  for (const prefix of prefixes) {
    const remainder = findSegmentation(
      text.slice(prefix.text.length),
      reading.slice(prefix.reading.length),
      candidates,
    );
    if (remainder !== null) {
      return [prefix, ...remainder];
    }
  }
  return null;
}

function splitCompound(
  text: string,
  reading: string,
  getKanjiReadings: KanjiReadingLookup,
): RubySegment[] {
  const kanjiCandidates = [...text].flatMap((glyph, index, glyphs) => {
    const variants = listReadingVariants(
      getKanjiReadings(glyph === '々' ? glyphs[index - 1] : glyph),
    );
    return [...new Set(variants)].map(variant => ({ text: glyph, reading: variant }));
  });
  return (
    findSegmentation(text, reading, [...INDIVISIBLE_WORDS, ...kanjiCandidates]) ?? [
      { text, reading },
    ]
  );
}

/** A kanji run matches one or more kana, the first of which can begin a syllable. */
function buildRunPattern(run: string): string {
  return KANJI_RUN.test(run)
    ? '([^んっゃゅょー].*?)'
    : `(${toHiraganaScript(run).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')})`;
}

/**
 * Splits `spelling` into segments, with furigana over kanji only. A compound is split per kanji
 * when `getKanjiReadings` accounts for its reading, and otherwise (今日) keeps one reading.
 * Throws if `reading` does not contain the kana of `spelling`.
 */
export function alignFurigana(
  spelling: string,
  reading: string,
  getKanjiReadings: KanjiReadingLookup = () => [],
): RubySegment[] {
  const runs = spelling.split(KANJI_RUN).filter(run => run !== '');
  const match = new RegExp(`^${runs.map(buildRunPattern).join('')}$`).exec(
    toHiraganaScript(reading),
  );
  if (match === null) {
    throw new Error(`The reading "${reading}" does not fit the spelling "${spelling}"`);
  }
  return runs.flatMap((run, index) =>
    KANJI_RUN.test(run)
      ? splitCompound(run, match[index + 1], getKanjiReadings)
      : [{ text: run, reading: null }],
  );
}
