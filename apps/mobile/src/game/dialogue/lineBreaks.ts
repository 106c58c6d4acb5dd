/** Groups a sentence's tokens into the units that a row may break between. */
import type { Token } from '../../data/types';
import { getTokenText } from './spelling';

/** Indexes of a word and of the punctuation that must share its row. */
export type Cluster = number[];
/** Stays on one row, unless it is wider than a row: then it breaks between its clusters. */
export type Phrase = Cluster[];

const OPENING_BRACKET = /^[「『（]+$/;

function isOpeningBracket(token: Token): boolean {
  return token.kind === 'punctuation' && OPENING_BRACKET.test(getTokenText(token));
}

function groupIntoClusters(tokens: readonly Token[]): Cluster[] {
  const clusters: Cluster[] = [];
  let hasWord = false;
  tokens.forEach((token, tokenIndex) => {
    const isWord = token.kind !== 'punctuation';
    if (tokenIndex === 0 || (hasWord && (isWord || isOpeningBracket(token)))) {
      clusters.push([]);
      hasWord = false;
    }
    clusters[clusters.length - 1].push(tokenIndex);
    hasWord ||= isWord;
  });
  return clusters;
}

export function groupIntoPhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const cluster of groupIntoClusters(tokens)) {
    if (phrases.length === 0 || cluster.some(tokenIndex => tokens[tokenIndex].startsPhrase)) {
      phrases.push([]);
    }
    phrases[phrases.length - 1].push(cluster);
  }
  return phrases;
}

/** The character count of the longest run that must stay on one row. */
export function getLongestClusterLength(tokens: readonly Token[]): number {
  const clusterTexts = groupIntoClusters(tokens).map(cluster =>
    cluster.map(tokenIndex => getTokenText(tokens[tokenIndex])).join(''),
  );
  return Math.max(...clusterTexts.map(text => text.length));
}
