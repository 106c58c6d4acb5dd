/** Artwork of the consulting room, the mark on the part that hurts, and the bandages. */
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { BodyPart } from '../../../../data/types';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';

export const ConsultingRoom = memo(function ConsultingRoomView(): ReactElement {
  return (
    <Artwork>
      <Band fill="#BFDDD3" />
      <Band top={132} fill="#93BFB5" />
      <Band top={130} bottom={134} fill="#F4F1E6" />
      <Band top={196} fill="#D8C5A2" />
      <RepeatedPath y={196} interval={48} d="h1.5l-20 84h-1.5Z" fill="#C5AF88" />
      <Band top={-14} bottom={-10} fill="#F4F1E6" />
      {/* Curtain and couch */}
      <Path d="M-60-10H44v150q-13 8-26 0-13 8-26 0-26 8-52 0Z" fill="#F3E3B5" />
      <Path d="M2-10h6v153H2ZM26-10h6v153h-6Z" fill="#E2CD94" />
      <Path d="M14 178h5v30h-5ZM150 178h5v30h-5Z" fill="#7C8A8F" />
      <Rect x={6} y={162} width={158} height={18} rx={6} fill="#4F8FA0" />
      <Rect x={10} y={151} width={36} height={12} rx={6} fill="#FBF7EC" />
      {/* Eye chart of Landolt rings */}
      <Rect x={166} y={22} width={40} height={66} rx={2} fill="#FBFBF6" />
      <Path
        d="M192 35a7 7 0 1 0 0 6M175 54a4.5 4.5 0 1 0 4 0M191 60a4.5 4.5 0 1 0 0-4M177 78a3 3 0 1 0-2.5 0M189 74a3 3 0 1 0 0 2.5M195 72.5a3 3 0 1 0 2.5 0"
        fill="none"
        stroke="#3A3E49"
        strokeWidth={2}
      />
      {/* Medicine cabinet */}
      <Rect x={270} y={70} width={62} height={134} rx={3} fill="#F4F1E6" />
      <Path d="M275 76h52v28h-52ZM275 108h52v28h-52Z" fill="#A9CBD6" />
      <Path d="M292 88h9v16h-9ZM308 120h10v16h-10Z" fill="#A8764C" />
      <Path d="M306 92h11v12h-11ZM293 123h10v13h-10Z" fill="#FFFFFF" />
      <Path d="M299 156h7v8h8v7h-8v8h-7v-8h-8v-7h8Z" fill="#4F9470" />
    </Artwork>
  );
});

const BOLT_DEGREES = [-10, 35, 140, 180];

export function PainMark(): ReactElement {
  return (
    <>
      <Circle r={9} fill="#E5382B" fillOpacity={0.5} stroke="#FFFFFF" strokeWidth={1.5} />
      {BOLT_DEGREES.map(degrees => (
        <Path
          key={degrees}
          d="m11 0 10-7v5l8-2-11 10V1Z"
          transform={`rotate(${degrees})`}
          fill="#FFD43B"
          stroke="#B3261E"
          strokeWidth={0.9}
        />
      ))}
    </>
  );
}

const BANDAGES: Record<BodyPart, { width: number; height: number; degrees: number }> = {
  head: { width: 50, height: 12, degrees: -6 },
  eye: { width: 17, height: 15, degrees: 10 },
  ear: { width: 14, height: 19, degrees: 8 },
  tooth: { width: 20, height: 14, degrees: -25 },
  throat: { width: 25, height: 11, degrees: 0 },
  stomach: { width: 48, height: 19, degrees: -3 },
  hand: { width: 19, height: 15, degrees: 28 },
  leg: { width: 23, height: 22, degrees: -5 },
};

export function Bandage({ part }: { part: BodyPart }): ReactElement {
  const { width, height, degrees } = BANDAGES[part];
  const [left, top] = [-width / 2, -height / 2];
  return (
    <G transform={`rotate(${degrees})`} stroke="#BFC7CC" strokeWidth={0.9}>
      <Rect x={left} y={top} width={width} height={height} rx={3} fill="#FFFFFF" />
      <Path d={`M${left} ${top / 2}l${width} ${height / 4}l${-width} ${height / 4}`} fill="none" />
      <Path d={`M${left} 0l-7-6-1 6ZM${left} 0l-7 3 4 5Z`} fill="#FFFFFF" />
    </G>
  );
}
