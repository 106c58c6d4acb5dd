/** Japan's six coins, in their true colours and relative sizes, and the 1,000-yen note. */
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import {
  NOTE_DENOMINATION,
  type CoinDenomination,
  type Denomination,
} from '../../../../game/setPieces/coins';
import { FONTS } from '../../../../theme/tokens';

const ALUMINIUM = { face: '#E9ECEE', rim: '#BCC3C9', relief: '#59626B' };
const BRASS = { face: '#E6C35C', rim: '#BF9834', relief: '#654A0E' };
const BRONZE = { face: '#CF8F5F', rim: '#A3653B', relief: '#4A2610' };
const CUPRONICKEL = { face: '#D5D9DA', rim: '#9CA4A8', relief: '#434B51' };
const BICOLOR = { face: '#E2E1D6', rim: '#D3B45F', relief: '#574A22' };

/** Lengths are in millimetres. */
const COINS = {
  1: { metal: ALUMINIUM, radius: 10, holeRadius: 0, rimWidth: 1 },
  5: { metal: BRASS, radius: 11, holeRadius: 2.5, rimWidth: 1 },
  10: { metal: BRONZE, radius: 11.75, holeRadius: 0, rimWidth: 1 },
  50: { metal: CUPRONICKEL, radius: 10.5, holeRadius: 2, rimWidth: 1 },
  100: { metal: CUPRONICKEL, radius: 11.3, holeRadius: 0, rimWidth: 1 },
  500: { metal: BICOLOR, radius: 13.25, holeRadius: 0, rimWidth: 3.8 },
};

const WREATH_PATH = 'M0 7.5Q-4 8-6 4.8q4-.3 6 2.7Q4 8 6 4.8q-4-.3-6 2.7Z';
const RICE_EAR_PATH = 'M-7 2Q-7-8 1-7.5 6-7 7.5-1M-4.5 2q0-4 1-6M-9 3h5.5M3.5 3H9';

function getRingPath(outerRadius: number, innerRadius: number): string {
  return [outerRadius, innerRadius]
    .filter(radius => radius > 0)
    .map(radius => `M${-radius} 0a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0Z`)
    .join('');
}

function YenCoin({ denomination }: { denomination: CoinDenomination }): ReactElement {
  const { metal, radius, holeRadius, rimWidth } = COINS[denomination];
  const hasHole = holeRadius > 0;
  const textProps = { fill: metal.relief, textAnchor: 'middle' } as const;
  return (
    <>
      <Path d={getRingPath(radius, holeRadius)} fill={metal.rim} fillRule="evenodd" />
      <Path
        d={getRingPath(radius - rimWidth, holeRadius * 1.25)}
        fill={metal.face}
        fillRule="evenodd"
      />
      {denomination === 5 ? (
        // The 5-yen coin has no Arabic numeral.
        <>
          <Path d={RICE_EAR_PATH} fill="none" stroke={metal.rim} strokeLinecap="round" />
          <SvgText y={8.2} fontFamily={FONTS.japanese} fontSize={5.6} {...textProps}>
            五円
          </SvgText>
        </>
      ) : (
        <>
          <Path d={WREATH_PATH} fill={metal.rim} />
          <SvgText
            y={hasHole ? -3 : 2.6}
            fontFamily={FONTS.bold}
            fontSize={hasHole ? 7.4 : 9}
            {...textProps}
          >
            {String(denomination)}
          </SvgText>
        </>
      )}
    </>
  );
}

/** The back of the 2024 note, with Hokusai's wave. */
function Banknote(): ReactElement {
  return (
    <>
      <Rect x={-25} y={-12.5} width={50} height={25} rx={1} fill="#9DB6CE" />
      <Rect x={-24} y={-11.5} width={48} height={23} fill="#E8EEF0" />
      <Circle cx={16} cy={4} r={5.5} fill="#FAFAF4" />
      <Path d="m-1 8 4.5-5L8 8Z" fill="#7F9FC2" />
      <Path d="M-23 10.5V0q4-10 13-8 4 1 5 5-7-3-7 4 1 8 21 7v2.5Z" fill="#35619A" />
      <Path d="M-21-4q4-7 12-5 5 2 5 7l-2-2-1 2-2-3-2 2-1-3-3 2-1-2Z" fill="#FFFFFF" />
      <SvgText x={22.5} y={-3} fontFamily={FONTS.bold} fontSize={9} fill="#27476F" textAnchor="end">
        1000
      </SvgText>
    </>
  );
}

interface MoneyProps {
  denomination: Denomination;
  /** The height of the box in points. A note's box is twice as wide as it is high. */
  size: number;
}

export const Money = memo(function MoneyView({ denomination, size }: MoneyProps): ReactElement {
  return denomination === NOTE_DENOMINATION ? (
    <Svg aria-hidden width={size * 2} height={size} viewBox="-27 -13.5 54 27">
      <Banknote />
    </Svg>
  ) : (
    <Svg aria-hidden width={size} height={size} viewBox="-13.5 -13.5 27 27">
      <YenCoin denomination={denomination} />
    </Svg>
  );
});
