/** One pass through a practice set. */
import { MAX_STARS, type WritingAttempt } from './progress';

export interface Round {
  glyphs: string[];
  startIndex: number;
  /** Equals the length of `glyphs` when the round is over. */
  index: number;
  /** The best attempt of this round, by character. */
  attempts: ReadonlyMap<string, WritingAttempt>;
}

/** A `startIndex` outside `glyphs` starts from the beginning. */
export function createRound(glyphs: string[], startIndex: number): Round {
  const index = startIndex in glyphs ? startIndex : 0;
  return { glyphs, startIndex: index, index, attempts: new Map() };
}

export function advanceRound(round: Round): Round {
  return { ...round, index: round.index + 1 };
}

export function addRoundAttempt(round: Round, attempt: WritingAttempt): Round {
  const bestStars = round.attempts.get(attempt.glyph)?.grade.stars ?? 0;
  return attempt.grade.stars < bestStars
    ? round
    : { ...round, attempts: new Map(round.attempts).set(attempt.glyph, attempt) };
}

/** The characters that this round went through. A resumed round leaves out the earlier ones. */
export function listRoundGlyphs(round: Round): string[] {
  return round.glyphs.slice(round.startIndex);
}

export function listImperfectGlyphs(round: Round): string[] {
  return listRoundGlyphs(round).filter(
    glyph => round.attempts.get(glyph)?.grade.stars !== MAX_STARS,
  );
}
