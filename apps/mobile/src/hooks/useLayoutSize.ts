/** Measures a view. The size is null until its first layout. */
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers is laid out at zero size.
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height ? current : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
