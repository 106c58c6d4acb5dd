/** Whether touches are being ignored, because the controls under the finger have just changed. */
import { create } from 'zustand';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

export const useIsGuardActive = create(() => false);

let timeout: ReturnType<typeof setTimeout> | undefined;

export function activateGuard(): void {
  useIsGuardActive.setState(true);
  clearTimeout(timeout);
  timeout = setTimeout(() => useIsGuardActive.setState(false), GUARD_DURATION_MS);
}
