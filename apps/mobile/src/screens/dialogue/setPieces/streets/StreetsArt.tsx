/** Artwork of Kyoto's grid: hills to the north, the river east, fields south and bamboo west. */
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Point } from '../../../../data/glyphs';
import { GRID_BOUNDS } from '../../../../game/setPieces/streets';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';

const START_POINT = { x: 154, y: 195 };
const BLOCK_SIZE = { width: 56, height: 44 };
const COLUMN_COUNT = GRID_BOUNDS.maxX - GRID_BOUNDS.minX;
const ROW_COUNT = GRID_BOUNDS.maxY - GRID_BOUNDS.minY;
const ROOF_COLORS = ['#5E6B7D', '#74808F', '#6C6470'];
const TREE_COLORS = ['#D2553F', null, '#E5A552', null, '#6F9A62'];

export function toCanvasPoint({ x, y }: Point): Point {
  return { x: START_POINT.x + x * BLOCK_SIZE.width, y: START_POINT.y - y * BLOCK_SIZE.height };
}

function Townhouse({ x, roofColor }: { x: number; roofColor: string }): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M-8-2H8v14H-8Z" fill="#A8764C" />
      <Path d="M-6 4h5v8h-5ZM2 4h4v4H2Z" fill="#F6DFA4" />
      <Path d="M-7-11H7L9.5 1h-19Z" fill={roofColor} />
    </G>
  );
}

function Block({ index }: { index: number }): ReactElement {
  const { x, y } = toCanvasPoint({
    x: GRID_BOUNDS.minX + (index % COLUMN_COUNT) + 0.5,
    y: GRID_BOUNDS.minY + Math.floor(index / COLUMN_COUNT) + 0.5,
  });
  const treeColor = TREE_COLORS[index % TREE_COLORS.length];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-20} y={-15} width={40} height={30} rx={3} fill="#B4BC8A" />
      <Townhouse x={-9.5} roofColor={ROOF_COLORS[index % ROOF_COLORS.length]} />
      {treeColor ? (
        <>
          <Path d="M9 2h2.5v10H9Z" fill="#6B4532" />
          <Circle cx={10} cy={-3} r={8.5} fill={treeColor} />
        </>
      ) : (
        <Townhouse x={9.5} roofColor={ROOF_COLORS[(index + 1) % ROOF_COLORS.length]} />
      )}
    </G>
  );
}

export const StreetGrid = memo(function StreetGridView(): ReactElement {
  return (
    <Artwork>
      <Band fill="#F7DDB8" />
      <RepeatedPath x={-50} y={46} interval={150} d="q90-120 190 0Z" fill="#B9B4BE" />
      <RepeatedPath x={-20} y={54} interval={110} d="q64-76 136 0Z" fill="#C9805A" />
      <Path
        d="M213 -2h2v10l9 6h-6v4l9 6h-8v4l11 6h-10v14h-12V34h-10l11-6v-4h-8l9-6v-4h-6l9-6Z"
        fill="#5A3F3E"
      />
      <Band top={46} fill="#93AA74" />
      <RepeatedPath y={52} interval={34} d="a11 12 0 0 1 22 0Z" fill="#6F9160" />
      <RepeatedPath
        x={4}
        y={210}
        interval={46}
        d="h42v18h-42Zm0 21h42v18h-42Zm0 21h42v18h-42Z"
        fill="#D9C06E"
      />
      <Path
        d="M4 64v138M12 58v140M20 66v138M27 60v136"
        stroke="#4F8455"
        strokeWidth={3}
        strokeDasharray="15 1.5"
      />
      <Path d="M296 46h14q14 60 10 120t6 114h-46q4-60 1-120t15-114Z" fill="#6FB0CB" />
      <Path
        d="M298 84v14M308 120v16M293 150v14M306 184v16M296 222v14"
        stroke="#C5E4EE"
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={34} y={56} width={240} height={147} rx={6} fill="#F4EBD6" />
      {Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => (
        <Block key={index} index={index} />
      ))}
    </Artwork>
  );
});
