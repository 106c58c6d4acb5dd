/** The plain text of a sentence. It follows from the tokens, so the app's data does not store it. */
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
    jp: joinTokens(token => token.segments.map(segment => segment.text).join('')),
    furigana: joinTokens(token => token.reading),
  };
}
