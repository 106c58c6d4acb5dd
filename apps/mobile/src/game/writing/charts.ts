/** How the characters are arranged: the two kana charts, and the kanji by level and by grade. */
import { isHiragana, isKatakana, toKatakana } from 'wanakana';
import { findGlyphItem } from '../../data/items';
import {
  findKanjiReference,
  KANJI_JLPT_LEVELS,
  listKanjiReferences,
  type KanjiJlptLevel,
  type KanjiReference,
} from '../../data/kanjiReference';
import type { KanaItem } from '../../data/types';

export const GLYPH_SCRIPTS = ['hiragana', 'katakana', 'kanji'] as const;

export type GlyphScript = (typeof GLYPH_SCRIPTS)[number];
export type Syllabary = KanaItem['script'];
export type KanjiGroup = KanjiJlptLevel | KanjiReference['grade'];

interface KanaSection {
  name: 'basic' | 'voiced' | 'small' | 'marks' | 'rare';
  /** Rows of `KANA_COLUMN_COUNT` cells, one after another. Null is a gap in the chart. */
  cells: (string | null)[];
}

/** One for each vowel: a, i, u, e, o. */
export const KANA_COLUMN_COUNT = 5;
/** KANJIDIC's grade for the kanji that are taught after primary school. */
export const SECONDARY_GRADE = 8;
export const KANJI_GROUPS: KanjiGroup[] = [...KANJI_JLPT_LEVELS, 1, 2, 3, 4, 5, 6, SECONDARY_GRADE];

const GAP = '・';
const HIRAGANA_ROWS = {
  basic:
    'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも や・ゆ・よ らりるれろ わ・・・を ん・・・・',
  voiced: 'がぎぐげご ざじずぜぞ だぢづでど ばびぶべぼ ぱぴぷぺぽ ・・ゔ・・',
  small: 'ぁぃぅぇぉ ゃ・ゅ・ょ ゎ・っ・・ ゕ・・ゖ・',
  rare: '・ゐ・ゑ・',
};
const KATAKANA_ONLY_ROW = 'ヷヸ・ヹヺ';
const MARK_ROW = 'ー々・・・';

function parseCells(rows: string): KanaSection['cells'] {
  return Array.from(rows.replace(/ /g, ''), cell => (cell === GAP ? null : cell));
}

export function listKanaSections(script: Syllabary): KanaSection[] {
  const isKatakanaChart = script === 'katakana';
  const convertRows = (rows: string): string =>
    isKatakanaChart ? toKatakana(rows, { passRomaji: true }) : rows;
  const rareRows = convertRows(HIRAGANA_ROWS.rare) + (isKatakanaChart ? KATAKANA_ONLY_ROW : '');
  return [
    { name: 'basic', cells: parseCells(convertRows(HIRAGANA_ROWS.basic)) },
    { name: 'voiced', cells: parseCells(convertRows(HIRAGANA_ROWS.voiced)) },
    { name: 'small', cells: parseCells(convertRows(HIRAGANA_ROWS.small)) },
    { name: 'marks', cells: parseCells(MARK_ROW) },
    { name: 'rare', cells: parseCells(rareRows) },
  ];
}

export function listGroupKanji(group: KanjiGroup): string[] {
  return listKanjiReferences()
    .filter(({ jlptLevel, grade }) => jlptLevel === group || grade === group)
    .map(({ character }) => character);
}

/** A kanji's first meaning or a kana's sound. Small kana, marks and rare kana have no caption. */
export function findGlyphCaption(glyph: string): string | undefined {
  const item = findGlyphItem(glyph);
  if (item?.kind === 'kana') {
    return item.variant === 'small' || item.variant === 'long-vowel' ? undefined : item.romaji;
  }
  return (item ?? findKanjiReference(glyph))?.meanings[0];
}

/** ー counts as katakana, and 々 as kanji. */
export function getGlyphScript(glyph: string): GlyphScript {
  if (isKatakana(glyph)) {
    return 'katakana';
  }
  return isHiragana(glyph) ? 'hiragana' : 'kanji';
}
