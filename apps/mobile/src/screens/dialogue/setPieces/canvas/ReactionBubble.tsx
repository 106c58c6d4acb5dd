/** A speech bubble with a heart or a question mark. Its tail points down and to the left. */
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Point } from '../../../../data/glyphs';
import type { Outcome } from '../useRound';
import { POP_IN, SvgSprite } from './Sprite';

export function QuestionMark({ color }: { color: string }): ReactElement {
  return (
    <Path
      d="M-4.5-4a4.6 4.6 0 1 1 7 3.8Q0 1.2 0 3M0 8v.1"
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
}

export function ReactionBubble({
  outcome,
  x,
  y,
}: Point & { outcome: Outcome }): ReactElement | null {
  if (outcome === 'pending') {
    return null;
  }
  return (
    <SvgSprite x={x} y={y} size={40} entering={POP_IN}>
      <Circle cy={1.5} r={16} fill="#2A204A" opacity={0.18} />
      <Path d="M-15 5-18 17-6 14.8A16 16 0 1 0-15 5Z" fill="#FFFFFF" />
      {outcome === 'correct' ? (
        <Path d="M0 10C-17-1-6-13 0-4 6-13 17-1 0 10Z" fill="#E2574C" />
      ) : (
        <QuestionMark color="#34517F" />
      )}
    </SvgSprite>
  );
}
