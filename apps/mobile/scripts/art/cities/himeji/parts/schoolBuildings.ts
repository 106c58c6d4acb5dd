/** The school, its gate and the red-brick City Museum of Art. */
import {
  clipToShape,
  COLORS,
  drawArch,
  drawCircle,
  drawGlassWindow,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRailing,
  drawRect,
  drawShelves,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawBrickWall } from '../../nagoya/parts/coffeeHouse';
import { drawSchoolDesk } from './schoolSupplies';

const SCHOOL_WALL = '#F1E9D8';
const WINDOW_FRAME = '#8FA9A2';

function drawSchoolClock(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 33, COLORS.teal),
    drawCircle(0, 0, 28, '#FFFFFF'),
    repeatTimes(12, hour =>
      placeAt({ x: 0, y: 0, rotation: hour * 30 }, drawRect(-1, -26, 2, 5, COLORS.ink)),
    ),
    drawStroke('M-14 6L0 0L19 11', COLORS.ink, 3),
  );
}

function drawOpenClassroom(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-176, -170, 352, 124, WINDOW_FRAME),
    drawRect(-170, -164, 340, 112, '#E5CFA2'),
    drawRect(-108, -158, 216, 72, COLORS.wood),
    drawRect(-104, -154, 208, 63, '#35604E'),
    drawLettering('どう思いますか', { x: 0, y: -130, size: 24, color: COLORS.white }),
    [-90, -30, 30, 90].map(x => drawSchoolDesk({ x, y: -50, scale: 0.46 })),
    mirrorHorizontally(drawPath('M170 -164H122Q128 -112 158 -92L150 -54H170z', '#FFFDF4')),
    drawRect(-182, -52, 364, 8, COLORS.white),
  );
}

/** Three floors and a clock tower, 820 wide and 450 high. Its doorway is 250 left of `x`. */
export function drawSchoolhouse(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-410, -366, 820, 366, SCHOOL_WALL),
    drawRect(-410, -44, 820, 44, '#B7C6B6'),
    [-346, -262].map(y => [
      repeatBetween(-400, 400, 50, x =>
        drawGlassWindow({ x: x - 23, y, width: 46, height: 54 }, WINDOW_FRAME),
      ),
      drawRect(-416, y + 60, 832, 10, '#FFFFFF'),
      drawRect(-410, y + 70, 820, 7, SHADOW),
    ]),
    drawRailing({ left: -404, right: 404, y: -370, height: 26, color: WINDOW_FRAME }),
    drawRect(-418, -374, 836, 10, WINDOW_FRAME),
    drawRect(-180, -366, 14, 366, SHADOW),
    drawRect(-320, -440, 140, 440, '#E6D2AC'),
    drawRect(-328, -450, 156, 12, COLORS.teal),
    drawSchoolClock({ x: -250, y: -390 }),
    [-284, -246].map(x => drawGlassWindow({ x, y: -336, width: 30, height: 116 }, WINDOW_FRAME)),
    drawRect(-300, -156, 100, 156, COLORS.interior),
    drawPlaque('二年一組', { x: -250, y: -180, size: 18, color: COLORS.white }),
    drawOpenClassroom({ x: 30, y: 0 }),
    drawGlassWindow(
      { x: 244, y: -140, width: 140, height: 92 },
      WINDOW_FRAME,
      drawShelves({ x: 244, y: -140, width: 140, height: 92 }, ['books']),
    ),
    drawPlaque('図書室', { x: 314, y: -162, size: 16, color: COLORS.white }),
    drawRect(394, -364, 16, 364, SHADOW),
  );
}

/** A wooden sliding door, 92 wide and 152 high. */
export function drawClassroomDoor(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-46, -152, 92, 152, COLORS.paleWood),
    drawGlassWindow({ x: -32, y: -138, width: 64, height: 50 }, COLORS.wood),
    drawPlaque('教室', { x: 2, y: -62, size: 18, color: COLORS.white }),
    drawRect(-41, -78, 6, 22, COLORS.steel, 3),
    drawRect(-46, -18, 92, 18, COLORS.wood),
  );
}

/** Two posts and a sliding gate, 270 wide and 150 high. */
export function drawSchoolGate(placement: Placement): Markup {
  return placeAt(
    placement,
    repeatBetween(-100, 40, 13, x => drawRect(x - 2, -100, 4, 88, COLORS.teal)),
    drawStroke('M-100 -100H40V-12H-100', COLORS.teal, 6),
    [-70, 22].map(x => drawCircle(x, -5, 6, COLORS.ink)),
    mirrorHorizontally(
      drawRect(92, -144, 44, 144, COLORS.stone),
      drawRect(88, -152, 52, 10, COLORS.concrete, 2),
    ),
    drawPlaque('高等学校', { x: 114, y: -88, size: 17, isVertical: true }),
  );
}

function drawMuseumWindow(x: number, y: number): Markup {
  return placeAt(
    { x, y },
    drawArch(-19, -58, 38, 56, '#E9D9C2'),
    drawArch(-14, -52, 28, 50, '#44586C'),
    drawStroke('M0 -51V-3M-13 -34H13M-13 -18H13', COLORS.white, 1.6),
    drawRect(-22, -3, 44, 5, COLORS.white),
  );
}

/** The former army storehouse, 700 wide and 250 high at its two gables. */
export function drawBrickMuseum(placement: Placement): Markup {
  const gableOutline = 'M-72 -168L0 -226L72 -168';
  return placeAt(
    placement,
    drawBrickWall({ x: -350, y: -160, width: 700, height: 160 }, COLORS.brick),
    drawTiledRoof({ left: -358, right: 358, y: -160, height: 38, inset: 20 }),
    drawRect(-350, -84, 700, 5, '#E9D9C2'),
    mirrorHorizontally(
      [52, 270, 322].map(x => [-90, -16].map(y => drawMuseumWindow(x, y))),
      placeAt(
        { x: 160, y: 0 },
        drawRect(-76, -160, 152, 160, SHADOW),
        clipToShape(
          drawPath(`${gableOutline}V0H-72z`, COLORS.ink),
          drawBrickWall({ x: -70, y: -230, width: 140, height: 230 }, '#C95F45'),
        ),
        drawStroke(gableOutline, '#F1E6D4', 8),
        drawCircle(0, -184, 13, '#F1E6D4'),
        drawCircle(0, -184, 8, '#44586C'),
        [-30, 30].map(x => [-96, -16].map(y => drawMuseumWindow(x, y))),
      ),
    ),
    drawRect(-352, -10, 704, 10, COLORS.stone),
    drawArch(-27, -78, 54, 78, '#E9D9C2'),
    drawArch(-21, -72, 42, 72, '#35504A'),
    drawPlaque('美術館', { x: 0, y: -112, size: 14 }),
  );
}
