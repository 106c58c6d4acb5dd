/** Artwork of the three keepsakes, each on a glowing disc in a box 200 units square. */
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Keepsake } from '../../../game/dialogue/flowTypes';

const SPARKLE_PATH = 'M0-9Q1.5-1.5 9 0 1.5 1.5 0 9-1.5 1.5-9 0-1.5-1.5 0-9Z';
const SPARKLE_TRANSFORMS = [
  'translate(36 52)',
  'translate(52 33) scale(.55)',
  'translate(168 138) scale(.9)',
  'translate(152 164) scale(.5)',
];

function Brush(): ReactElement {
  return (
    <>
      <Path
        d="M52 158c22 9 44 2 62-10 14-9 26-13 38-10-11 1-20 7-32 17-22 17-50 19-68 3Z"
        fill="#2B2F3A"
      />
      <G transform="rotate(40 100 100)">
        <Path d="M100 22c-9-8-6-16 0-16s9 8 0 16" fill="none" stroke="#CC4A2B" strokeWidth={2.5} />
        <Rect x={93} y={22} width={14} height={98} rx={3} fill="#D9A55B" />
        <Path d="M102 22h5v98h-5Z" fill="#BD8642" />
        <Path d="M92 56h16v3H92ZM92 90h16v3H92Z" fill="#9A6731" />
        <Rect x={92} y={19} width={16} height={11} rx={3} fill="#4A3029" />
        <Path d="M95 100c4-2 7 1 6 5s-7 4-8 1Z" fill="#3F7FA6" />
        <Circle cx={103} cy={77} r={2.4} fill="#CC4A2B" />
        <Path d="M90 126c-7 17-1 34 10 50 11-16 17-33 10-50Z" fill="#FFFDF6" />
        <Path d="M104 126c4 17 2 34-4 50 11-16 17-33 10-50Z" fill="#E5D8BC" />
        <Path
          d="m87.5 147 5-5 3 6 5-7 4 7 4-5 4 4c-2 10-6 20-12.5 29-6.5-9-10.5-19-12.5-29Z"
          fill="#2B2F3A"
        />
        <Path d="M92 112h16l4 16H88Z" fill="#4A3029" />
        <Path d="M90.5 118h19l.8 3H89.7Z" fill="#E9B949" />
      </G>
    </>
  );
}

function Letter(): ReactElement {
  return (
    <>
      <G transform="rotate(9 100 100)">
        <Rect x={72} y={36} width={84} height={108} rx={2} fill="#FFFDF6" />
        <Path d="M100 36h28v108h-28Z" fill="#F5EDD9" />
        <Path
          d="M145 48q4 5 0 10t0 11m0 7q-4 6 0 11t0 12m0 7q3 6-1 14M132 48q-4 7 0 13m0 7q4 6 0 12t0 13 0 12m0 8v16M119 50q4 6 0 12t0 13m0 8q-3 8 1 16M106 48q-4 6 0 12t0 12M93 48q4 6 0 12"
          fill="none"
          stroke="#3A3E49"
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </G>
      <G transform="rotate(-11 100 100)">
        <Rect x={44} y={54} width={62} height={110} rx={3} fill="#DDB98A" />
        <Path d="M92 54h11a3 3 0 0 1 3 3v104a3 3 0 0 1-3 3H92Z" fill="#C79F6C" />
        <Path d="M44 104h62v3H44Z" fill="#CC4A2B" />
        <Path d="M44 108h62v3H44Z" fill="#FFFDF6" />
        <Path
          d="M73 107c-24-22-30 2 0 0 24-22 30 2 0 0l-11 20m11-20 11 20"
          fill="none"
          stroke="#CC4A2B"
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={51} y={143} width={13} height={13} rx={2} fill="#CC4A2B" />
        <Circle cx={57.5} cy={149.5} r={3} fill="#F3DDBB" />
      </G>
    </>
  );
}

function SealBook(): ReactElement {
  return (
    <G transform="rotate(-7 100 100)">
      <Path d="m104 46 30 6v104l-30 2Z" fill="#E9DDC2" />
      <Path d="m122 52 42-5v104l-42 5Z" fill="#FFFDF6" />
      <Circle
        cx={143}
        cy={80}
        r={12}
        fill="none"
        stroke="#D9856B"
        strokeWidth={2}
        strokeDasharray="4 3.5"
      />
      <Circle
        cx={143}
        cy={120}
        r={12}
        fill="none"
        stroke="#D9856B"
        strokeWidth={2}
        strokeDasharray="4 3.5"
      />
      <Rect x={40} y={42} width={74} height={118} rx={4} fill="#34517F" />
      <Path d="M44 42h8v118h-8a4 4 0 0 1-4-4V46a4 4 0 0 1 4-4Z" fill="#273E63" />
      <Path
        d="M55 154a9 9 0 0 1 18 0 9 9 0 0 1 19 0 9 9 0 0 1 18 0M64 143a9 9 0 0 1 18 0 9 9 0 0 1 19 0M73 132a9 9 0 0 1 19 0"
        fill="none"
        stroke="#E9B949"
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={59} y={52} width={22} height={58} rx={2} fill="#FFFDF6" />
      <Path
        d="M70 59q4 5 0 10m0 6q-4 7 1 14"
        fill="none"
        stroke="#3A3E49"
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Rect x={65} y={95} width={10} height={10} rx={2} fill="#CC4A2B" />
    </G>
  );
}

const DRAWINGS: Record<Keepsake, () => ReactElement> = {
  brush: Brush,
  letter: Letter,
  'seal-book': SealBook,
};

export function KeepsakeArt({
  keepsake,
  size,
}: {
  keepsake: Keepsake;
  size: number;
}): ReactElement {
  const Drawing = DRAWINGS[keepsake];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-8 -2 216 216">
      <Circle cx={100} cy={100} r={100} fill="#FFF6DA" opacity={0.55} />
      <Circle cx={100} cy={100} r={90} fill="#FBE5A6" />
      <Drawing />
      {SPARKLE_TRANSFORMS.map(transform => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill="#FFFFFF" />
      ))}
    </Svg>
  );
}
