/** The surface of a set piece. It runs under the status bar and the sheet's rounded corners. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../../../../components/Deferred';
import { RADII } from '../../../../theme/tokens';
import { PLAY_AREA, useCanvasLayout } from './useCanvasLayout';

export function Canvas({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { scale, height, marginLeft, marginTop } = useCanvasLayout();
  const playAreaSize = { width: PLAY_AREA.width * scale, height: PLAY_AREA.height * scale };
  return (
    <View
      testID="set-piece"
      className="overflow-hidden"
      style={{ height, marginTop: -insets.top, marginBottom: -RADII.sheet }}
    >
      <View style={[playAreaSize, { marginLeft, marginTop }]}>
        <Deferred phase="mount">{children}</Deferred>
      </View>
    </View>
  );
}
