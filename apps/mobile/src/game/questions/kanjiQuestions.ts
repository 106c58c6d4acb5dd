/** Questions on a kanji. Each builder returns null for a kanji that it does not suit. */
import { getGlyphItemId } from '../../data/itemIds';
import { findKanjiReference } from '../../data/kanjiReference';
import { listLookAlikes } from '../../data/lookAlikes';
import type { KanjiItem } from '../../data/types';
import { pickRandom } from '../../lib/random';
import {
  createChoiceBody,
  createGlyphChoice,
  createMeaningChoice,
  hasAmbiguousMeaning,
  selectDistractors,
} from './choices';
import {
  createPlainText,
  hasCollected,
  hasCollectedGlyphs,
  isShownWithKanji,
  listItemsOfKind,
} from './knowledge';
import { getMeaningLabel } from './meanings';
import { buildSegmentReading, listDictionaryReadings, listKanjiReadings } from './readingQuestions';
import type { ChoiceBody, QuestionContext, TypingBody } from './types';

/** A look-alike may be a jōyō kanji that the story does not teach. */
type KanjiOption = Pick<KanjiItem, 'id' | 'jp' | 'meanings'>;

/** A kanji also means whatever the dictionary lists for it. */
function addDictionaryMeanings({ jp, meanings }: KanjiOption): Pick<KanjiItem, 'meanings'> {
  return { meanings: [...meanings, ...(findKanjiReference(jp)?.meanings ?? [])] };
}

/** `kanji`, then three with other meanings, look-alikes first. */
function listKanjiOptions(
  kanji: KanjiItem,
  candidates: readonly KanjiOption[],
  context: QuestionContext,
): KanjiOption[] {
  const lookAlikes = listLookAlikes(kanji.jp);
  const distractors = selectDistractors<KanjiOption>(
    kanji,
    candidates,
    {
      getSimilarity: other => (lookAlikes.includes(other.jp) ? 1 : 0),
      isAmbiguous: (first, second) =>
        hasAmbiguousMeaning(addDictionaryMeanings(first), addDictionaryMeanings(second)),
    },
    context,
  );
  return [kanji, ...distractors];
}

function listCandidates(kanji: KanjiItem, context: QuestionContext): KanjiOption[] {
  const storyKanji = listItemsOfKind('kanji', context);
  const otherLookAlikes = listLookAlikes(kanji.jp)
    .filter(glyph => !storyKanji.some(({ jp }) => jp === glyph))
    .flatMap(glyph => findKanjiReference(glyph) ?? [])
    .map(({ character, meanings }) => ({
      id: getGlyphItemId('kanji', character),
      jp: character,
      meanings,
    }));
  return [...storyKanji, ...otherLookAlikes];
}

export function buildKanjiMeaning(kanji: KanjiItem, context: QuestionContext): ChoiceBody {
  const options = listKanjiOptions(kanji, listCandidates(kanji, context), context);
  const prompt = { japanese: createPlainText(kanji.jp) };
  return createChoiceBody(prompt, options.map(createMeaningChoice), context);
}

export function buildKanjiLookAlike(kanji: KanjiItem, context: QuestionContext): ChoiceBody | null {
  const options = listKanjiOptions(kanji, listCandidates(kanji, context), context);
  const lookAlikes = listLookAlikes(kanji.jp);
  if (!options.some(({ jp }) => lookAlikes.includes(jp))) {
    return null;
  }
  const prompt = { english: getMeaningLabel(kanji) };
  return createChoiceBody(prompt, options.map(createGlyphChoice), context);
}

/** Asks inside a collected word in which the kanji has a reading of its own, unlike 今 in 今日. */
export function buildKanjiReading(kanji: KanjiItem, context: QuestionContext): ChoiceBody | null {
  const words = listItemsOfKind('word', context).filter(
    word =>
      word.segments.some(({ text }) => text === kanji.jp) &&
      hasCollected(word.id, context) &&
      isShownWithKanji(word, context),
  );
  if (words.length === 0) {
    return null;
  }
  const word = pickRandom(words, context.random);
  const segmentIndex = word.segments.findIndex(({ text }) => text === kanji.jp);
  return { ...buildSegmentReading(word, segmentIndex, context), word };
}

/** Any listed reading is right. */
export function buildKanjiTyping(kanji: KanjiItem, context: QuestionContext): TypingBody | null {
  if (!hasCollectedGlyphs('kana', kanji.reading, context)) {
    return null;
  }
  const readings = [
    kanji.reading,
    ...listKanjiReadings(kanji),
    ...listDictionaryReadings(kanji.jp),
  ];
  return {
    format: 'typing',
    prompt: { japanese: createPlainText(kanji.jp) },
    acceptedReadings: [...new Set(readings)],
    script: 'hiragana',
  };
}
