/** The broadcasting tower across the Sumida, 400 high. */
import {
  clipToShape,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  repeatBetween,
  type Markup,
  type Placement,
} from '../../../kit';

export function drawSkytree(placement: Placement): Markup {
  const [light, dark] = ['#FAFCFF', '#8FA6CC'];
  const shaft = drawPath('M-27 0Q-12 -150 -7 -312H7Q12 -150 27 0z', light);
  return placeAt(
    placement,
    drawRect(-3, -394, 6, 90, light),
    drawRect(1, -394, 2, 90, dark),
    drawRect(-5, -400, 10, 8, light, 2),
    shaft,
    clipToShape(
      shaft,
      drawRect(3, -312, 30, 312, '#C3D1E8'),
      repeatBetween(-312, 30, 14, y => drawStroke(`M-28 ${y}l56 -42M28 ${y}l-56 -42`, dark, 0.9)),
    ),
    drawPath('M-22 -234h44l-10 25h-24z', light),
    drawPath('M-20 -229h40l-2 5h-36zM-16 -220h32l-2 4h-28z', '#6F93BC'),
    drawRect(-16, -239, 32, 5, dark, 2),
    drawRect(-14, -298, 28, 15, light, 6),
    drawRect(-14, -293, 28, 4, '#6F93BC'),
  );
}
