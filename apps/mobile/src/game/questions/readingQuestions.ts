/**
 * Asks how a word is read. The choices are two pairs of near sounds, so the right one cannot be
 * found as the choice that the others resemble.
 */
import { findKanjiReference } from '../../data/kanjiReference';
import type { KanjiItem, WordItem } from '../../data/types';
import { pickRandom, shuffleArray } from '../../lib/random';
import { toHiraganaScript, toPronunciation, toRomaji } from '../language';
import { expandKanjiReading, listMainReadings } from '../language/kanjiReadings';
import { createChoiceBody, createJapaneseChoice, DISTRACTOR_COUNT } from './choices';
import {
  createPlainText,
  hasCollectedGlyphs,
  isShownWithKanji,
  listItemsOfKind,
} from './knowledge';
import { listNearSounds } from './nearSounds';
import type { ChoiceBody, QuestionContext } from './types';

/** In hiragana, each kun reading with and without its okurigana. */
export function listKanjiReadings(kanji: Pick<KanjiItem, 'onReadings' | 'kunReadings'>): string[] {
  return [...kanji.onReadings, ...kanji.kunReadings]
    .map(toHiraganaScript)
    .flatMap(expandKanjiReading);
}

/** The first on and kun readings in romaji: "kai · umi". */
export function getReadingsLabel(kanji: KanjiItem): string {
  return listMainReadings(kanji).map(toRomaji).join(' · ');
}

/** Empty unless `text` is one jōyō kanji. */
export function listDictionaryReadings(text: string): string[] {
  const reference = findKanjiReference(text);
  return reference ? listKanjiReadings(reference) : [];
}

export function listWordReadings(word: WordItem): string[] {
  return [word.reading, ...(word.alternativeReadings ?? [])];
}

/** `reading`, then three misreadings that sound unlike it and unlike each other. */
function listReadingOptions(
  reading: string,
  otherReadings: readonly string[],
  isAlsoCorrect: (candidate: string) => boolean,
  { random }: QuestionContext,
): string[] {
  const options = [reading];
  const addFirstUsable = (candidates: readonly string[]): void => {
    const usable = candidates.find(
      candidate =>
        !isAlsoCorrect(candidate) &&
        options.every(option => toRomaji(option) !== toRomaji(candidate)),
    );
    if (usable !== undefined) {
      options.push(usable);
    }
  };
  const getLengthDifference = (other: string): number => Math.abs(other.length - reading.length);
  const rankedReadings = shuffleArray(otherReadings, random).sort(
    (first, second) => getLengthDifference(first) - getLengthDifference(second),
  );
  for (let round = 0; round < DISTRACTOR_COUNT; round++) {
    addFirstUsable(shuffleArray(listNearSounds(options[options.length - 1]), random));
    addFirstUsable(rankedReadings);
  }
  return options.slice(0, DISTRACTOR_COUNT + 1);
}

/** Only the reading of the segment at `segmentIndex` varies, so okurigana rule nothing out. */
export function buildSegmentReading(
  word: WordItem,
  segmentIndex: number,
  context: QuestionContext,
): ChoiceBody {
  const words = listItemsOfKind('word', context);
  const segmentReadings = word.segments.map(segment => segment.reading ?? segment.text);
  const getWordReading = (option: string): string =>
    segmentReadings.map((reading, index) => (index === segmentIndex ? option : reading)).join('');
  const correctSounds = [
    ...words.filter(other => other.jp === word.jp).flatMap(listWordReadings),
    ...listDictionaryReadings(word.segments[segmentIndex].text).map(getWordReading),
  ].map(toRomaji);
  const otherReadings = words
    .flatMap(other => other.segments[0].reading ?? [])
    .filter(reading => !reading.endsWith('っ'));
  const choices = listReadingOptions(
    segmentReadings[segmentIndex],
    otherReadings,
    option => correctSounds.includes(toRomaji(getWordReading(option))),
    context,
  )
    .map(getWordReading)
    .map(reading => createJapaneseChoice(createPlainText(reading, toRomaji(reading))));
  return createChoiceBody({ japanese: createPlainText(word.jp) }, choices, context);
}

function buildKanaWordReading(word: WordItem, context: QuestionContext): ChoiceBody {
  const choices = listReadingOptions(
    toPronunciation(word.reading, false),
    listItemsOfKind('word', context).map(other => other.reading),
    option => toRomaji(option) === toRomaji(word.reading),
    context,
  ).map(option => ({ text: toRomaji(option), japanese: null, itemId: null }));
  return createChoiceBody({ japanese: createPlainText(word.reading) }, choices, context);
}

/** Returns null for a word that is shown in kana which the player has not collected. */
export function buildWordReading(word: WordItem, context: QuestionContext): ChoiceBody | null {
  if (isShownWithKanji(word, context)) {
    const kanjiSegments = word.segments.filter(segment => segment.reading !== null);
    const segment = pickRandom(kanjiSegments, context.random);
    return buildSegmentReading(word, word.segments.indexOf(segment), context);
  }
  return hasCollectedGlyphs('kana', word.reading, context)
    ? buildKanaWordReading(word, context)
    : null;
}
