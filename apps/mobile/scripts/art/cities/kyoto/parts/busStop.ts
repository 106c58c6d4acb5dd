/** The street outside Tō-ji: the bus stop, its traffic, an easel and the distant Kyoto Tower. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlassWindow,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { drawClockFace } from './clocks';
import { drawTojiPagoda } from './tojiTemple';

const BUS_GREEN = '#2F7D5B';
const BUS_BODY = '#BFDDB4';

function drawWheel(x: number, radius: number): Markup {
  return [
    drawCircle(x, -radius, radius, COLORS.ink),
    drawCircle(x, -radius, radius * 0.54, COLORS.concrete),
    drawCircle(x, -radius, radius * 0.18, COLORS.steel),
  ];
}

/** Pale green, with a dark stripe that dips at the front: 340 long. */
export function drawCityBus(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 340),
    drawRect(-70, -188, 130, 16, COLORS.concrete, 6),
    drawRect(-170, -178, 340, 160, BUS_BODY, 16),
    drawPath('M-170 -82H90q50 0 80 34v18q-34 -38 -80 -38H-170zM-170 -34H170v16H-170z', BUS_GREEN),
    drawRect(-164, -168, 328, 5, BUS_GREEN, 2),
    [-158, -108, 8, 58].map(x =>
      drawGlassWindow({ x, y: -152, width: 44, height: 56 }, COLORS.steel),
    ),
    [-54, -28, 112].map(x => drawGlassWindow({ x, y: -152, width: 25, height: 124 }, COLORS.steel)),
    drawRect(146, -154, 24, 80, COLORS.glass, 4),
    drawPlaque('京都駅', {
      x: 56,
      y: -142,
      size: 16,
      color: COLORS.ink,
      textColor: COLORS.gold,
      frameColor: COLORS.steel,
    }),
    drawRect(161, -62, 9, 13, COLORS.lamplight, 3),
    drawRect(-170, -60, 6, 18, COLORS.red, 2),
    [-108, 66].map(x => drawWheel(x, 26)),
  );
}

/** A kei car, 176 long. */
export function drawSmallCar(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 176),
    drawPath(
      'M-86 -16v-48l8 -38q3 -10 16 -10h80q12 0 18 10l20 34q32 4 32 28v24z',
      COLORS.vermilion,
    ),
    drawPath('M-79 -102q3 -12 17 -12h80q13 0 19 12z', COLORS.white),
    drawPath('M-75 -68l6 -29h42v29zM-20 -68v-29h48l17 29z', '#BFDDE8'),
    drawStroke('M-24 -64v40M46 -62v22', SHADOW, 2),
    drawStroke('M-14 -57h11M-68 -57h11', COLORS.white, 3),
    drawRect(-88, -28, 178, 12, shadeColor(COLORS.vermilion), 5),
    drawEllipse(81, -47, 6, 8, COLORS.lamplight),
    [-52, 54].map(x => drawWheel(x, 19)),
  );
}

/** A bus-stop pole with a clock at eight and a table of departures, 250 high. */
export function drawTimetable(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-3, -200, 6, 196, COLORS.steel),
    drawRect(-24, -14, 48, 14, COLORS.stone, 5),
    drawRect(-42, -184, 84, 126, BUS_GREEN, 5),
    drawRect(-37, -158, 74, 95, COLORS.white),
    drawRect(-37, -158, 20, 95, BUS_BODY),
    drawLettering('時刻表', { x: 0, y: -171, size: 19, color: COLORS.white }),
    ['6', '7', '8', '9'].map((hour, row) =>
      placeAt(
        { x: 0, y: row * 23 - 146 },
        drawLettering(hour, { x: -27, y: 0, size: 17 }),
        [...'1030'].map((digit, index) =>
          drawLettering(digit, { x: [-7, 1, 18, 26][index], y: 0, size: 13 }),
        ),
        drawRect(-37, 11, 74, 1, BUS_GREEN),
      ),
    ),
    drawClockFace({ x: 0, y: -218 }, 8, BUS_GREEN),
  );
}

export function drawEasel(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-24 0L0 -142L24 0M-32 -54h64', COLORS.wood, 4),
    drawRect(-28, -128, 56, 72, COLORS.white),
    drawRect(-24, -124, 48, 64, '#CFE4E4'),
    drawTojiPagoda({ x: 0, y: -62, scale: 0.15 }),
  );
}

/** 300 high. */
export function drawKyotoTower(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-30 0q22 -30 22 -200h16q0 170 22 200z', COLORS.white),
    drawPath('M12 0Q3 -60 3 -200h5q0 170 22 200z', SHADOW),
    drawPath('M-6 -220l5 -80h2l5 80z', COLORS.white),
    drawEllipse(0, -204, 25, 11, '#E98A6E'),
    drawRect(-20, -222, 40, 15, COLORS.white, 5),
    drawRect(-19, -217, 38, 5, COLORS.glass),
    [-227, -250].map((y, index) => drawEllipse(0, y, 16 - index * 8, 4, '#E98A6E')),
  );
}

/** An asphalt lay-by, 120 deep, whose kerb is at `y`. */
export function drawBusBay(span: Span): Markup {
  return placeAcross(span, width => {
    const kerb = `M-90 120Q-20 0 70 0H${width}`;
    return [
      drawPath(`${kerb}V120z`, '#A3A5AA'),
      drawStroke(kerb, COLORS.concrete, 6),
      repeatBetween(0, width, 110, x => drawRect(x - 30, 62, 60, 5, COLORS.plaster)),
    ];
  });
}
