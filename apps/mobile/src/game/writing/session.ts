/** One try at one character, from the empty paper to its grade. */
import { getGlyph } from '../../data/glyphs';
import {
  encodeHandwriting,
  gradeGuidedStroke,
  gradeGuidedWriting,
  gradeWritingFromMemory,
  type StrokeMark,
  type Tip,
  type WritingGrade,
} from '../strokes';
import type { InkStroke } from './outline';
import { isFlawless, MAX_STARS, type WritingAttempt, type WritingLevel } from './progress';

export interface WritingSession {
  glyph: string;
  level: WritingLevel;
  strokes: readonly InkStroke[];
  /** One for each stroke. From memory there are none until the writing is graded. */
  marks: readonly StrokeMark[];
  /** The guided stroke that has just failed. It is not among `strokes`. */
  miss: { stroke: InkStroke; mark: StrokeMark } | null;
  /** Misses and hints on the stroke that is due. */
  helpCount: number;
  missedStrokeIndices: readonly number[];
  isAssisted: boolean;
  /** Set once the writing is graded, which ends the session. */
  attempt: WritingAttempt | null;
}

export type SessionAction =
  | { type: 'stroke'; stroke: InkStroke }
  | { type: 'undo' | 'clear' | 'hint' | 'check' }
  | { type: 'restart'; glyph: string; level: WritingLevel };

const DEMONSTRATION_HELP_COUNT = 2;

export function createSession(glyph: string, level: WritingLevel): WritingSession {
  return {
    glyph,
    level,
    strokes: [],
    marks: [],
    miss: null,
    helpCount: 0,
    missedStrokeIndices: [],
    isAssisted: false,
    attempt: null,
  };
}

export function hasAllStrokes({ glyph, strokes }: WritingSession): boolean {
  return strokes.length >= getGlyph(glyph).strokes.length;
}

/** What the paper shows of the stroke that is due. */
export function getHelp(session: WritingSession): 'none' | 'start' | 'demonstration' {
  if (hasAllStrokes(session)) {
    return 'none';
  }
  if (session.helpCount >= DEMONSTRATION_HELP_COUNT) {
    return 'demonstration';
  }
  return session.helpCount > 0 || session.level === 'trace' ? 'start' : 'none';
}

/** Marks count the drawn strokes, so extra and missing strokes shift them against the model. */
function listFaultyModelIndices(glyph: string, grade: WritingGrade): number[] {
  const matchedMarks = grade.marks.filter(mark => mark.fault?.kind !== 'extra-stroke');
  const faultyIndices = getGlyph(glyph)
    .strokes.map((_, index) => index)
    .filter(index => !grade.missingStrokeIndices.includes(index))
    .filter((_, markIndex) => !matchedMarks[markIndex].clean);
  return [...faultyIndices, ...grade.missingStrokeIndices];
}

/** A miss or a hint costs the third star, and then matters more than any tip on balance. */
function capStars(attempt: WritingAttempt): WritingAttempt {
  return attempt.grade.stars === MAX_STARS && !isFlawless(attempt)
    ? { ...attempt, grade: { ...attempt.grade, stars: 2, tip: null } }
    : attempt;
}

function finishSession(session: WritingSession, grade: WritingGrade): WritingSession {
  const { glyph, level, strokes, isAssisted } = session;
  const missedStrokeIndices = [
    ...new Set([...session.missedStrokeIndices, ...listFaultyModelIndices(glyph, grade)]),
  ];
  const ink = encodeHandwriting(strokes);
  const attempt = { glyph, level, grade, ink, missedStrokeIndices, isAssisted };
  return { ...session, marks: grade.marks, attempt: capStars(attempt) };
}

function addGuidedStroke(session: WritingSession, stroke: InkStroke): WritingSession {
  if (hasAllStrokes(session)) {
    return session;
  }
  const strokeIndex = session.strokes.length;
  const mark = gradeGuidedStroke(session.glyph, strokeIndex, stroke);
  if (!mark.pass) {
    return {
      ...session,
      miss: { stroke, mark },
      helpCount: session.helpCount + 1,
      missedStrokeIndices: [...session.missedStrokeIndices, strokeIndex],
    };
  }
  const strokes = [...session.strokes, stroke];
  return { ...session, strokes, marks: [...session.marks, mark], miss: null, helpCount: 0 };
}

/** Faulty writing stays open until 'check', because the player may be about to add a stroke. */
function addStrokeFromMemory(session: WritingSession, stroke: InkStroke): WritingSession {
  const next = { ...session, strokes: [...session.strokes, stroke], helpCount: 0 };
  const grade = hasAllStrokes(next) ? gradeWritingFromMemory(next.glyph, next.strokes) : null;
  return grade?.clean ? finishSession(next, grade) : next;
}

function checkWriting(session: WritingSession): WritingSession {
  const { glyph, level, strokes } = session;
  const gradeWriting = level === 'memory' ? gradeWritingFromMemory : gradeGuidedWriting;
  return strokes.length === 0 ? session : finishSession(session, gradeWriting(glyph, strokes));
}

function keepStrokes(session: WritingSession, strokeCount: number): WritingSession {
  const strokes = session.strokes.slice(0, strokeCount);
  const marks = session.marks.slice(0, strokeCount);
  return { ...session, strokes, marks, miss: null, helpCount: 0 };
}

function undoStroke(session: WritingSession): WritingSession {
  return session.miss
    ? { ...session, miss: null }
    : keepStrokes(session, session.strokes.length - 1);
}

function addHint(session: WritingSession): WritingSession {
  const minHelpCount = getHelp(session) === 'none' ? 1 : DEMONSTRATION_HELP_COUNT;
  return { ...session, isAssisted: true, helpCount: Math.max(session.helpCount + 1, minHelpCount) };
}

export function reduceSession(session: WritingSession, action: SessionAction): WritingSession {
  if (action.type === 'restart') {
    return createSession(action.glyph, action.level);
  }
  if (session.attempt) {
    return session;
  }
  switch (action.type) {
    case 'stroke':
      return session.level === 'memory'
        ? addStrokeFromMemory(session, action.stroke)
        : addGuidedStroke(session, action.stroke);
    case 'undo':
      return undoStroke(session);
    case 'clear':
      return keepStrokes(session, 0);
    case 'hint':
      return addHint(session);
    case 'check':
      return checkWriting(session);
  }
}

/** The fault of the guided stroke that was drawn last, whether it failed or passed with a note. */
export function findLatestFault({ miss, marks }: WritingSession): Tip | null {
  const strokeIndex = miss ? marks.length : marks.length - 1;
  const fault = miss ? miss.mark.fault : marks[strokeIndex]?.fault;
  return fault ? { ...fault, strokeIndex } : null;
}
