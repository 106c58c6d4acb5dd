/** The right answer of a question, as it is shown and spoken afterwards. */
import { findItem, getItem, isGlyphItem } from '../../data/items';
import { findKanjiReference } from '../../data/kanjiReference';
import { findLookAlikeTip } from '../../data/lookAlikes';
import type { Item, RubySegment, Sentence } from '../../data/types';
import { createToken, getDisplayedSegments } from '../dialogue/spelling';
import { toRomaji } from '../language';
import type { ProgressTable } from '../review/schedule';
import { createPlainText } from './knowledge';
import { getMeaningLabel } from './meanings';
import { getReadingsLabel } from './readingQuestions';
import type { Question, QuestionChoice } from './types';

export interface Solution extends Pick<Sentence, 'tokens' | 'isSpaced' | 'en'> {
  audio: string | null;
}

function createPhrase(
  segments: RubySegment[],
  romaji: string,
): Pick<Sentence, 'tokens' | 'isSpaced'> {
  return { tokens: [createToken(segments, romaji)], isSpaced: false };
}

/** A kana has no English: its romaji says it all. */
export function describeItem(item: Item, progress: ProgressTable): Solution {
  const segments =
    item.kind === 'word' ? getDisplayedSegments(item, progress) : createPlainText(item.jp).segments;
  // A kanji's clip is of a whole word, whose sound may not be the reading shown here.
  const audio = item.kind === 'kanji' ? null : item.audio;
  const romaji = item.kind === 'kanji' ? getReadingsLabel(item) : item.romaji;
  const en = item.kind === 'kana' ? '' : item.meanings.join('; ');
  return { ...createPhrase(segments, romaji), en, audio };
}

export function getSolution(question: Question, progress: ProgressTable): Solution {
  const { item, prompt } = question;
  if (question.format === 'tiles') {
    return question.puzzle.sentence;
  }
  if (question.format === 'choice' && question.sentence) {
    return question.sentence;
  }
  if (question.format === 'choice' && question.word) {
    return describeItem(question.word, progress);
  }
  if (question.format === 'typing' && prompt.form) {
    const [reading] = question.acceptedReadings;
    const phrase = createPhrase(createPlainText(reading).segments, toRomaji(reading));
    return { ...phrase, en: '', audio: null };
  }
  const solution = describeItem(item, progress);
  if (item.kind === 'kana' && item.audio === null) {
    const { jp, romaji, audio } = item.exampleWord;
    return { ...solution, en: `${jp} (${romaji})`, audio };
  }
  if (item.kind === 'kanji' && item.wordIds.length > 0) {
    const word = getItem(item.wordIds[0]);
    const en = word.jp === item.jp ? solution.en : `${solution.en} · ${word.jp} (${word.romaji})`;
    return { ...solution, en, audio: item.audio };
  }
  return solution;
}

function getChoiceGlyph({ itemId }: QuestionChoice): string {
  return itemId?.split(':')[1] ?? '';
}

/** What a choice stands for. Null for romaji that is not the sound of any item. */
export function describeChoice(choice: QuestionChoice, progress: ProgressTable): Solution | null {
  const item = choice.itemId === null ? undefined : findItem(choice.itemId);
  if (item) {
    return describeItem(item, progress);
  }
  const lookAlike = findKanjiReference(getChoiceGlyph(choice));
  const text = lookAlike ? createPlainText(lookAlike.character) : choice.japanese;
  const en = lookAlike ? getMeaningLabel(lookAlike) : '';
  return text && { ...createPhrase(text.segments, text.romaji), en, audio: null };
}

/** How to tell `item` from the character that was picked, if they look alike. */
export function findConfusionTip(
  item: Item,
  picked: QuestionChoice | undefined,
): string | undefined {
  const isGlyph = isGlyphItem(item);
  return isGlyph && picked ? findLookAlikeTip(item.jp, getChoiceGlyph(picked)) : undefined;
}
