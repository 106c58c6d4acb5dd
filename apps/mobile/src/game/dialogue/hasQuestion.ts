/** Apart from flow.ts, because the content compiler needs it before any content is generated. */
import type { DialogueLine } from '../../data/types';

export function hasQuestion({ choices, activity }: DialogueLine): boolean {
  return (
    choices !== null ||
    (activity !== null && activity.kind !== 'lesson' && activity.kind !== 'receive')
  );
}
