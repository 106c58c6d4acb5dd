/** The three marks that a stroke can get. */
import type { StrokeMark } from '../../game/strokes';

/** 'noted' passes, with a note on its form. */
export type MarkStatus = 'passed' | 'noted' | 'failed';

export function getMarkStatus({ pass, clean }: StrokeMark): MarkStatus {
  if (clean) {
    return 'passed';
  }
  return pass ? 'noted' : 'failed';
}
