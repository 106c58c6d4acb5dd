/** Wraps a window, the app's or a sheet's, and absorbs its touches while the guard is active. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsGuardActive } from '../store/doubleTapGuard';

export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const isActive = useIsGuardActive();
  // The capture handler takes a touch that was queued before the overlay reached the screen.
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={useIsGuardActive.getState}>
      {children}
      {isActive && (
        <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
      )}
    </View>
  );
}
