/** The front row, seen from behind. It jumps up laughing, or sinks into a cold silence. */
import type { ReactElement } from 'react';
import { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { FONTS, JAPANESE_FONT_SIZES } from '../../../../theme/tokens';
import { Artwork, Band } from '../canvas/Artwork';
import { POP_IN, SvgSprite } from '../canvas/Sprite';
import type { Outcome } from '../useRound';

const SPECTATORS = [
  { x: 22, y: 220, hair: '#B9B6B4', skin: '#EFC5A0', shirt: '#8E5B86' },
  { x: 68, y: 226, hair: '#6B4532', skin: '#F5D3B5', shirt: '#4F9488' },
  { x: 114, y: 221, hair: '#4A4250', skin: '#D9A377', shirt: '#E5A552' },
  { x: 160, y: 227, hair: '#A2643C', skin: '#F5D3B5', shirt: '#44679E' },
  { x: 206, y: 221, hair: '#9B7FB5', skin: '#EFC5A0', shirt: '#D2553F' },
  { x: 252, y: 226, hair: '#54403A', skin: '#B97F55', shirt: '#6F9A62' },
  { x: 298, y: 220, hair: '#E4E0DA', skin: '#EFC5A0', shirt: '#74808F' },
];
const OFFSETS_Y: Record<Outcome, number> = { pending: 0, correct: -9, wrong: 7 };

/** Manga sound effects: laughter, and the sound of silence. */
const SOUND_EFFECTS: Record<Outcome, { text: string; x: number; y: number }[]> = {
  pending: [],
  correct: [
    { text: 'ハハハ', x: 42, y: 168 },
    { text: 'アハハ', x: 278, y: 164 },
  ],
  wrong: [{ text: 'しーん', x: 42, y: 180 }],
};

export function Audience({ outcome }: { outcome: Outcome }): ReactElement {
  return (
    <>
      {outcome === 'wrong' && (
        <Artwork>
          <Band fill="#22356B66" />
        </Artwork>
      )}
      {SPECTATORS.map(({ x, y, hair, skin, shirt }) => (
        <SvgSprite key={x} x={x} y={y + OFFSETS_Y[outcome]} size={100}>
          {outcome === 'correct' && (
            <Path
              d="M-16 22-21 6l2-18M16 22l5-16-2-18"
              fill="none"
              stroke={skin}
              strokeWidth={6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          <Path d="M-5 6H5v10H-5ZM-15-1h30v7h-30Z" fill={skin} />
          <Path d="M-21 50V26q0-12 21-12t21 12v24Z" fill={shirt} />
          <Circle cy={-2} r={13.5} fill={hair} />
        </SvgSprite>
      ))}
      {SOUND_EFFECTS[outcome].map(({ text, x, y }) => (
        <SvgSprite key={text} x={x} y={y} size={76} entering={POP_IN}>
          <Rect x={-37} y={-15} width={74} height={30} rx={15} fill="#FFFFFF" />
          <Path d="M-6 14H6l-6 9Z" fill="#FFFFFF" />
          <SvgText
            y={7}
            fontFamily={FONTS.japanese}
            fontSize={JAPANESE_FONT_SIZES.small}
            fill="#2B2238"
            textAnchor="middle"
          >
            {text}
          </SvgText>
        </SvgSprite>
      ))}
    </>
  );
}
