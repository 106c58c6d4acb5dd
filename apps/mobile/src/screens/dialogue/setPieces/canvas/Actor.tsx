/** A character or the player on the canvas, positioned by their feet. */
import type { ComponentProps, ReactElement } from 'react';
import { FIGURE_ASPECT_RATIO } from '../../../../components/people';
import { StandingFigure } from '../../../../components/story/StandingFigure';
import type { Point } from '../../../../data/glyphs';
import type { Expression } from '../../../../data/types';
import { useSpeaker } from '../../hooks/useSpeaker';
import type { Outcome } from '../useRound';
import { Sprite } from './Sprite';
import { useCanvasLayout } from './useCanvasLayout';

/** For whoever gives an answer. */
export const SENDER_EXPRESSIONS: Record<Outcome, Expression> = {
  pending: 'neutral',
  correct: 'happy',
  wrong: 'worried',
};

/** For whoever receives the result of an answer. */
export const RECEIVER_EXPRESSIONS: Record<Outcome, Expression> = {
  ...SENDER_EXPRESSIONS,
  wrong: 'surprised',
};

interface ActorProps extends Point, Omit<ComponentProps<typeof StandingFigure>, 'look'> {
  /** A character id, or `PLAYER_ID`. */
  speakerId: string;
}

export function Actor({ speakerId, x, y, height, ...figureProps }: ActorProps): ReactElement {
  const { scale } = useCanvasLayout();
  const { look } = useSpeaker(speakerId);
  return (
    <Sprite x={x} y={y - height / 2} width={height * FIGURE_ASPECT_RATIO} height={height}>
      <StandingFigure look={look} height={height * scale} {...figureProps} />
    </Sprite>
  );
}
