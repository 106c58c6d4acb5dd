/** Keeps the second tap of a double tap off the controls that replace the tapped one. */
import { useLayoutEffect } from 'react';
import { activateGuard } from '../store/doubleTapGuard';

/**
 * Ignores touches briefly on mount, and whenever `controlsKey` changes. Navigation and sheets are
 * guarded already: call this where one screen swaps its own controls.
 */
export function useDoubleTapGuard(controlsKey?: string | number | boolean | null): void {
  useLayoutEffect(activateGuard, [controlsKey]);
}
