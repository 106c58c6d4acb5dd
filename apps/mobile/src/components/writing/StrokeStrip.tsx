/** One frame for each stroke. A tap on a frame draws that stroke. */
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getGlyph } from '../../data/glyphs';
import { useTranslation } from '../../i18n/useTranslation';
import { SIZES } from '../../theme/tokens';
import { Touchable } from '../Touchable';
import { ModelGlyph } from './ModelGlyph';
import { Paper } from './Paper';

const FRAME_SIZE = SIZES.target;
const FRAME_PITCH = FRAME_SIZE + 6;
/** Frames that stay in view before the current one. */
const LEADING_FRAME_COUNT = 2;

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

interface StrokeStripProps {
  glyph: string;
  currentIndex: number;
  /** Must be memoised. */
  onSelect(strokeIndex: number): void;
}

interface FrameProps extends Omit<StrokeStripProps, 'currentIndex'> {
  strokeIndex: number;
  isCurrent: boolean;
}

function FrameView({ glyph, strokeIndex, isCurrent, onSelect }: FrameProps): ReactElement {
  const { t } = useTranslation('writing');
  return (
    <Touchable
      aria-label={t('player.showStroke', { number: strokeIndex + 1 })}
      className="items-center"
      style={{ width: FRAME_PITCH }}
      onPress={() => onSelect(strokeIndex)}
    >
      <Paper size={FRAME_SIZE}>
        <ModelGlyph
          glyph={glyph}
          size={FRAME_SIZE}
          strokeCount={strokeIndex + 1}
          highlightedStrokeIndices={[strokeIndex]}
        />
        {isCurrent && <View className="absolute h-full w-full rounded-input border-2 border-ink" />}
      </Paper>
    </Touchable>
  );
}

const Frame = memo(FrameView);

export function StrokeStrip({ glyph, currentIndex, onSelect }: StrokeStripProps): ReactElement {
  const listRef = useRef<FlatList>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    const offset = Math.max(0, currentIndex - LEADING_FRAME_COUNT) * FRAME_PITCH;
    listRef.current?.scrollToOffset({ offset, animated });
  }, [animated, currentIndex]);
  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      data={getGlyph(glyph).strokes}
      extraData={currentIndex}
      getItemLayout={(_, index) => ({ index, length: FRAME_PITCH, offset: index * FRAME_PITCH })}
      renderItem={({ index }) => (
        <Frame
          glyph={glyph}
          strokeIndex={index}
          isCurrent={index === currentIndex}
          onSelect={onSelect}
        />
      )}
    />
  );
}
