/** The print of a Respect seal: a character cut out of a worn vermilion square. Decorative. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { JAPANESE_LINE_HEIGHT_RATIO } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { JapaneseLabel } from '../JapaneseLabel';

const GLYPH_SIZE_RATIO = 0.62;
const STONE_PATH =
  'M14 4.5Q32 3 49 4L57 3.6 59 5.4 62 3.8Q76 3.4 87 4.6 95.4 5.6 95.8 14 96.8 36 96 60L94.4 63 96.2 66Q96.4 78 95.2 87 94 95 86 95.6 60 96.8 36 95.8L33 94.2 30.6 96 15 95.4 9 93.4 5 86Q3.2 62 4 40L5.6 37.4 3.8 35Q3.6 22 4.8 13 6 5.4 14 4.5Z';
const BORDER_PATH =
  'M44 11.4 83 11.6Q88.4 11.8 88.5 17L88.7 72M88.6 76 88.3 83Q88 88.3 83 88.4L17 88.5Q11.8 88.2 11.6 83L11.5 17Q11.8 11.8 17 11.7L40.5 11.4';
/** Spots where the paste did not take: x, y and radius. */
const SPECKS = [
  [20, 21, 0.9],
  [24, 18, 0.5],
  [79, 24, 0.7],
  [82, 61, 0.5],
  [74, 81, 1],
  [78, 78, 0.5],
  [18, 70, 0.7],
  [47, 84, 0.5],
  [8, 54, 0.7],
  [68, 8, 0.6],
  [92, 38, 0.7],
  [55, 92, 0.7],
];
const SPECKS_PATH = SPECKS.map(([x, y, radius]) => {
  const halfCircle = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}).join('');

const styles = StyleSheet.create({
  print: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-4deg' }] },
});

export function Seal({ glyph, size }: { glyph: string; size: number }): ReactElement {
  const { vermilion, paper } = usePalette();
  const fontSize = size * GLYPH_SIZE_RATIO;
  return (
    <View aria-hidden testID="seal" style={[styles.print, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={STONE_PATH} fill={vermilion} />
        <Path d={BORDER_PATH} fill="none" stroke={paper} strokeWidth={2} strokeLinecap="round" />
        <Path d={SPECKS_PATH} fill={paper} opacity={0.6} />
      </Svg>
      <JapaneseLabel
        color="paper"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * JAPANESE_LINE_HEIGHT_RATIO }}
      >
        {glyph}
      </JapaneseLabel>
    </View>
  );
}
