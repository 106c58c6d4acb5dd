/** Endōji's covered arcade: its entrance, its glass roof and its festival streamers. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawCrest,
  drawGable,
  drawGlow,
  drawGradient,
  drawLattice,
  drawLettering,
  drawNoren,
  drawPaperLantern,
  drawPath,
  drawPlaque,
  drawRect,
  drawShrub,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

const IRON_COLOR = '#3F5A56';
const STREAMER_COLORS = [COLORS.vermilion, COLORS.gold, COLORS.blue, COLORS.pink, COLORS.teal];

/** Fukinagashi: a paper ball with streamers, which hangs 120 from its placement. */
function drawStreamer({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawRect(-0.7, 0, 1.4, 20, COLORS.ink),
    repeatBetween(-16, 16, 6.4, (x, index) =>
      drawStroke(`M${x} 44q-2 40 4 ${68 + (index % 2) * 6}`, index % 2 ? COLORS.white : color, 5.4),
    ),
    drawCircle(0, 30, 18, color),
    drawCrest(0, 30, 15, tintColor(color, 0.45)),
  );
}

/** One cross-section of the arcade. Scaled copies about the vanishing point give its depth. */
function drawArcadeSection(depthIndex: number): Markup {
  const color = STREAMER_COLORS[depthIndex % STREAMER_COLORS.length];
  const scale = 0.74 ** depthIndex;
  return placeAt(
    { x: 0, y: -120 * (1 - scale), scale },
    mirrorHorizontally(
      drawPath('M170 0L125 -31V-254L170 -300z', depthIndex % 2 ? '#E8C79C' : '#C98F68'),
      drawPath('M166 -4L129 -30V-142L166 -148zM160 -208l-24 10v-44l24 -22z', '#6A4A44'),
      drawPath('M161 -48L134 -60V-134L161 -138z', COLORS.lamplight),
      drawShrub({ x: 128, y: -18, scale: 0.42, flowerColor: color }),
      drawPath('M168 -172L126 -158L106 -136L142 -142z', color),
      drawStroke('M126 -31V-254Q96 -322 0 -324', IRON_COLOR, 5),
      drawStreamer({ x: 84, y: -304, color, scale: 0.95 }),
    ),
  );
}

/** The entrance, looking down the arcade: 380 wide and 450 high. */
export function drawArcadeEntrance(placement: Placement): Markup {
  const opening = drawPath('M-170 0V-320Q-130 -428 0 -430Q130 -428 170 -320V0z', '#FBEBC4');
  return placeAt(
    placement,
    opening,
    clipToShape(
      opening,
      drawGradient({ x: -170, y: -430, width: 340, height: 310 }, ['#9CCBE0', '#FFF0C4']),
      repeatBetween(-330, 330, 74, x => drawStroke(`M0 -120L${x} -430`, '#FFFFFFB0', 2)),
      drawPath('M-172 0L0 -121L172 0z', '#E2BE9A'),
      drawPath('M-50 0L0 -121L50 0z', '#CE9878'),
      repeatTimes(7, index => drawArcadeSection(6 - index)),
      drawGlow(0, -130, 70, '#FFF8E0'),
    ),
    mirrorHorizontally(
      drawStroke('M174 -6V-320Q134 -432 0 -434', IRON_COLOR, 17),
      drawStroke('M174 -320Q134 -432 0 -434', COLORS.gold, 2.5),
      drawRect(160, -54, 28, 56, COLORS.stone, 2),
      drawCircle(174, -326, 12, COLORS.gold),
    ),
    drawRect(-170, -328, 340, 10, IRON_COLOR),
    [...'円頓寺'].map((character, index) =>
      placeAt(
        { x: (index - 1) * 78, y: index === 1 ? -386 : -374 },
        drawCircle(0, 0, 37, COLORS.gold),
        drawCircle(0, 0, 33, COLORS.red),
        drawLettering(character, { x: 0, y: 0, size: 45, color: COLORS.white, weight: 0.05 }),
      ),
    ),
    drawPlaque('商店街', { x: 0, y: -319, size: 22, frameColor: IRON_COLOR }),
  );
}

/** The glass roof from the side, on columns at `columnXs`. Its eave is 390 above the ground. */
export function drawArcadeRoof(columnXs: readonly number[]): Markup {
  const [left, right] = [Math.min(...columnXs), Math.max(...columnXs)];
  return [
    placeAcross({ left, right }, width => [
      drawGradient({ x: 0, y: -456, width, height: 66 }, ['#FFFFFFD0', '#A9D6DEB0']),
      repeatBetween(0, width, 40, x => drawStroke(`M${x - 8} -392q0 -44 16 -63`, IRON_COLOR, 2.4)),
      [-458, -428].map(y => drawRect(-6, y, width + 12, 3.5, IRON_COLOR)),
      drawRect(-8, -394, width + 16, 10, IRON_COLOR),
    ]),
    columnXs.map((x, index) =>
      placeAt(
        { x },
        drawRect(-6, -458, 12, 464, IRON_COLOR),
        drawRect(-10, -40, 20, 48, IRON_COLOR, 3),
        drawStreamer({ x: 0, y: -392, color: STREAMER_COLORS[index], scale: 1.3 }),
      ),
    ),
  ];
}

/** Yanegami: a shrine on a townhouse's pent roof, as seen in Shikemichi. */
export function drawRoofShrine(placement: Placement): Markup {
  return placeAt(
    placement,
    drawLattice({ x: -34, y: -66, width: 68, height: 66 }, COLORS.paleWood),
    drawNoren({ x: -38, y: -66, width: 76, height: 22 }, { color: COLORS.purple }),
    drawGable({
      x: 0,
      y: -70,
      width: 112,
      shape: 'arched',
      roofColor: COLORS.copper,
      wallColor: COLORS.wood,
    }),
    mirrorHorizontally(drawPaperLantern({ x: 50, y: -66, scale: 0.6, color: COLORS.white })),
  );
}

/** A wooden clog, as `Goods`. */
export function drawClog(): Markup {
  return [
    drawRect(-8, -28, 16, 28, COLORS.wood, 5),
    drawStroke('M-7 -9Q-6 -18 0 -23Q6 -18 7 -9', COLORS.white, 2.6),
  ];
}
