/** The characters and words of each practice set. */
import { hasGlyph } from '../../data/glyphs';
import { getItem, isGlyphItem, listItems } from '../../data/items';
import type { KanaItem, KanjiItem } from '../../data/types';
import { getSum } from '../../lib/math';
import { shuffleArray, type RandomSource } from '../../lib/random';
import { getDisplayedSegments } from '../dialogue/spelling';
import type { ProgressTable } from '../review/schedule';
import { listCollected, listWeakest } from '../review/statistics';
import type { Syllabary } from './charts';
import { MAX_STARS, type GlyphProgress, type GuideLevel, type WritingLevel } from './progress';
import { createKanaSample, createWordSample, getSampleText, type SampleWord } from './sampleWords';

const WEAKEST_SET_SIZE = 10;
export const WORD_SET_SIZE = 5;
/** More boxes than this are too small to read on a narrow phone. */
const MAX_WORD_LENGTH = 7;
/** One missing star, or a missed stroke in every third attempt. */
const MIN_WEAKNESS = 1 / MAX_STARS;

/** The kana and kanji that a city teaches, in teaching order. */
export function listCityGlyphItems(cityId: string): (KanaItem | KanjiItem)[] {
  return listItems()
    .filter(isGlyphItem)
    .filter(item => item.cityId === cityId);
}

/** The share of stars that is missing, plus the missed strokes per attempt. */
function getWeakness({ stars, attemptCount, strokeMissCounts }: GlyphProgress): number {
  const missCount = getSum(strokeMissCounts);
  return (MAX_STARS - stars) / MAX_STARS + missCount / attemptCount;
}

/** The characters that are weak in Review, then those that are written worst. */
export function listWeakestGlyphs(
  glyphProgress: ReadonlyMap<string, GlyphProgress>,
  items: ProgressTable,
): string[] {
  const weakInReview = listWeakest(listCollected(items))
    .map(({ itemId }) => getItem(itemId))
    .filter(isGlyphItem)
    .map(item => item.jp);
  const weakInWriting = [...glyphProgress]
    .map(([glyph, progress]) => ({ glyph, weakness: getWeakness(progress) }))
    .filter(({ weakness }) => weakness >= MIN_WEAKNESS)
    .sort((a, b) => b.weakness - a.weakness)
    .map(({ glyph }) => glyph);
  return [...new Set([...weakInReview, ...weakInWriting])]
    .filter(hasGlyph)
    .slice(0, WEAKEST_SET_SIZE);
}

function isWritable(word: SampleWord): boolean {
  const glyphs = Array.from(getSampleText(word));
  return glyphs.length <= MAX_WORD_LENGTH && glyphs.every(hasGlyph);
}

export function listExampleWords(script: Syllabary): SampleWord[] {
  return listItems()
    .filter(item => item.kind === 'kana')
    .filter(kana => kana.script === script)
    .map(createKanaSample)
    .filter(isWritable);
}

/** Each word is spelled as the player sees it in the story: in kana until its kanji are collected. */
export function listCollectedWords(items: ProgressTable): SampleWord[] {
  return listItems()
    .filter(item => item.kind === 'word')
    .filter(word => items.get(word.id)?.collected)
    .map(word => ({ ...createWordSample(word), segments: getDisplayedSegments(word, items) }))
    .filter(isWritable);
}

/** No spelling is drawn twice. */
export function drawWordSet(words: readonly SampleWord[], random: RandomSource): SampleWord[] {
  const wordsByText = new Map(words.map(word => [getSampleText(word), word]));
  return shuffleArray([...wordsByText.values()], random).slice(0, WORD_SET_SIZE);
}

/** A word opens at the level of its least practised character. Undefined is never practised. */
export function getWordLevel(glyphLevels: readonly (GuideLevel | undefined)[]): WritingLevel {
  if (glyphLevels.every(level => level === 'memory')) {
    return 'memory';
  }
  return glyphLevels.every(level => level === 'memory' || level === 'outline')
    ? 'outline'
    : 'trace';
}
