/** Distributes the reading of a word over the kanji of its spelling. */
import type { RubySegment } from '../../data/types';
import { toHiraganaScript } from './transcription';

/** Returns readings in KANJIDIC notation: ニチ, た.べる, -び. */
type KanjiReadingLookup = (kanji: string) => readonly string[];

const KANJI_RUN = /([\u3400-\u9fff々〆〇ヶ0-9０-９]+)/;

/** Words read as a whole (jukujikun), although their kanji's readings could spell them. */
const WHOLE_WORD_READINGS = new Set([
  '神戸:こうべ',
  '時計:とけい',
  '部屋:へや',
  '一人:ひとり',
  '二人:ふたり',
  '日本:にほん',
  '二日:ふつか',
  '下手:へた',
  '眼鏡:めがね',
]);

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

/** Splits `reading` into one of each kanji's `variants`, or returns null if none fits. */
function splitReading(reading: string, variants: string[][]): string[] | null {
  if (variants.length === 0) {
    return reading === '' ? [] : null;
  }
  for (const prefix of new Set(variants[0].filter(variant => reading.startsWith(variant)))) {
    const remainder = splitReading(reading.slice(prefix.length), variants.slice(1));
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
  const glyphs = [...text];
  if (glyphs.length === 1 || WHOLE_WORD_READINGS.has(`${text}:${reading}`)) {
    return [{ text, reading }];
  }
  const variants = glyphs.map((glyph, index) =>
    listReadingVariants(getKanjiReadings(glyph === '々' ? glyphs[index - 1] : glyph)),
  );
  const readings = splitReading(reading, variants);
  return (
    readings?.map((part, index) => ({ text: glyphs[index], reading: part })) ?? [{ text, reading }]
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
