/** A row of controls over full-screen artwork. Touches between them reach the artwork. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../theme/tokens';

interface OverlayBarProps {
  edge: 'top' | 'bottom';
  /** The safe-area inset of `edge`. */
  inset?: number;
  children: ReactNode;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    padding: 8,
    pointerEvents: 'box-none',
  },
  top: { paddingHorizontal: 12 },
  bottom: { maxWidth: SIZES.content },
});

export function OverlayBar({ edge, inset = 0, children }: OverlayBarProps): ReactElement {
  return (
    <>
      {/* Keeps the status bar legible over a sky of any brightness. */}
      {edge === 'top' && (
        <View className="absolute inset-x-0 top-0 bg-page opacity-50" style={{ height: inset }} />
      )}
      <View style={[styles.bar, styles[edge], { [edge]: inset }]}>{children}</View>
    </>
  );
}
