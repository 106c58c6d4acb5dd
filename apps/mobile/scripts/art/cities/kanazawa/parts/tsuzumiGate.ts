/** The Tsuzumi Gate and the glass dome of Kanazawa Station. */
import {
  clipToShape,
  COLORS,
  drawGlow,
  drawGradient,
  drawGroundShadow,
  drawPath,
  drawPlaque,
  drawRect,
  drawShoji,
  drawStroke,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawSnowCap, SNOW_COLOR } from './winter';

const TIMBER_COLOR = '#A8502E';
const PILLAR_HEIGHT = 286;
const PILLAR_RADIUS = 54;
const BEAM_COUNT = 12;

/** Straight beams between two rings that are `twist` radians apart, which gives a drum's waist. */
function drawTwistedBeams(radius: number, twist: number, color: string): Markup {
  const angles = Array.from(
    { length: BEAM_COUNT },
    (_, index) => (index * 2 * Math.PI) / BEAM_COUNT,
  );
  return angles
    .toSorted((first, second) => Math.sin(first) - Math.sin(second))
    .map(angle => {
      const beam = `M${Math.cos(angle - twist / 2) * radius} -22L${Math.cos(angle + twist / 2) * radius} ${-PILLAR_HEIGHT}`;
      return [
        drawStroke(beam, shadeColor(color, 0.55), 7.5),
        drawStroke(beam, shadeColor(color, (1 - Math.sin(angle)) * 0.3), 5.5),
      ];
    });
}

function drawDrumPillar(x: number): Markup {
  return placeAt(
    { x, y: 0 },
    drawGlow(0, -70, 110),
    drawTwistedBeams(PILLAR_RADIUS * 0.6, -2, shadeColor(TIMBER_COLOR)),
    drawTwistedBeams(PILLAR_RADIUS, 2, '#CC7040'),
    drawRect(-62, -24, 124, 26, '#5E6270', 3),
    drawSnowCap({ left: -60, right: 60, y: -22 }),
    drawRect(-60, -PILLAR_HEIGHT - 10, 120, 14, shadeColor(TIMBER_COLOR), 3),
  );
}

/** 410 wide and 400 high. */
export function drawTsuzumiGate(placement: Placement): Markup {
  const frontEdge = 'M-204 -346C-120 -342 -90 -382 0 -382S120 -342 204 -346';
  const underside = drawPath(
    `${frontEdge}L172 -288C90 -282 70 -310 0 -310S-90 -282 -172 -288z`,
    '#4E2824',
  );
  return placeAt(
    placement,
    drawGroundShadow(0, 4, 400),
    underside,
    clipToShape(
      underside,
      repeatBetween(-220, 220, 22, x => drawStroke(`M${x} -384L${x * 0.8} -282`, TIMBER_COLOR, 5)),
      repeatTimes(4, row =>
        placeAt({ x: 0, y: 18 * (row + 1) }, drawStroke(frontEdge, '#C66C3C', 5)),
      ),
    ),
    [-116, 116].map(drawDrumPillar),
    placeAt({ x: 0, y: -11 }, drawStroke(frontEdge, SNOW_COLOR, 18)),
    drawStroke(frontEdge, '#6E3426', 9),
  );
}

/** A triangulated glass shell over the lit concourse, 860 wide and 462 high. */
export function drawGlassDome(placement: Placement): Markup {
  const outline = 'M-430 0C-430 -300 -250 -462 0 -462S430 -300 430 0';
  return placeAt(
    placement,
    clipToShape(
      drawPath(outline, COLORS.glass),
      drawGradient({ x: -430, y: -462, width: 860, height: 462 }, [
        '#B9CCDC',
        '#86A4BC',
        '#A4B4BC',
        '#F0D8A8',
      ]),
      repeatBetween(-720, 720, 48, x =>
        drawStroke(`M${x} 0l264 -462M${x} 0l-264 -462`, '#EDF3F8B0', 1.8),
      ),
      repeatTimes(11, row => drawRect(-430, -42 * row - 1, 860, 2, '#EDF3F8B0')),
      drawShoji({ x: -430, y: -122, width: 860, height: 22 }, '#6E7C8E', '#F6E2B8'),
      drawRect(-430, -100, 860, 100, '#F9DFA6'),
      repeatBetween(-430, 430, 43, x => drawRect(x - 2, -100, 4, 100, '#6E7C8E')),
    ),
    drawStroke(outline, '#7C8CA2', 7),
    drawStroke('M-232 -400Q-128 -467 0 -467T232 -400', SNOW_COLOR, 12),
    drawPlaque('金沢駅', {
      x: 0,
      y: -176,
      size: 30,
      color: COLORS.indigo,
      textColor: COLORS.white,
      frameColor: COLORS.white,
    }),
  );
}
