/** Ignores touches just after it mounts, when the second tap of a double tap would land on it. */
import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 300;

/** Change its `key` whenever its controls are replaced by others. */
export function DoubleTapGuard(props: Pick<ViewProps, 'className' | 'children'>): ReactElement {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className={props.className}>
      {props.children}
      {isGuarded && (
        <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
      )}
    </View>
  );
}
