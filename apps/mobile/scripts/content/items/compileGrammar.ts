/** Compiles the card and the drills of a grammar point. */
import {
  JLPT_LEVELS,
  type ConjugationTable,
  type GapDrill,
  type GrammarItem,
} from '../../../src/data/types';
import { joinTokenTexts } from '../../../src/game/dialogue/spelling';
import { toPronunciation, toRomaji } from '../../../src/game/language';
import { readDisplayText } from '../checks/taughtChecks';
import type { GrammarEntry } from '../lexicon/types';
import { findChild, listChildren, parseOption } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { compileTiles, resolveDistractors } from '../sentences/compileTiles';
import { renderSentence, renderToken, type SentenceContext } from '../sentences/renderSentence';
import { resolveSentence } from '../sentences/resolveSentence';
import { getWrittenForm, isPunctuation, splitSentence } from '../sentences/splitSentence';
import { compileExamples, getCardContext, splitMeanings, type ItemContext } from './itemFields';

const ONE_BRACKETED_WORD = /^[^[\]]*\[[^[\]\s+]+\][^[\]]*$/;
const MIN_DISTRACTOR_COUNT = 2;
const MAX_DISTRACTOR_COUNT = 3;

function compileGapDrill(node: OutlineNode, context: SentenceContext): GapDrill {
  const [japanese, english, distractorList] = node.fields;
  if (!ONE_BRACKETED_WORD.test(japanese)) {
    reportError(node, 'Put exactly one word in square brackets to mark the gap.');
  }
  const tokens = resolveSentence(node, japanese.replace(/[[\]]/g, ' '), context.city.vocabulary);
  const sentence = renderSentence(node.source, tokens, english, context);
  const gapTokenIndex = splitSentence(japanese.split('[', 1)[0]).length;
  const distractors = resolveDistractors(node, distractorList, context).map(distractor =>
    joinTokenTexts(distractor.map(token => renderToken(token, context.taughtIds))),
  );
  const answer = joinTokenTexts(sentence.tokens.slice(gapTokenIndex, gapTokenIndex + 1));
  const distinctCount = new Set([answer, ...distractors]).size - 1;
  if (
    distinctCount < Math.max(MIN_DISTRACTOR_COUNT, distractors.length) ||
    distinctCount > MAX_DISTRACTOR_COUNT
  ) {
    const range = `${MIN_DISTRACTOR_COUNT} or ${MAX_DISTRACTOR_COUNT}`;
    reportError(node, `Expected ${range} distinct distractors, separated by commas.`);
  }
  return { sentence, gapTokenIndex, distractors };
}

function compileTable(entry: GrammarEntry, context: SentenceContext): ConjugationTable | null {
  const { city, taughtIds } = context;
  const rows = listChildren(entry.node, 'row').map(node => {
    const [, japanese, en] = node.fields;
    const tokens = resolveSentence(node, japanese, city.vocabulary, {
      allowsUntaughtForms: true,
    }).map(token => renderToken(token, taughtIds));
    return {
      label: readDisplayText(node, taughtIds),
      segments: tokens.flatMap(token => token.segments),
      romaji: tokens.flatMap(token => token.romaji || []).join(' '),
      en,
    };
  });
  if (rows.length === 0 && entry.taughtForms.length > 0) {
    reportError(entry.node, 'A grammar point with "forms" needs a table of "row" entries.');
  }
  return rows.length > 0 ? { rows } : null;
}

function compileHeadword(node: OutlineNode): Pick<GrammarItem, 'jp' | 'reading' | 'romaji'> {
  const parts = splitSentence(node.fields[0]).map(chunk => getWrittenForm(node, chunk));
  return {
    jp: parts.map(part => part.spelling).join(''),
    reading: parts.map(part => part.reading).join(''),
    romaji: parts
      .filter(part => !isPunctuation(part.spelling))
      .map(part => toRomaji(toPronunciation(part.reading, true)))
      .join(' '),
  };
}

export function compileGrammar(entry: GrammarEntry, context: ItemContext): GrammarItem {
  const { id, cityId, node, taughtForms } = entry;
  const cardContext = getCardContext(entry, context.city);
  const { taughtIds } = cardContext;
  return {
    id,
    kind: 'grammar',
    ...compileHeadword(node),
    meanings: splitMeanings(node.fields[1]),
    tags: ['grammar'],
    jlptLevel: parseOption(node, 'level', node.args[1] ?? context.defaultLevel, JLPT_LEVELS),
    illustration: null,
    exampleIds: compileExamples(entry, context),
    lookAlikeIds: [],
    conjugation: compileTable(entry, cardContext),
    cityId,
    audio: null,
    pattern: readDisplayText(findChild(node, 'pattern'), taughtIds),
    steps: listChildren(node, 'step').map(child => readDisplayText(child, taughtIds)),
    taughtForms,
    gapDrills: listChildren(node, 'gap').map(child => compileGapDrill(child, cardContext)),
    tileDrills: listChildren(node, 'tiles').map(child => compileTiles(child, cardContext)),
  };
}
