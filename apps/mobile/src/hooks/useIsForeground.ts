/** Whether the app is in front of the player. */
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isForeground(): boolean {
  // The state is unknown for a moment at launch, which counts as the foreground.
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}
