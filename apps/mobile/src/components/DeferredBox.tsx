/** Keeps the space of deferred content, so that nothing moves when the content appears. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Deferred } from './Deferred';

interface DeferredBoxProps {
  height: number;
  /** Defaults to `height`. */
  width?: number;
  children: ReactNode;
}

export function DeferredBox({ height, width = height, children }: DeferredBoxProps): ReactElement {
  return (
    <View style={{ width, height }}>
      <Deferred>{children}</Deferred>
    </View>
  );
}
