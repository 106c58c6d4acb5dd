/** Compiles a `tiles` entry: the tiles, their correct orders and the distractors. */
import type { TilePuzzle } from '../../../src/data/types';
import { findChild, listChildren } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { joinSpellings } from './joinSpellings';
import { renderSentence, renderToken, type SentenceContext } from './renderSentence';
import { createToken, type ResolvedToken } from './resolvedToken';
import { resolveSentence } from './resolveSentence';
import { isPunctuation, listKanji, splitSentence } from './splitSentence';

const MIN_TILE_COUNT = 2;
const MAX_TILE_COUNT = 9;

function listWords(japanese: string): string[] {
  return splitSentence(japanese.replaceAll('/', ' '))
    .map(chunk => chunk.text)
    .filter(text => !isPunctuation(text));
}

/** Each word is a tile, unless slashes in `japanese` mark the tiles. */
function groupTiles(japanese: string, tokens: ResolvedToken[]): ResolvedToken[][] {
  const words = tokens.filter(token => token.kind !== 'punctuation');
  if (!japanese.includes('/')) {
    return words.map(word => [word]);
  }
  const tiles = japanese.split('/').map(part => words.splice(0, listWords(part).length));
  return tiles.filter(tile => tile.length > 0);
}

/** Lists each order of all `tileTexts` that spells `text`. Identical tiles give several. */
function listOrders(text: string, tileTexts: string[], usedIndexes: number[] = []): number[][] {
  if (usedIndexes.length === tileTexts.length) {
    return text === '' ? [usedIndexes] : [];
  }
  return tileTexts.flatMap((tileText, index) =>
    text.startsWith(tileText) && !usedIndexes.includes(index)
      ? listOrders(text.slice(tileText.length), tileTexts, [...usedIndexes, index])
      : [],
  );
}

/** Resolves comma-separated wrong options. A particle needs no selector, since it has no role. */
export function resolveDistractors(
  node: OutlineNode,
  list: string,
  { city: { vocabulary } }: SentenceContext,
): ResolvedToken[][] {
  const sources = list.split(/\s*[,、]\s*/).filter(Boolean);
  return sources.map(source => {
    const isParticle = vocabulary.patterns.some(({ elements }) =>
      elements.some(element => element.kind === 'text' && element.spelling === source),
    );
    return isParticle && listKanji(source).length === 0
      ? [createToken({ spelling: source, reading: source }, { isParticle })]
      : resolveSentence(node, source, vocabulary, { allowsUntaughtForms: true });
  });
}

export function compileTiles(node: OutlineNode, context: SentenceContext): TilePuzzle {
  const [japanese, english] = node.fields;
  const tokens = resolveSentence(node, japanese.replaceAll('/', ' '), context.city.vocabulary);
  const answerTiles = groupTiles(japanese, tokens);
  const tileTexts = answerTiles.map(joinSpellings);
  const alternativeOrders = listChildren(node, 'also').flatMap(child => {
    const orders = listOrders(listWords(child.fields[0]).join(''), tileTexts);
    if (orders.length === 0) {
      reportError(child, `This is not an order of the tiles ${tileTexts.join(' / ')}.`);
    }
    return orders;
  });
  const extraNode = findChild(node, 'extra');
  const distractors = extraNode ? resolveDistractors(extraNode, extraNode.fields[0], context) : [];
  const repeatedText = distractors.map(joinSpellings).find(text => tileTexts.includes(text));
  if (repeatedText) {
    reportError(node, `The extra tile ${repeatedText} is also a tile of the answer.`);
  }
  const tiles = [...answerTiles, ...distractors];
  if (answerTiles.length < MIN_TILE_COUNT || tiles.length > MAX_TILE_COUNT) {
    reportError(node, `Expected ${MIN_TILE_COUNT} to ${MAX_TILE_COUNT} tiles. "/" groups words.`);
  }
  return {
    sentence: renderSentence(node.source, tokens, english, context),
    tiles: tiles.map(tile => tile.map(token => renderToken(token, context.taughtIds))),
    acceptedOrders: [...listOrders(tileTexts.join(''), tileTexts), ...alternativeOrders],
  };
}
