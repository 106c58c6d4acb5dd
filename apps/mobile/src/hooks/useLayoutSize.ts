/** Measures a view. The size is null until its first layout. */
import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Attach `viewRef` too where the first frame needs the size. `onLayout` comes a frame later. */
type LayoutSize = [
  size: Size | null,
  handleLayout: (event: LayoutChangeEvent) => void,
  viewRef: RefObject<View | null>,
];

export function useLayoutSize(): LayoutSize {
  const viewRef = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  const storeSize = useCallback((measuredSize: Size): void => {
    // The two ways of measuring differ by fractions of a point.
    const [width, height] = [measuredSize.width, measuredSize.height].map(Math.round);
    // A hidden view is laid out at zero size.
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height ? current : { width, height },
      );
    }
  }, []);

  useLayoutEffect(() => {
    if (viewRef.current) {
      storeSize(viewRef.current.getBoundingClientRect());
    }
  }, [storeSize]);

  const handleLayout = useCallback(
    (event: LayoutChangeEvent) => storeSize(event.nativeEvent.layout),
    [storeSize],
  );
  return [size, handleLayout, viewRef];
}
