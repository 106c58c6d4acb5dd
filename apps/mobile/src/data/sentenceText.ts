/** The plain text of a sentence. It follows from the tokens, so the app's data does not store it. */
import { joinSegmentTexts } from './segments';
import type { Sentence, Token } from './types';

export function deriveSentenceText({
  tokens,
  isSpaced,
}: Pick<Sentence, 'tokens' | 'isSpaced'>): Pick<Sentence, 'jp' | 'furigana'> {
  const joinTokens = (getText: (token: Token) => string): string =>
    tokens
      .map(token => (isSpaced && token.startsPhrase ? ' ' : '') + getText(token))
      .join('')
      .trim();
  return {
    jp: joinTokens(token => joinSegmentTexts(token.segments)),
    furigana: joinTokens(token => token.reading),
  };
}
