/** Finds a spelling of a sentence that the synthesizer pronounces as authored. */
import { toKatakana } from 'wanakana';
import { toHiraganaScript } from '../../src/game/language';
import { joinSpellings } from '../content/sentences/joinSpellings';
import { assertPronunciation, findMisreadToken, listExpectedMoras } from './phonemes';
import type { SpeechToken } from './speechRequest';
import type { Trace } from './trace';

type TextAnalyzer = (text: string) => Promise<Trace>;

interface Attempt {
  tokens: SpeechToken[];
  trace: Trace;
  /** Number of leading tokens that are pronounced correctly. */
  correctCount: number;
}

/**
 * Tokens to respell in kana, as offsets from the misread one, least invasive first. A neighbour
 * can be the cause, when the analyzer merges it with the misread token.
 */
const RETRY_OFFSETS = [[0], [-1], [1], [-1, 0], [0, 1], [-1, 0, 1]];

async function evaluateTokens(tokens: SpeechToken[], analyzeText: TextAnalyzer): Promise<Attempt> {
  const trace = await analyzeText(joinSpellings(tokens));
  return { tokens, trace, correctCount: findMisreadToken(tokens, trace) ?? tokens.length };
}

/** Fewer morphemes mean that the dictionary recognized the word, and so knows its pitch accent. */
function compareAttempts(first: Attempt, second: Attempt): number {
  return (
    second.correctCount - first.correctCount ||
    first.trace.morphemeCount - second.trace.morphemeCount
  );
}

async function respellMisreadToken(
  attempt: Attempt,
  analyzeText: TextAnalyzer,
): Promise<Attempt | null> {
  for (const offsets of RETRY_OFFSETS) {
    const candidates: Attempt[] = [];
    // Hiragana wins a tie: unknown katakana gets a loanword's accent (カライ, アシタ).
    for (const convertScript of [toHiraganaScript, toKatakana]) {
      const tokens = attempt.tokens.map((token, index) =>
        offsets.includes(index - attempt.correctCount) && token.pronunciation !== ''
          ? { ...token, spelling: convertScript(token.pronunciation) }
          : token,
      );
      candidates.push(await evaluateTokens(tokens, analyzeText));
    }
    const [best] = candidates.sort(compareAttempts);
    if (best.correctCount > attempt.correctCount) {
      return best;
    }
  }
  return null;
}

/**
 * Returns the text to synthesize: the ordinary spelling, with only the misread tokens in kana.
 * Throws if no respelling gives the authored pronunciation.
 */
export async function resolveInputText(
  tokens: SpeechToken[],
  analyzeText: TextAnalyzer,
): Promise<string> {
  if (listExpectedMoras(tokens).length === 0) {
    throw new Error(`"${joinSpellings(tokens)}" has no kana reading to speak`);
  }
  let attempt = await evaluateTokens(tokens, analyzeText);
  while (attempt.correctCount < tokens.length) {
    const improved = await respellMisreadToken(attempt, analyzeText);
    if (improved === null) {
      break;
    }
    attempt = improved;
  }
  assertPronunciation(tokens, attempt.trace);
  return joinSpellings(attempt.tokens);
}
