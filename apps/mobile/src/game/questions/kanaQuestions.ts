/** Questions on a kana. Each builder returns null for a kana that it does not suit. */
import type { KanaItem } from '../../data/types';
import { toRomaji } from '../language';
import {
  createChoiceBody,
  createGlyphChoice,
  createJapaneseChoice,
  selectDistractors,
} from './choices';
import { createPlainText, listItemsOfKind } from './knowledge';
import type { ChoiceBody, QuestionContext, TypingBody } from './types';

function hasSound({ variant }: KanaItem): boolean {
  return variant !== 'small' && variant !== 'long-vowel';
}

/** を is romanised "wo" and pronounced "o". */
function getSound({ romaji }: KanaItem): string {
  return romaji === 'wo' ? 'o' : romaji;
}

/** The kana without ゛ or ゜. */
function getBaseGlyph({ jp }: KanaItem): string {
  return jp.normalize('NFD')[0];
}

function getKanaSimilarity(kana: KanaItem, other: KanaItem): number {
  if (kana.lookAlikeIds.includes(other.id)) {
    return 1;
  }
  if (getBaseGlyph(kana) === getBaseGlyph(other)) {
    return 0.5;
  }
  const hasSameConsonant = kana.romaji[0] === other.romaji[0];
  const hasSameVowel = kana.romaji.slice(-1) === other.romaji.slice(-1);
  return hasSameConsonant || hasSameVowel ? 0.3 : 0;
}

function listSameScript(kana: KanaItem, context: QuestionContext): KanaItem[] {
  return listItemsOfKind('kana', context).filter(other => other.script === kana.script);
}

/** `kana`, then three that each sound different. */
function listSoundOptions(kana: KanaItem, context: QuestionContext): KanaItem[] {
  const distractors = selectDistractors(
    kana,
    listSameScript(kana, context).filter(hasSound),
    {
      getSimilarity: other => getKanaSimilarity(kana, other),
      isAmbiguous: (first, second) => getSound(first) === getSound(second),
    },
    context,
  );
  return [kana, ...distractors];
}

export function buildKanaSound(kana: KanaItem, context: QuestionContext): ChoiceBody | null {
  if (!hasSound(kana)) {
    return null;
  }
  const choices = listSoundOptions(kana, context).map(({ id, romaji }) => ({
    text: romaji,
    japanese: null,
    itemId: id,
  }));
  return createChoiceBody({ japanese: createPlainText(kana.jp) }, choices, context);
}

export function buildKanaListening(kana: KanaItem, context: QuestionContext): ChoiceBody | null {
  if (kana.audio === null) {
    return null;
  }
  const choices = listSoundOptions(kana, context).map(createGlyphChoice);
  return createChoiceBody({ clip: kana.audio }, choices, context);
}

export function buildKanaTyping(kana: KanaItem): TypingBody | null {
  if (!hasSound(kana)) {
    return null;
  }
  // Converting the romaji to kana would let the player try letters until the prompt appears.
  return {
    format: 'typing',
    prompt: { japanese: createPlainText(kana.jp) },
    acceptedReadings: [kana.jp],
    script: 'romaji',
  };
}

/** A small kana or ー has no sound of its own, so the player picks how a word is spelled with it. */
export function buildKanaSpelling(kana: KanaItem, context: QuestionContext): ChoiceBody | null {
  if (hasSound(kana)) {
    return null;
  }
  const { jp, romaji, en } = kana.exampleWord;
  const spellWord = (option: KanaItem): string => jp.replace(kana.jp, option.jp);
  const getWordSound = (option: KanaItem): string =>
    option === kana ? romaji : toRomaji(spellWord(option));
  const isFullSizeForm = (other: KanaItem): boolean => kana.romaji === `small ${other.romaji}`;
  const distractors = selectDistractors(
    kana,
    listSameScript(kana, context).filter(other => !hasSound(other) || isFullSizeForm(other)),
    {
      getSimilarity: other => (isFullSizeForm(other) ? 1 : 0),
      isAmbiguous: (first, second) => getWordSound(first) === getWordSound(second),
    },
    context,
  );
  const choices = [kana, ...distractors].map(option =>
    createJapaneseChoice(createPlainText(spellWord(option)), option.id),
  );
  return createChoiceBody({ sound: romaji, english: en }, choices, context);
}
