/** A FlatList that renders its first rows at once, and the rest of the screen in the background. */
import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useIncrementalCount } from '../hooks/useIncrementalCount';

/** In viewport heights. */
const WINDOW_SIZE = 5;
const ROWS_PER_BATCH = 3;

interface IncrementalListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  data: readonly Item[];
  /** Rows in the first frame. */
  initialCount: number;
  /** About as many rows as fill the screen. */
  visibleCount: number;
}

export function IncrementalList<Item>({
  data,
  initialCount,
  visibleCount,
  ...listProps
}: IncrementalListProps<Item>): ReactElement {
  const rowCount = useIncrementalCount(visibleCount, initialCount, ROWS_PER_BATCH);
  return (
    <FlatList
      data={rowCount < visibleCount ? data.slice(0, rowCount) : data}
      initialNumToRender={visibleCount}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      {...listProps}
    />
  );
}
