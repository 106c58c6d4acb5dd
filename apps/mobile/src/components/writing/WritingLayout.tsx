/**
 * The layout of every exercise. The paper is as large as the space allows and never moves, and the
 * teacher's note is above it, where the writing hand does not cover it.
 */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Deferred } from '../Deferred';

const NOTE_HEIGHTS = { compact: 76, regular: 112 };
/** On a crowded screen the note scrolls before the paper gets smaller than this share. */
const MIN_PAPER_SHARE = 0.72;

interface WritingLayoutProps {
  note: ReactNode;
  renderPaper(size: number): ReactNode;
  marks?: ReactNode;
  toolbar?: ReactNode;
}

export function WritingLayout({
  note,
  renderPaper,
  marks,
  toolbar,
}: WritingLayoutProps): ReactElement {
  const [area, handleLayout, areaRef] = useLayoutSize();
  const isCompact = useIsCompact();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const noteHeight = NOTE_HEIGHTS[isCompact ? 'compact' : 'regular'] * fontScale;
  const paperSize =
    area && Math.min(area.width, Math.max(area.height - noteHeight, area.height * MIN_PAPER_SHARE));
  return (
    <View
      className={`flex-1 px-5 ${isCompact ? 'pb-2' : 'pb-3'} ${isCompact && marks ? 'gap-0' : 'gap-2'}`}
    >
      <View
        ref={areaRef}
        testID="paper-area"
        className={`flex-1 ${marks || toolbar ? 'justify-end' : 'justify-center'}`}
        onLayout={handleLayout}
      >
        <Deferred phase="update">
          <ScrollView
            tabIndex={0}
            className="max-h-52 flex-1"
            contentContainerClassName="grow justify-center py-1"
          >
            <View aria-live="polite" testID="teacher-note">
              {note}
            </View>
          </ScrollView>
        </Deferred>
        <View className="items-center">
          {paperSize !== null && renderPaper(Math.floor(paperSize))}
        </View>
      </View>
      {marks}
      {toolbar ? (
        <View className="min-h-control flex-row items-center gap-2">
          <Deferred>{toolbar}</Deferred>
        </View>
      ) : null}
    </View>
  );
}
