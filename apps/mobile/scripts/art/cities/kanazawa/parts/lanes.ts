/** Two lanes in one-point perspective: Nagamachi's earthen walls and Higashi's tea houses. */
import {
  clipToShape,
  COLORS,
  drawEllipse,
  drawGlow,
  drawPaperLantern,
  drawPath,
  drawPlanks,
  drawRect,
  drawShoji,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawEarthenWall, drawGabledHouse, EARTH_COLOR, STRAW_COLOR } from './samuraiQuarter';
import { BENGARA_RED, drawTeaHouse } from './teaDistrict';
import { drawCamellia, drawRopedPine, SNOW_COLOR, SNOWY_ROOF } from './winter';

const HALF_WIDTH = 210;
const EYE_HEIGHT = 130;

/** `depth` 0 is the street front, and each further unit is one lane width away. */
function projectPoint(offset: number, height: number, depth: number): string {
  return `${offset / (1 + depth)} ${(EYE_HEIGHT - height) / (1 + depth) - EYE_HEIGHT}`;
}

interface Panel {
  near: number;
  far: number;
  bottom: number;
  top: number;
  /** How far the lower edge projects into the lane, for a roof. */
  overhang?: number;
}

/** A flat panel along the right side of the lane. */
function drawPanel({ near, far, bottom, top, overhang = 0 }: Panel, color: string): Markup {
  const corners = [
    projectPoint(HALF_WIDTH - overhang, bottom, near),
    projectPoint(HALF_WIDTH, top, near),
    projectPoint(HALF_WIDTH, top, far),
    projectPoint(HALF_WIDTH - overhang, bottom, far),
  ];
  return drawPath(`M${corners.join('L')}z`, color);
}

/** Draws front-facing `children` at `depth` down the lane. */
function placeAtDepth(depth: number, ...children: Markup[]): Markup {
  const scale = 1 / (1 + depth);
  return placeAt({ x: 0, y: EYE_HEIGHT * (scale - 1), scale }, children);
}

function drawLaneFloor(pavingColor: string, snowColor: string): Markup {
  const paving = drawPath(`M-110 2Q0 22 110 2L0 ${-EYE_HEIGHT}z`, pavingColor);
  return [
    drawRect(-HALF_WIDTH, 14 - EYE_HEIGHT, HALF_WIDTH * 2, EYE_HEIGHT - 12, snowColor),
    paving,
    clipToShape(
      paving,
      repeatTimes(14, row =>
        placeAtDepth(row * row * 0.03 + row * 0.1, drawRect(-120, 0, 240, 2, SHADOW)),
      ),
      [-80, -27, 27, 80].map(x => drawStroke(`M${x} 20L0 ${-EYE_HEIGHT}`, SHADOW, 1)),
    ),
    mirrorHorizontally(
      [0, 0.25, 0.6, 1.1, 1.8].map(depth =>
        placeAtDepth(depth, drawEllipse(124, -4, 42, 12, snowColor)),
      ),
    ),
    repeatBetween(-120, 120, 60, (x, index) =>
      drawEllipse(x, 8, 44, 9 + (index % 2) * 6, snowColor),
    ),
  ];
}

/** 420 wide. */
export function drawSamuraiLane(placement: Placement): Markup {
  const length = { near: 0, far: 1.5 };
  return placeAt(
    placement,
    drawLaneFloor('#A4A6B2', '#E9EFF8'),
    placeAtDepth(
      length.far,
      drawRopedPine({ x: 150, y: -100, scale: 2 }),
      drawGabledHouse({ x: -170, y: -110, scale: 0.95 }),
      drawEarthenWall({ left: -HALF_WIDTH, right: HALF_WIDTH, y: 0 }),
      drawPlanks({ x: -110, y: -230, width: 220, height: 230 }, COLORS.darkWood),
      drawShoji({ x: -70, y: -180, width: 140, height: 180 }, COLORS.darkWood, COLORS.lamplight),
      drawTiledRoof({ ...SNOWY_ROOF, left: -150, right: 150, y: -226, height: 64 }),
    ),
    mirrorHorizontally(
      drawPanel({ ...length, bottom: 0, top: 190 }, shadeColor(EARTH_COLOR, 0.12)),
      drawPanel({ ...length, bottom: 0, top: 28 }, '#82848E'),
      drawPanel({ ...length, bottom: 24, top: 128 }, shadeColor(STRAW_COLOR, 0.08)),
      repeatBetween(0, length.far, 0.07, depth =>
        drawPanel({ near: depth, far: depth + 0.014, bottom: 22, top: 128 }, SHADOW),
      ),
      [52, 88, 124].map(bottom =>
        drawPanel({ ...length, bottom, top: bottom + 4 }, COLORS.darkWood),
      ),
      drawPanel({ ...length, bottom: 172, top: 192 }, SNOWY_ROOF.roofColor),
      drawPanel({ ...length, bottom: 186, top: 212 }, SNOW_COLOR),
    ),
    placeAt({ x: 0, y: 0, flip: true }, drawPanel({ ...length, bottom: 0, top: 176 }, SHADOW)),
    drawCamellia({ x: 138, y: -14, scale: 0.8 }),
  );
}

function drawTeaHouseSide(near: number, far: number, color: string): Markup {
  const margin = (far - near) * 0.1;
  const bay = { near: near + margin, far: far - margin };
  return [
    drawPanel({ near, far, bottom: 0, top: 350 }, shadeColor(color, 0.25)),
    drawPanel({ ...bay, bottom: 36, top: 152 }, '#FFC878'),
    drawPanel({ ...bay, bottom: 246, top: 316 }, COLORS.lamplight),
    repeatBetween(bay.near, bay.far, margin * 0.8, depth =>
      drawPanel({ near: depth, far: depth + margin * 0.42, bottom: 30, top: 154 }, color),
    ),
    repeatBetween(bay.near, bay.far, margin * 2, depth =>
      drawPanel({ near: depth, far: depth + margin * 0.3, bottom: 210, top: 320 }, color),
    ),
    [172, 342].map(bottom => [
      drawPanel(
        { near, far, bottom: bottom + 10, top: bottom - 6, overhang: 24 },
        SNOWY_ROOF.roofColor,
      ),
      drawPanel(
        { near, far, bottom: bottom + 10, top: bottom * 1.12 + 16, overhang: 24 },
        SNOW_COLOR,
      ),
    ]),
    placeAtDepth(
      bay.far,
      drawPaperLantern({ x: 186, y: -172, scale: 0.7, color: COLORS.paper, isLit: true }),
    ),
  ];
}

/** 420 wide. */
export function drawTeaHouseLane(placement: Placement): Markup {
  const depths = [6, 3.9, 2.4, 1.3, 0.55, 0];
  return placeAt(
    placement,
    drawLaneFloor('#A89A9C', '#CBD6F0'),
    placeAtDepth(
      depths[0],
      drawTeaHouse({ left: -HALF_WIDTH, right: HALF_WIDTH, y: 0, color: BENGARA_RED }),
    ),
    drawGlow(0, -96, 120),
    mirrorHorizontally(
      depths
        .slice(1)
        .map((near, index) =>
          drawTeaHouseSide(near, depths[index], index % 2 ? '#8A5C42' : BENGARA_RED),
        ),
    ),
  );
}
