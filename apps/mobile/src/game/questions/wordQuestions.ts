/** Questions on a word by itself. Each builder returns null for a word that it does not suit. */
import { isKatakana } from 'wanakana';
import type { WordItem } from '../../data/types';
import {
  createChoiceBody,
  createJapaneseChoice,
  createMeaningChoice,
  DISTRACTOR_COUNT,
  hasAmbiguousMeaning,
  selectDistractors,
} from './choices';
import {
  createPlainText,
  createWordText,
  getWordSegments,
  hasCollected,
  hasCollectedGlyphs,
  isShownWithKanji,
  listItemsOfKind,
} from './knowledge';
import { extractKeywords, getMeaningLabel, hasAnyKeyword, hasIdenticalMeaning } from './meanings';
import { listWordReadings } from './readingQuestions';
import type { ChoiceBody, QuestionChoice, QuestionContext, TypingBody } from './types';

/** Nouns under these tags can be seen in the pictures of many other nouns. */
const GENERAL_TAGS = [
  'colours',
  'numbers',
  'directions',
  'describing',
  'time',
  'people',
  'body',
  'clothes',
  'feelings',
];
/** A shorter sound turns up in English words by chance. */
const MIN_REVEALING_SOUND_LENGTH = 3;
/** By spelling: shorter or more polite forms, which answer the same English prompt. */
const VARIANT_READINGS: Record<string, string[] | undefined> = {
  おはようございます: ['おはよう'],
  おめでとうございます: ['おめでとう'],
  おやすみなさい: ['おやすみ'],
  お帰りなさい: ['おかえり'],
  ごめんなさい: ['ごめん', 'すみません'],
  さようなら: ['さよなら'],
  いらっしゃいませ: ['いらっしゃい'],
  よろしくお願いします: ['よろしく', 'どうぞよろしく'],
  久しぶり: ['おひさしぶり'],
  やっぱり: ['やはり'],
  お弁当: ['べんとう'],
  お城: ['しろ'],
  お皿: ['さら'],
  お祭り: ['まつり'],
  お土産: ['みやげ'],
  お風呂: ['ふろ'],
  寺: ['おてら'],
  箸: ['おはし'],
  米: ['おこめ'],
  団子: ['おだんご'],
};

function hasSharedTag(first: WordItem, second: WordItem): boolean {
  return first.tags.some(tag => second.tags.includes(tag));
}

function getWordSimilarity(word: WordItem, other: WordItem): number {
  return (
    (word.partOfSpeech === other.partOfSpeech ? 0.55 : 0) +
    (hasSharedTag(word, other) ? 0.25 : 0) +
    (word.reading[0] === other.reading[0] ? 0.2 : 0)
  );
}

function isHomonym(first: WordItem, second: WordItem): boolean {
  return first.jp === second.jp || first.romaji === second.romaji;
}

/** No result sounds like `word`, is spelled like it, or means what it or its homonyms do. */
export function pickWordDistractors(
  word: WordItem,
  candidates: readonly WordItem[],
  context: QuestionContext,
): WordItem[] {
  const homonyms = listItemsOfKind('word', context).filter(other => isHomonym(word, other));
  return selectDistractors(
    word,
    candidates,
    {
      getSimilarity: other => getWordSimilarity(word, other),
      isAmbiguous: (first, second) =>
        isHomonym(first, second) ||
        [first, ...homonyms].some(other => hasAmbiguousMeaning(other, second)),
    },
    context,
  );
}

function listMeaningChoices(word: WordItem, context: QuestionContext): QuestionChoice[] {
  const distractors = pickWordDistractors(word, listItemsOfKind('word', context), context);
  return [word, ...distractors].map(createMeaningChoice);
}

export function buildWordMeaning(word: WordItem, context: QuestionContext): ChoiceBody {
  const prompt = { japanese: createWordText(word, context) };
  return createChoiceBody(prompt, listMeaningChoices(word, context), context);
}

export function buildWordListening(word: WordItem, context: QuestionContext): ChoiceBody | null {
  return word.audio === null
    ? null
    : createChoiceBody({ clip: word.audio }, listMeaningChoices(word, context), context);
}

/** Only nouns have literal pictures. A fish could be 魚 or アジ, so the choices differ in topic. */
export function buildWordPicture(word: WordItem, context: QuestionContext): ChoiceBody | null {
  const { illustration } = word;
  if (illustration === null || word.partOfSpeech !== 'noun') {
    return null;
  }
  const pictureKeywords = extractKeywords(illustration);
  const candidates = listItemsOfKind('word', context).filter(
    other =>
      other.partOfSpeech === 'noun' &&
      other.illustration !== null &&
      other.illustration !== illustration &&
      !hasSharedTag(word, other) &&
      !other.tags.some(tag => GENERAL_TAGS.includes(tag)) &&
      !hasAnyKeyword(other, pictureKeywords),
  );
  const distractors = pickWordDistractors(word, candidates, context);
  if (distractors.length < DISTRACTOR_COUNT) {
    return null;
  }
  const choices = [word, ...distractors].map(option =>
    createJapaneseChoice(
      { segments: getWordSegments(option, context), romaji: option.romaji },
      option.id,
    ),
  );
  const picture = { name: illustration, description: getMeaningLabel(word) };
  return createChoiceBody({ picture }, choices, context);
}

/** Lower-case letters with long vowels shortened, so that "tōfu", "tofu" and "toufu" are equal. */
function simplifySound(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .replace(/([aiueo])\1|(o)u/g, '$1$2');
}

function isSoundInMeaning(word: WordItem): boolean {
  const sound = simplifySound(word.romaji);
  return (
    sound.length >= MIN_REVEALING_SOUND_LENGTH &&
    simplifySound(getMeaningLabel(word)).includes(sound)
  );
}

function hasCollectedSynonym(word: WordItem, context: QuestionContext): boolean {
  return listItemsOfKind('word', context).some(
    other =>
      other.id !== word.id && hasCollected(other.id, context) && hasIdenticalMeaning(word, other),
  );
}

/** A word in kana is its own reading, so only its meaning is shown, and that must identify it. */
export function buildWordTyping(word: WordItem, context: QuestionContext): TypingBody | null {
  if (!hasCollectedGlyphs('kana', word.reading, context) || isSoundInMeaning(word)) {
    return null;
  }
  const hasKanji = isShownWithKanji(word, context);
  if (!hasKanji && hasCollectedSynonym(word, context)) {
    return null;
  }
  const variantReadings = hasKanji ? [] : (VARIANT_READINGS[word.jp] ?? []);
  return {
    format: 'typing',
    prompt: {
      japanese: hasKanji ? createPlainText(word.jp) : undefined,
      english: getMeaningLabel(word),
    },
    acceptedReadings: [...listWordReadings(word), ...variantReadings],
    script: isKatakana(word.reading) ? 'katakana' : 'hiragana',
  };
}
