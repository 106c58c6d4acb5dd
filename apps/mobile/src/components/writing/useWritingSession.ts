/** Holds a writing session, and reports its attempt once, after the marks are on screen. */
import { startTransition, useEffect, useEffectEvent, useReducer, type Dispatch } from 'react';
import type { WritingAttempt, WritingLevel } from '../../game/writing/progress';
import {
  createSession,
  hasAllStrokes,
  reduceSession,
  type SessionAction,
  type WritingSession,
} from '../../game/writing/session';
import { usePreloadedGlyphs } from '../../hooks/usePreloadedContent';

export interface SessionControl {
  session: WritingSession;
  dispatch: Dispatch<SessionAction>;
}

export function useWritingSession(
  initialGlyph: string,
  initialLevel: WritingLevel,
  onAttempt: (attempt: WritingAttempt) => void,
): SessionControl {
  const [session, dispatch] = useReducer(reduceSession, createSession(initialGlyph, initialLevel));
  usePreloadedGlyphs([initialGlyph]);

  // The last guided stroke gets its mark at once. The whole character is graded after that render.
  const isGradeDue = session.level !== 'memory' && hasAllStrokes(session) && !session.attempt;
  useEffect(() => {
    if (isGradeDue) {
      startTransition(() => dispatch({ type: 'check' }));
    }
  }, [isGradeDue]);

  const reportAttempt = useEffectEvent(onAttempt);
  useEffect(() => {
    if (session.attempt) {
      reportAttempt(session.attempt);
    }
  }, [session.attempt]);
  return { session, dispatch };
}
