/** A layer of SVG artwork that covers the whole canvas, and the shapes that fill its width. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useCanvasLayout } from './useCanvasLayout';

/** The extent of the artwork in canvas units, which covers a tablet in landscape. */
const ARTWORK_LEFT = -320;
const ARTWORK_WIDTH = 960;
const ARTWORK_TOP = -160;
const ARTWORK_BOTTOM = 280;

export function Artwork({ children }: { children: ReactNode }): ReactElement {
  const { scale, width, height, marginLeft, marginTop } = useCanvasLayout();
  const viewBox = [-marginLeft, -marginTop, width, height].map(length => length / scale).join(' ');
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute"
      style={{ left: -marginLeft, top: -marginTop }}
    >
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

interface BandProps {
  top?: number;
  bottom?: number;
  fill: string;
}

/** A horizontal band. An omitted edge is the edge of the artwork. */
export function Band({
  top = ARTWORK_TOP,
  bottom = ARTWORK_BOTTOM,
  fill,
}: BandProps): ReactElement {
  return <Rect x={ARTWORK_LEFT} y={top} width={ARTWORK_WIDTH} height={bottom - top} fill={fill} />;
}

interface RepeatedPathProps {
  /** The start point of one of the copies. */
  x?: number;
  y: number;
  interval: number;
  /** Relative path commands. */
  d: string;
  fill: string;
}

/** Copies of a shape across the artwork, merged into one path. */
export function RepeatedPath({ x = 0, y, interval, d, fill }: RepeatedPathProps): ReactElement {
  const firstX = x - Math.ceil((x - ARTWORK_LEFT) / interval) * interval;
  const copies = Array.from(
    { length: Math.ceil(ARTWORK_WIDTH / interval) + 1 },
    (_, index) => `M${firstX + index * interval} ${y}${d}`,
  );
  return <Path d={copies.join('')} fill={fill} />;
}
