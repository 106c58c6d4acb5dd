/** A whole person, with the feet at the bottom centre. The parent supplies the accessible label. */
import { memo, type ReactElement } from 'react';
import type { Expression, Look } from '../../data/types/look';
import type { BodyPart } from '../../data/types/setPieces';
import { drawFigure, FIGURE_ASPECT_RATIO, type Facing } from './drawing/figure';
import type { Pose } from './drawing/legs';
import { DrawingView } from './DrawingView';
import { getCachedDrawing } from './drawingCache';

interface PersonFigureProps {
  look: Look;
  /** The height of the box, which fits an adult in a hat. A child is shorter in the same box. */
  height: number;
  expression?: Expression;
  facing?: Facing;
  pose?: Pose;
  /** The leading hand holds this part, or is raised if it is the part. */
  indicatedPart?: BodyPart;
}

function PersonFigureView({
  look,
  height,
  expression,
  facing,
  pose,
  indicatedPart,
}: PersonFigureProps): ReactElement {
  const drawing = getCachedDrawing(['figure', look, expression, facing, pose, indicatedPart], () =>
    drawFigure(look, expression, facing, pose, indicatedPart),
  );
  return <DrawingView drawing={drawing} width={height * FIGURE_ASPECT_RATIO} height={height} />;
}

export const PersonFigure = memo(PersonFigureView);
