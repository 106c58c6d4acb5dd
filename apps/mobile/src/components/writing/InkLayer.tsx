/** A drawing in box units that fills its parent. A phone redraws only the layer that changed. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { GLYPH_SIZE } from '../../data/glyphs';

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});

interface InkLayerProps {
  testID?: string;
  children: ReactNode;
}

export function InkLayer({ testID, children }: InkLayerProps): ReactElement {
  return (
    <View aria-hidden testID={testID} style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}
