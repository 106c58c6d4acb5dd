/** A virtualised grid of characters in titled sections. */
import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import { Typography } from '../Typography';
import { layOutGridRows, listGlyphs, type GridRow, type GridSection } from './gridRows';

const MIN_CELL_WIDTH = 68;
/** Without the line of text, which grows with the system's text size. */
const FIXED_HEIGHTS = { heading: 24, cell: 58 };
/** The least height that a screen's bars and controls take from the grid. */
const MIN_BARS_HEIGHT = 160;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;
/** Small batches keep each render within a frame while the list scrolls. */
const ROWS_PER_BATCH = 2;
const BATCH_PERIOD_MS = 16;

/** Components, not render functions: each subscribes to the save, and no row renders twice. */
interface GridParts {
  Cell: ComponentType<{ glyph: string }>;
  /** At the end of a section's heading. */
  SectionDetail?: ComponentType<{ glyphs: string[] }>;
  /** A button at the end of each row. */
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
  const { section, cells, height } = row;
  if (!cells) {
    return (
      <View className="flex-row items-end gap-2 px-5 pb-2" style={{ height }}>
        <Typography role="heading" variant="label" numberOfLines={1} className="flex-1">
          {section.title}
        </Typography>
        {SectionDetail && <SectionDetail glyphs={listGlyphs(section.cells)} />}
      </View>
    );
  }
  return (
    <View className={`flex-row gap-1 pb-1 pl-5 ${RowAction ? 'pr-2' : 'pr-5'}`} style={{ height }}>
      {cells.map((glyph, column) => (
        <View key={column} className="flex-1">
          {glyph !== null && <Cell glyph={glyph} />}
        </View>
      ))}
      {RowAction && (
        <View className="justify-center">
          <RowAction glyphs={listGlyphs(cells)} />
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
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const contentWidth = useContentWidth();
  const columnCount = fixedColumnCount ?? Math.floor(contentWidth / (MIN_CELL_WIDTH * textScale));
  const headingHeight = Math.ceil(FIXED_HEIGHTS.heading + TEXT_STYLES.label.lineHeight * textScale);
  const cellHeight = Math.ceil(FIXED_HEIGHTS.cell + TEXT_STYLES.note.lineHeight * textScale);
  const rows = useMemo(
    () => layOutGridRows(sections, { columnCount, headingHeight, cellHeight }),
    [sections, columnCount, headingHeight, cellHeight],
  );
  return (
    <FlatList
      testID="glyph-grid"
      data={rows}
      renderItem={({ item }) => <MemoizedGridRow row={item} {...parts} />}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index].height,
        offset: rows[index].offset,
      })}
      initialNumToRender={Math.ceil((windowHeight - MIN_BARS_HEIGHT) / cellHeight)}
      windowSize={RENDER_WINDOW_SIZE}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={BATCH_PERIOD_MS}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="pb-3"
    />
  );
}
