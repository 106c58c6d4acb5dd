/** A street that runs away from the viewer. */
import {
  drawPath,
  drawRect,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAt,
  repeatTimes,
  type Markup,
  type Placement,
} from '../../../kit';

/** 400 wide. `drawFacade` draws one shop on the right, from x 150 to 210; it is scaled and mirrored. */
export function drawRecedingStreet(
  placement: Placement,
  roadColor: string,
  drawFacade: (depth: number) => Markup,
): Markup {
  const facadeCount = 4;
  return placeAt(
    placement,
    drawRect(-210, -66, 420, 68, roadColor),
    mirrorHorizontally(
      drawPath('M124 0L64 -66h30L210 0z', HIGHLIGHT),
      repeatTimes(facadeCount, index => {
        const depth = facadeCount - 1 - index;
        const scale = 0.8 ** depth;
        return placeAt({ x: depth * 6, y: -120 * (1 - scale), scale }, drawFacade(depth));
      }),
    ),
  );
}
