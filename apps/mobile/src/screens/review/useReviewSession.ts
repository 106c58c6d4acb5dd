/** Holds the state of one session. */
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { startSession, type ReviewSession, type SessionRequest } from '../../store/reviewSession';
import type { SaveStore } from '../../store/save/SaveStore';

export interface SessionControl {
  session: ReviewSession;
  /** Runs a step of store/reviewSession.ts on the current state. */
  applyStep<Args extends unknown[]>(
    step: (save: SaveStore, session: ReviewSession, ...args: Args) => ReviewSession,
    ...args: Args
  ): void;
}

export function useReviewSession(request: SessionRequest): SessionControl {
  const save = useSave();
  const { random } = useServices();
  // Steps write to the save, so each must run once and see the one before, even between renders.
  const [store] = useState(() => createStore(() => startSession(save, request, random)));
  return {
    session: useStore(store),
    applyStep: (step, ...args) => store.setState(step(save, store.getState(), ...args)),
  };
}
