/** Questions on a grammar point. A drill is used only once the player has all of its words. */
import { isKana } from 'wanakana';
import type { GapDrill, GrammarItem, Token } from '../../data/types';
import { shuffleArray } from '../../lib/random';
import { getTokenText } from '../dialogue/spelling';
import { toPronunciation, toRomaji } from '../language';
import {
  createChoiceBody,
  createJapaneseChoice,
  createMeaningChoice,
  selectDistractors,
} from './choices';
import {
  createPlainText,
  hasCollected,
  hasCollectedGlyphs,
  listItemsOfKind,
  shouldShowRomaji,
} from './knowledge';
import { extractKeywords, hasAnyKeyword, hasOverlappingMeaning } from './meanings';
import type { ChoiceBody, QuestionContext, TilesBody } from './types';

/** The particles that are not pronounced as they are spelled. */
const IRREGULAR_PARTICLE_PATTERN = /^([にでとへの]?は|へ|の?を)$/;

function isTokenKnown(token: Token, context: QuestionContext): boolean {
  const itemIds = token.itemId === null ? token.grammarIds : [token.itemId, ...token.grammarIds];
  return (
    itemIds.every(itemId => hasCollected(itemId, context)) &&
    hasCollectedGlyphs('kanji', getTokenText(token), context)
  );
}

/** The right text first. */
function listGapOptions({ sentence, gapTokenIndex, distractors }: GapDrill): string[] {
  return [getTokenText(sentence.tokens[gapTokenIndex]), ...distractors];
}

function isGapDrillReadable(drill: GapDrill, context: QuestionContext): boolean {
  const optionText = listGapOptions(drill).join('');
  // Distractors have no stored reading, so options that include kanji cannot carry romaji.
  const hasReadableKana = isKana(optionText) || hasCollectedGlyphs('kana', optionText, context);
  return (
    hasReadableKana &&
    hasCollectedGlyphs('kanji', optionText, context) &&
    drill.sentence.tokens.every(token => isTokenKnown(token, context))
  );
}

export function buildGrammarGap(grammar: GrammarItem, context: QuestionContext): ChoiceBody | null {
  const drill = shuffleArray(grammar.gapDrills, context.random).find(candidate =>
    isGapDrillReadable(candidate, context),
  );
  if (!drill) {
    return null;
  }
  const options = listGapOptions(drill);
  const canRomanize = isKana(options.join(''));
  const choices = options.map(text => {
    const pronunciation = toPronunciation(text, IRREGULAR_PARTICLE_PATTERN.test(text));
    return createJapaneseChoice(createPlainText(text, canRomanize ? toRomaji(pronunciation) : ''));
  });
  const { sentence, gapTokenIndex: tokenIndex } = drill;
  const prompt = { gap: { sentence, tokenIndex }, english: sentence.en };
  return { ...createChoiceBody(prompt, choices, context), sentence };
}

export function buildGrammarTiles(
  grammar: GrammarItem,
  context: QuestionContext,
): TilesBody | null {
  const puzzle = shuffleArray(grammar.tileDrills, context.random).find(({ tiles }) =>
    tiles.flat().every(token => isTokenKnown(token, context)),
  );
  return puzzle ? { format: 'tiles', prompt: { english: puzzle.sentence.en }, puzzle } : null;
}

/** One particle heads several points (に of time, に・へ of direction), and each is its meaning. */
function hasSharedHeadword(first: GrammarItem, second: GrammarItem): boolean {
  const listParts = ({ reading }: GrammarItem): string[] => reading.match(/[ぁ-ん]+/g) ?? [];
  return listParts(first).some(part => listParts(second).includes(part));
}

/** Bracketed notes count, because "don't (plain)" is also "the plain form". */
function isMentionedBy(grammar: GrammarItem, other: GrammarItem): boolean {
  return (
    hasOverlappingMeaning(grammar, other) ||
    hasAnyKeyword(grammar, other.meanings.flatMap(extractKeywords))
  );
}

export function buildGrammarMeaning(grammar: GrammarItem, context: QuestionContext): ChoiceBody {
  const distractors = selectDistractors(
    grammar,
    listItemsOfKind('grammar', context),
    {
      getSimilarity: other => (other.cityId === grammar.cityId ? 0.4 : 0),
      isAmbiguous: (first, second) =>
        hasSharedHeadword(first, second) ||
        isMentionedBy(first, second) ||
        isMentionedBy(second, first),
    },
    context,
  );
  const japanese = createPlainText(
    hasCollectedGlyphs('kanji', grammar.jp, context) ? grammar.jp : grammar.reading,
    shouldShowRomaji(grammar.reading, context) ? grammar.romaji : '',
  );
  const choices = [grammar, ...distractors].map(createMeaningChoice);
  return createChoiceBody({ japanese }, choices, context);
}
