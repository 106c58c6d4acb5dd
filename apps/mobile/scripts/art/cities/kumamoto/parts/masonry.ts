/** The stone yard's numbered stones, scaffolding, crane and tools. */
import {
  COLORS,
  createRandomFrom,
  drawCircle,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawRock,
  drawStroke,
  HIGHLIGHT,
  mirrorHorizontally,
  mixColors,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { drawTripod } from '../../nagoya/parts/osuGoods';

const GRANITE = '#A5A4A2';
const CRANE_COLOR = '#E8672F';

/** 84 wide and 50 high, with `label` on a white patch. */
export function drawNumberedStone({
  label,
  labelScale = 0.85,
  color = GRANITE,
  ...placement
}: Placement & { label: string; labelScale?: number; color?: string }): Markup {
  const shoulder = 30 + createRandomFrom(placement.x)() * 12;
  return placeAt(
    placement,
    drawGroundShadow(4, 0, 96),
    drawPath(`M-40 0l-3 ${-shoulder}L-26 -50H28L43 ${shoulder - 76}L40 0z`, color),
    drawPath(`M-43 ${-shoulder}L-26 -50H28L24 -40z`, tintColor(color, 0.35)),
    drawPath(`M28 -50L43 ${shoulder - 76}L40 0H26L24 -40z`, shadeColor(color)),
    placeAt(
      { x: -6, y: -19, scale: labelScale },
      drawRect(-26, -12, 52, 24, COLORS.white, 3),
      [...label].map((digit, index) =>
        drawLettering(digit, { x: (index - 1) * 14, y: -1, size: 21, weight: 0.05 }),
      ),
    ),
  );
}

/** Three rows of fallen stones that grow towards the viewer, from `y` down. */
export function drawStoneRows({ left, right, y }: Required<Span>): Markup {
  return repeatTimes(3, row =>
    repeatBetween(left + row * 12, right, 42 + row * 12, (x, index) =>
      drawNumberedStone({
        x,
        y: y + row * (26 + row * 3),
        scale: 0.36 + row * 0.13 + createRandomFrom(x)() * 0.1,
        labelScale: 0.5,
        label: toFullWidthDigits(401 + row * 100 + index),
        color: mixColors('#8E9096', '#BDB4A4', createRandomFrom(x, row)()),
      }),
    ),
  );
}

function toFullWidthDigits(value: number): string {
  return value.toLocaleString('ja-JP-u-nu-fullwide');
}

export function drawScaffolding({ levelCount, ...span }: Span & { levelCount: number }): Markup {
  const pipe = '#DDE3E6';
  return placeAcross(span, width => [
    repeatTimes(levelCount, level => [
      repeatBetween(0, width, 60, (x, index, size) =>
        drawStroke(
          `M${x - size / 2} ${-level * 56}v-78m${size} 0v78${(index + level) % 2 ? `l${-size} -56` : ''}`,
          pipe,
          3,
        ),
      ),
      drawRect(-8, -level * 56 - 58, width + 16, 7, COLORS.blue),
    ]),
    drawStroke(`M0 ${-levelCount * 56 - 20}h${width}`, pipe, 3),
  ]);
}

/** A crawler crane 440 high, whose stone hangs 250 to the right. */
export function drawCrane(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 210),
    drawStroke('M-70 -100L-56 -180L250 -424V-396M-56 -180L-20 -100', COLORS.steel, 2),
    placeAt(
      { x: 40, y: -60, rotation: 30 },
      drawStroke('M-11 0V-396L0 -422L11 -396V0', CRANE_COLOR, 4.5),
      repeatBetween(-396, 0, 28, y => drawStroke(`M-11 ${y - 14}l22 14l-22 14`, CRANE_COLOR, 2.4)),
      drawCircle(0, -420, 8, COLORS.steel),
    ),
    drawRock({ x: 250, y: -312, color: '#A39C92' }),
    drawStroke('M228 -313V-342L250 -378L272 -342V-313', COLORS.indigo, 3),
    drawRect(242, -394, 16, 22, COLORS.gold, 6),
    drawRect(-50, -44, 100, 12, COLORS.steel),
    drawRect(-96, -36, 192, 36, COLORS.ink, 18),
    repeatBetween(-92, 92, 30, x => drawCircle(x, -18, 10, '#79818C')),
    drawRect(-92, -104, 130, 64, CRANE_COLOR, 8),
    drawRect(-92, -60, 130, 8, COLORS.white),
    repeatBetween(-78, -24, 10, x => drawRect(x, -94, 4, 24, SHADOW)),
    drawPath('M4 -40V-138H54L78 -88V-40z', tintColor(CRANE_COLOR, 0.15)),
    drawPath('M13 -84V-129H49L69 -84z', COLORS.glass),
  );
}

/** A hammer and two chisels that hang from their placement, 76 wide and 80 long. */
export function drawMasonTools(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-18 0v12M14 0v14M32 0v14', COLORS.red, 2),
    drawRect(-22, 10, 8, 54, COLORS.wood, 3),
    drawRect(-39, 56, 42, 23, COLORS.steel, 4),
    drawRect(-36, 58, 36, 5, HIGHLIGHT),
    drawPath(
      'M8 12h12v6h-2V58L14 74L10 58V18H8zM26 12h12v6h-2V50l4 16H24l4 -16V18H26z',
      COLORS.steel,
    ),
    drawRect(24, 62, 16, 4, COLORS.white),
  );
}

/** A board on legs, 104 wide. Its pegs are 122 high. */
export function drawToolRack(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 116),
    drawRect(-48, -128, 96, 98, '#EBD3A4'),
    mirrorHorizontally(drawRect(45, -136, 7, 136, COLORS.wood)),
    drawRect(-56, -130, 112, 8, COLORS.darkWood, 2),
  );
}

/** 50 wide, with Fumi's name cut into it as 二三. */
export function drawCarvedPebble(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(1, -15, 26, 17, '#7E8794'),
    drawEllipse(-1, -18, 23, 15, '#AAB2BC'),
    drawLettering('二三', { x: -1, y: -18, size: 16, color: '#454B5A', weight: 0.05 }),
  );
}

/** A surveyor's instrument on its tripod, 124 high. */
export function drawTheodolite(placement: Placement): Markup {
  return placeAt(
    placement,
    drawTripod({ x: 0, y: 0 }),
    drawRect(-11, -124, 22, 34, COLORS.gold, 4),
    drawRect(-17, -116, 36, 11, COLORS.steel, 3),
  );
}

/** Two cones joined by a striped bar, 50 high. */
export function drawConeBarrier(span: Span): Markup {
  return placeAcross(span, width => [
    [0, width].map(x =>
      placeAt(
        { x, y: 0 },
        drawPath('M-17 0v-5h5L-3 -50h6L12 -5h5V0z', COLORS.vermilion),
        drawPath('M-8.5 -22L-6.5 -32h13L8.5 -22z', COLORS.white),
      ),
    ),
    repeatBetween(0, width, 14, (x, index, size) =>
      drawRect(x - size / 2, -45, size, 5, index % 2 ? COLORS.ink : COLORS.gold),
    ),
  ]);
}
