/** Absorbs touches briefly after it mounts or regains focus, so a double tap acts only once. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;

export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useFocusEffect(
    useCallback(() => {
      setIsActive(true);
      const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timeout);
    }, []),
  );
  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
