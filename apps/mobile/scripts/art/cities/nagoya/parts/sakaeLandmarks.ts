/** Sakae's television tower, its park, the oval glass roof beside it and the Ferris wheel. */
import {
  clipToShape,
  COLORS,
  drawArch,
  drawCircle,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawParasol,
  drawPath,
  drawRailing,
  drawRect,
  drawStroke,
  drawWater,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawSoftServe } from '../../odawara/parts/castleProps';

const SILVER = '#EEF2F6';
const DARK_SILVER = '#8496AE';
/** The tower's lattice levels as y and half width, from the bottom up. */
const TOWER_LEVELS = [
  [-84, 44],
  [-122, 34],
  [-156, 27],
  [-186, 22],
  [-212, 18],
  [-236, 16],
  [-280, 11],
  [-300, 9],
  [-318, 7],
  [-334, 5],
  [-350, 4],
];

function drawTowerDeck(y: number, halfWidth: number): Markup {
  return [
    drawRect(-halfWidth, y, halfWidth * 2, 18, SILVER, 2),
    repeatBetween(3 - halfWidth, halfWidth - 3, 9, x => drawRect(x - 3.5, y + 4, 7, 9, '#3E6490')),
    drawRect(-halfWidth, y + 15, halfWidth * 2, 3, DARK_SILVER),
  ];
}

/** 170 wide and 400 high. */
export function drawTelevisionTower(placement: Placement): Markup {
  const drawLatticeHalf = (color: string): Markup => [
    TOWER_LEVELS.slice(1).map(([y, halfWidth], index) => {
      const [lowerY, lowerHalfWidth] = TOWER_LEVELS[index];
      return [
        drawStroke(`M${lowerHalfWidth} ${lowerY}L${-halfWidth} ${y}H0`, color, 1.8),
        drawStroke(`M${lowerHalfWidth} ${lowerY}L${halfWidth} ${y}`, color, 4),
      ];
    }),
    drawStroke('M84 0Q58 -44 44 -84M66 0Q48 -56 0 -58', color, 6),
    drawStroke('M72 -20L56 -22L60 -44L40 -42L50 -66L20 -55L22 -76L0 -58', color, 2),
  ];
  return placeAt(
    placement,
    drawRect(-5, -240, 10, 170, DARK_SILVER),
    placeAt({ x: 2.5, y: 1 }, mirrorHorizontally(drawLatticeHalf('#5C7090'))),
    mirrorHorizontally(drawLatticeHalf(SILVER)),
    [
      [-90, 58],
      [-108, 54],
      [-250, 29],
      [-266, 25],
    ].map(([y, halfWidth]) => drawTowerDeck(y, halfWidth)),
    drawRailing({ left: -22, right: 22, y: -266, height: 12, color: SILVER }),
    repeatTimes(5, index =>
      drawRect(-2, -360 - index * 10, 4, 10, index % 2 ? SILVER : COLORS.vermilion),
    ),
  );
}

/** The lawn and long pool that run to the tower's feet, 80 above the placement. */
export function drawParkPool(placement: Placement): Markup {
  const pool = drawPath('M-150 -4L-56 -76H56L150 -4z', COLORS.water);
  return placeAt(
    placement,
    drawPath('M-190 0L-76 -82H76L190 0z', COLORS.plaster),
    clipToShape(
      pool,
      drawWater(
        { x: -150, y: -76, width: 300, height: 72 },
        { color: '#3E9AD8', reflection: drawTelevisionTower({ x: 0, y: -76 }) },
      ),
    ),
  );
}

/** An oval glass roof that carries a sheet of water, 480 wide and 290 high. */
export function drawWaterRoof(placement: Placement): Markup {
  const underside = drawEllipse(0, -226, 232, 48, '#8FD3E8');
  return placeAt(
    placement,
    drawRect(-170, -70, 340, 70, '#B9DCE6'),
    repeatBetween(-170, 170, 28, x => drawRect(x, -70, 2, 70, SILVER)),
    drawRect(-180, -78, 360, 10, SILVER, 4),
    drawEllipse(0, -238, 240, 50, DARK_SILVER),
    drawEllipse(0, -231, 242, 52, SILVER),
    underside,
    clipToShape(
      underside,
      drawEllipse(0, -228, 168, 30, '#4CAEE0'),
      repeatBetween(-280, 280, 36, x =>
        drawStroke(`M${x - 40} -276l80 100M${x + 40} -276l-80 100`, '#FFFFFFB0', 1.8),
      ),
    ),
    [-130, 0, 130].map(x =>
      [DARK_SILVER, SILVER].map((color, index) =>
        drawStroke(
          `M${x - index * 2} 0V-110m-50 -100l50 100l50 -100m-50 100v-92`,
          color,
          9 - index * 3,
        ),
      ),
    ),
  );
}

/** A wheel fixed to the front of a building, centred on its placement and 290 across. */
export function drawFerrisWheel(placement: Placement): Markup {
  const cabinColors = [COLORS.vermilion, COLORS.gold, COLORS.teal, COLORS.pink];
  return placeAt(
    placement,
    [126, 96].map(radius =>
      drawStroke(`M${-radius} 0a${radius} ${radius} 0 1 0 0 -0.1`, COLORS.gold, 5),
    ),
    repeatTimes(16, index => {
      const angle = (index * Math.PI) / 8;
      const [x, y] = [Math.cos(angle) * 126, Math.sin(angle) * 126];
      return [
        drawStroke(`M0 0L${x} ${y}`, COLORS.white, 2.2),
        drawCircle(x, y + 4, 15, cabinColors[index % cabinColors.length]),
        drawArch(x - 10, y - 7, 20, 12, '#DDF1F8'),
      ];
    }),
    drawCircle(0, 0, 18, COLORS.white),
    drawCircle(0, 0, 10, COLORS.vermilion),
  );
}

export function drawIceCreamCart(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 130),
    drawParasol({ x: 0, y: -20, scale: 0.82, color: '#F08CA4' }),
    drawRect(-56, -80, 112, 60, '#9ADACB', 6),
    drawRect(-60, -86, 120, 10, COLORS.white, 4),
    drawLettering('アイス', { x: 0, y: -54, size: 25, color: COLORS.indigo, weight: 0.05 }),
    mirrorHorizontally(
      drawCircle(36, -15, 15, COLORS.steel),
      drawCircle(36, -15, 9, COLORS.white),
      drawSoftServe({ x: 32, y: -86, scale: 0.4, color: COLORS.pink }),
    ),
  );
}
