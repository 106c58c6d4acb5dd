/** Tells sync whether it may replace the save or ask a question, from the open screens. */
import type { NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../hooks/useAccount';

/** Screens that hold no unfinished activity. Any other screen, even a covered one, defers sync. */
const IDLE_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof ReactNavigation.RootParamList>([
  'Welcome',
  'Tabs',
  'Account',
  'SignIn',
  'Register',
  'ForgotPassword',
  'ResetPassword',
  'Leaderboard',
  'Progress',
  'Credits',
]);

/** Returns the navigation container's `onStateChange` handler. */
export function useIdleTracking(): (state: NavigationState | undefined) => void {
  const { sync } = useAccount();
  // The container does not report its initial state, to which it also returns after a crash.
  useEffect(() => sync.setPlayerIdle(true), [sync]);
  return state => {
    const routes = state?.routes ?? [];
    sync.setPlayerIdle(routes.every(route => IDLE_ROUTE_NAMES.has(route.name)));
  };
}
