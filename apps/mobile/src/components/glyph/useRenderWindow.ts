/**
 * Selects the rows of a grid that are near the viewport. New rows render in transitions, which
 * yield to frames and touches; a FlatList renders each batch in one blocking step.
 */
import { startTransition, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useIncrementalCount } from '../../hooks/useIncrementalCount';
import type { GridRow } from './gridRows';

/** A heading and the first row of cells. */
const INITIAL_ROW_COUNT = 2;
const ROWS_PER_BATCH = 3;
/** Rows kept on each side of the viewport. */
const OVERSCAN_ROW_COUNT = 4;

interface RenderWindow {
  /** By slot. A row that leaves the window hands its slot, and so its views, to the one that enters. */
  slots: (GridRow | undefined)[];
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

export function useRenderWindow(rows: readonly GridRow[], cellHeight: number): RenderWindow {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const visibleRowCount = Math.ceil(useWindowDimensions().height / cellHeight);
  const rowCount = useIncrementalCount(
    visibleRowCount + OVERSCAN_ROW_COUNT,
    INITIAL_ROW_COUNT,
    ROWS_PER_BATCH,
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = nativeEvent.contentOffset;
    const rowsAbove = rows.filter(row => row.offset + row.height <= y);
    startTransition(() => setFirstVisibleIndex(rowsAbove.length));
  }

  const startIndex = Math.max(0, firstVisibleIndex - OVERSCAN_ROW_COUNT);
  const slots: RenderWindow['slots'] = Array.from({
    length: visibleRowCount + 2 * OVERSCAN_ROW_COUNT,
  });
  rows.slice(startIndex, firstVisibleIndex + rowCount).forEach((row, index) => {
    slots[(startIndex + index) % slots.length] = row;
  });
  return { slots, handleScroll };
}
