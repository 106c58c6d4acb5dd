/** Vermilion shrine buildings: the tower gate and the tunnels of torii. */
import {
  applyHaze,
  COLORS,
  drawBalustrade,
  drawBrackets,
  drawCurvedRoof,
  drawLattice,
  drawLeafMass,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawTempleHall,
  drawTempleWall,
  drawTorii,
  FOLIAGE_TONES,
  mirrorHorizontally,
  mixColors,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

export const SHRINE_RED = '#EA5A2C';
const GATE_ROOFS = {
  hipped: { width: 372, topWidth: 220, height: 90, gableFraction: 0.4 },
  gabled: { width: 350, topWidth: 322, height: 66, gableFraction: 0.2 },
};

/** Rōmon: a two-storey gate, 380 wide and 400 high. */
export function drawTowerGate({
  roofColor,
  roofShape,
  ...placement
}: Placement & { roofColor: string; roofShape: keyof typeof GATE_ROOFS }): Markup {
  return placeAt(
    placement,
    drawRect(-118, -170, 236, 170, COLORS.white),
    drawRect(-42, -130, 84, 130, '#CFE3B8'),
    drawTempleHall({ x: 0, y: -10, width: 240, scale: 0.26, timberColor: SHRINE_RED, roofColor }),
    drawRect(-42, -12, 84, 12, COLORS.concrete),
    mirrorHorizontally(
      drawRect(44, -130, 74, 130, COLORS.white),
      drawLattice({ x: 58, y: -112, width: 46, height: 62 }, '#4F9079'),
      drawLattice({ x: 52, y: -42, width: 58, height: 42 }, SHRINE_RED, COLORS.plaster),
      [40, 108].map(x => [
        drawRect(x, -170, 14, 170, SHRINE_RED),
        drawRect(x + 10, -170, 4, 170, SHADOW),
        drawRect(x - 1, -9, 16, 9, COLORS.ink),
      ]),
    ),
    drawRect(-128, -136, 256, 11, SHRINE_RED),
    drawBrackets({ x: -130, y: -182, width: 260, height: 32 }, SHRINE_RED),
    drawTempleWall(212, -186, 96, SHRINE_RED),
    drawBrackets({ x: -126, y: -282, width: 252, height: 26 }, SHRINE_RED),
    drawRect(-148, -189, 296, 9, shadeColor(SHRINE_RED)),
    repeatBetween(-146, 146, 14, x => drawRect(x - 2, -187, 4, 4, COLORS.gold)),
    drawBalustrade({ left: -146, right: 146, y: -188, height: 22, color: SHRINE_RED }),
    drawCurvedRoof({
      x: 0,
      y: -292,
      ...GATE_ROOFS[roofShape],
      roofColor,
      eaveColor: SHRINE_RED,
    }),
  );
}

/** The view into the Senbon Torii, 350 wide and 350 high. */
export function drawToriiTunnel(placement: Placement): Markup {
  const gateCount = 13;
  return placeAt(
    placement,
    drawRect(-108, -300, 216, 300, '#6E2A22'),
    drawPath('M-120 0L20 -92h34L120 0z', '#C9B49E'),
    drawPath('M-52 0L30 -92h14L58 0z', '#E4D8C4'),
    drawRect(20, -136, 34, 46, '#F1F5C4'),
    repeatTimes(gateCount, index => {
      const depth = gateCount - 1 - index;
      const scale = 0.85 ** depth;
      const color = mixColors(depth % 2 ? '#CE4524' : SHRINE_RED, '#FFB054', depth * 0.05);
      return drawTorii({
        x: 44 * (1 - scale),
        y: -104 * (1 - scale),
        scale: scale * 1.3,
        color,
        capColor: depth === 0 ? COLORS.ink : '#5A2622',
      });
    }),
    drawLettering('奉', { x: 60, y: -247, size: 17 }),
    drawLettering('納', { x: -60, y: -247, size: 17 }),
    drawPlaque('稲荷', {
      x: 0,
      y: -278,
      size: 17,
      isVertical: true,
      color: COLORS.ink,
      textColor: COLORS.gold,
      frameColor: COLORS.gold,
    }),
  );
}

/** A line of gates that winds 230 up a hillside. */
export function drawToriiTrail(placement: Placement): Markup {
  const gateCount = 17;
  return placeAt(
    placement,
    repeatTimes(gateCount, index => {
      const distance = 1 - index / (gateCount - 1);
      return drawTorii({
        x: Math.sin(distance * 4) * 120 + distance * 30,
        y: -distance * 230,
        scale: 0.44 * 0.2 ** distance,
        color: mixColors(SHRINE_RED, '#F6B070', distance * 0.5),
        capColor: '#7A3428',
      });
    }),
  );
}

/** Mount Inari's wooded slope, 1,300 wide and 460 high. */
export function drawWoodedMountain(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-680 0L-150 -390H150L680 0z', FOLIAGE_TONES.summer.shadow),
    repeatTimes(7, row =>
      applyHaze(
        '#CFE6CC',
        0.36 - row * 0.06,
        repeatBetween(-190 - row * 84, 190 + row * 84, 92, (x, index) =>
          drawLeafMass(
            [{ x, y: row * 58 - 412 + (index % 3) * 9 + Math.abs(x) * 0.06, radius: 62 }],
            (index + row) % 3 ? 'summer' : 'spring',
          ),
        ),
      ),
    ),
  );
}
