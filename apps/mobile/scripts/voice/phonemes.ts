/** Compares the moras that were spoken with an authored pronunciation. */
import { toHiraganaScript, toRomaji } from '../../src/game/language';
import type { SpeechToken } from './speechRequest';
import type { Trace } from './trace';

/** A small vowel joins the previous kana only in loanword syllables (ふぁ); in ねぇ it is a mora. */
const MORA = /[てで]ぃ|[とど]ぅ|[いしじち]ぇ|[うつふゔ][ぁぃぇぉ]|[ぁ-ゔー][ゃゅょ]?/g;

/** Moras whose Open JTalk phonemes differ from their Hepburn romaji. */
const SPECIAL_PHONEMES: Record<string, string | undefined> = { ん: 'N', っ: 'cl', を: 'o' };

/** Lists the phonemes of each mora in `tokens`, in the notation of `SpokenMora`. */
export function listExpectedMoras(tokens: readonly SpeechToken[]): string[] {
  const pronunciation = toHiraganaScript(tokens.map(token => token.pronunciation).join(''));
  const moras: string[] = [];
  for (const [kana] of pronunciation.matchAll(MORA)) {
    const previousVowel = moras.at(-1)?.slice(-1) ?? '';
    moras.push(kana === 'ー' ? previousVowel : (SPECIAL_PHONEMES[kana] ?? toRomaji(kana)));
  }
  return moras;
}

/** For each token that contains the punctuation `mark`, returns the index of the next mora. */
export function listMoraIndicesAt(mark: string, tokens: readonly SpeechToken[]): number[] {
  return tokens.flatMap((token, index) =>
    token.spelling.includes(mark) ? [listExpectedMoras(tokens.slice(0, index)).length] : [],
  );
}

/** Maps equivalent pronunciations to one form: ou and oo, ei and ee, and いう and ゆう (言う). */
function normalizeMoras(moras: string[]): string[] {
  return moras
    .join(' ')
    .replace(/\byu u\b/g, 'i u')
    .replace(/o( [ou])+/g, vowels => vowels.replaceAll('u', 'o'))
    .replace(/e( [ei])+/g, vowels => vowels.replaceAll('i', 'e'))
    .split(' ');
}

/** Returns the index of the first token that `trace` mispronounces, or null if all are correct. */
export function findMisreadToken(tokens: readonly SpeechToken[], trace: Trace): number | null {
  const expected = normalizeMoras(listExpectedMoras(tokens));
  const spoken = normalizeMoras(trace.moras.map(mora => mora.phonemes));
  const moraIndex = expected.findIndex((mora, index) => mora !== spoken[index]);
  if (moraIndex !== -1) {
    return tokens.findIndex(
      (_, index) => listExpectedMoras(tokens.slice(0, index + 1)).length > moraIndex,
    );
  }
  const hasExtraMoras = spoken.length > expected.length;
  return hasExtraMoras ? tokens.findLastIndex(token => token.pronunciation !== '') : null;
}

/** Throws, with both mora sequences, unless `trace` pronounces `tokens` as authored. */
export function assertPronunciation(tokens: readonly SpeechToken[], trace: Trace): void {
  const tokenIndex = findMisreadToken(tokens, trace);
  if (tokenIndex !== null) {
    const { spelling, pronunciation } = tokens[tokenIndex];
    throw new Error(
      [
        `"${spelling}" is not spoken as "${pronunciation}"`,
        `  expected: ${listExpectedMoras(tokens).join(' ')}`,
        `  spoken:   ${trace.moras.map(mora => mora.phonemes).join(' ')}`,
      ].join('\n'),
    );
  }
}
