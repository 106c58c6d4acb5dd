/** A virtualised grid of characters in titled sections. */
import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { getSum } from '../../lib/math';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import { Deferred } from '../Deferred';
import { Typography } from '../Typography';
import { layOutGridRows, listGlyphs, type GridRow, type GridSection } from './gridRows';
import { useRenderWindow } from './useRenderWindow';

const MIN_CELL_WIDTH = 68;
/** Without the line of text, which grows with the system's text size. */
const FIXED_HEIGHTS = { heading: 24, cell: 58 };
const SCROLL_EVENT_INTERVAL_MS = 32;

/** Components, not render functions: each subscribes to the save, and no row renders twice. */
interface GridParts {
  Cell: ComponentType<{ glyph: string }>;
  /** At the end of a section's heading. */
  SectionDetail?: ComponentType<{ glyphs: string[] }>;
  /** An icon button at the end of each row. */
  RowAction?: ComponentType<{ glyphs: string[] }>;
}

interface GlyphGridProps extends GridParts {
  /** Must keep its identity between renders. */
  sections: readonly GridSection[];
  /** Defaults to as many as fit. */
  columnCount?: number;
}

function GridRowView({
  row,
  Cell,
  SectionDetail,
  RowAction,
}: GridParts & { row: GridRow }): ReactElement {
  const { section, cells } = row;
  // A clipped row keeps its drawing while the grid scrolls and other rows change.
  const frame: ViewStyle = { top: row.offset, height: row.height, overflow: 'hidden' };
  if (!cells) {
    return (
      <View className="absolute w-full flex-row items-end gap-2 px-5 pb-2" style={frame}>
        <Typography role="heading" variant="label" numberOfLines={1} className="flex-1">
          {section.title}
        </Typography>
        {SectionDetail && <SectionDetail glyphs={listGlyphs(section.cells)} />}
      </View>
    );
  }
  return (
    <View
      className={`absolute w-full flex-row gap-1 pb-1 pl-5 ${RowAction ? 'pr-2' : 'pr-5'}`}
      style={frame}
    >
      {cells.map((glyph, column) =>
        glyph === null ? (
          // A gap has a cell's border and padding, so that both get the same width.
          <View key={column} className="flex-1 border border-transparent px-0.5" />
        ) : (
          <Cell key={column} glyph={glyph} />
        ),
      )}
      {RowAction && (
        <View className="w-target justify-center">
          <Deferred phase="mount">
            <RowAction glyphs={listGlyphs(cells)} />
          </Deferred>
        </View>
      )}
    </View>
  );
}

const MemoizedGridRow = memo(GridRowView);

export function GlyphGrid({
  sections,
  columnCount: fixedColumnCount,
  ...parts
}: GlyphGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const contentWidth = useContentWidth();
  const columnCount = fixedColumnCount ?? Math.floor(contentWidth / (MIN_CELL_WIDTH * textScale));
  const headingHeight = Math.ceil(FIXED_HEIGHTS.heading + TEXT_STYLES.label.lineHeight * textScale);
  const cellHeight = Math.ceil(FIXED_HEIGHTS.cell + TEXT_STYLES.note.lineHeight * textScale);
  const rows = useMemo(
    () => layOutGridRows(sections, { columnCount, headingHeight, cellHeight }),
    [sections, columnCount, headingHeight, cellHeight],
  );
  const { slots, handleScroll } = useRenderWindow(rows, cellHeight);
  return (
    <ScrollView
      testID="glyph-grid"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
    >
      <View
        testID="grid-rows"
        className="mb-3"
        style={{ height: getSum(rows.map(row => row.height)) }}
      >
        {slots.map((row, slot) => row && <MemoizedGridRow key={slot} row={row} {...parts} />)}
      </View>
    </ScrollView>
  );
}
