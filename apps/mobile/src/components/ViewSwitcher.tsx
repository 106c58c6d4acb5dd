/**
 * Fills its parent with one child. When the child's key changes, the previous child is hidden at
 * once and unmounted in the background, because unmounting a long list delays the next frame.
 */
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

export function ViewSwitcher({ children: current }: { children: ReactElement }): ReactElement {
  const previous = useDeferredValue(current);
  const views = previous.key === current.key ? [current] : [previous, current];
  return (
    <>
      {views.map(view => (
        <View key={String(view.key)} className={view === current ? 'flex-1' : 'hidden'}>
          {view}
        </View>
      ))}
    </>
  );
}
