/** Osaka Castle's keep and Sakura gate. */
import {
  applyOpacity,
  COLORS,
  drawBalustrade,
  drawCircle,
  drawCurvedRoof,
  drawEllipse,
  drawGable,
  drawGradient,
  drawLattice,
  drawPath,
  drawPlasterWall,
  drawRect,
  drawStoneWall,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  scatterItems,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

const ROOF_GREEN = '#62B8A0';
const GIANT_STONE = 'M122 -2l-2 -148l30 -20l128 8l24 40l4 120z';

/** A prowling gold tiger, 44 long and facing left. */
function drawGoldenTiger(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-10 -10h20', COLORS.gold, 9),
    drawStroke('M-10 -8l-7 8M-6 -8l1 8M8 -8L5 0M12 -8l5 8M13 -12q10 0 7 -9', COLORS.gold, 3),
    drawCircle(-16, -13, 5.5, COLORS.gold),
    drawStroke('M-6 -14v5M0 -14v6M6 -14v5', COLORS.ink, 1.2),
  );
}

function drawGildedGable(x: number, y: number, width: number): Markup {
  return placeAt(
    { x, y },
    drawGable({ x: 0, y: 0, width, shape: 'pointed', roofColor: ROOF_GREEN }),
    placeAt(
      { x: 0, y: 0, scale: width / 100 },
      mirrorHorizontally(
        drawPath('M0 -36l10 11l-7 -1l-3 7zM40 0H24l4 -7z', COLORS.gold),
        drawStroke('M48 1Q19 -11 0 -39', COLORS.gold, 1.2),
      ),
      [-12, -5, 2, 9].map(windowX => drawRect(windowX - 0.5, -11, 4, 8, '#454A60')),
    ),
    drawPath(`M-4 ${-width * 0.42 - 3}l4 -16l4 16z`, COLORS.gold),
  );
}

/** Five tiers, the top one black and gold: 310 wide and 350 high. */
export function drawOsakaKeep(placement: Placement): Markup {
  const tierWidths = [256, 226, 186, 146, 112];
  return placeAt(
    placement,
    drawRect(-56, -290, 112, 70, '#23222E'),
    mirrorHorizontally(drawGoldenTiger({ x: 30, y: -234 })),
    drawLattice({ x: -48, y: -278, width: 96, height: 18 }, COLORS.ink, COLORS.lamplight),
    drawBalustrade({ left: -64, right: 64, y: -256, height: 10, color: COLORS.gold }),
    drawCurvedRoof({
      x: 0,
      y: -288,
      width: 164,
      topWidth: 84,
      height: 36,
      gableFraction: 0.4,
      roofColor: ROOF_GREEN,
      eaveColor: COLORS.gold,
      ornamentColor: COLORS.gold,
    }),
    drawGildedGable(0, -294, 66),
    [3, 2, 1, 0].map(tier => {
      const width = tierWidths[tier];
      return placeAt(
        { x: 0, y: -tier * 57 },
        drawGradient({ x: -width / 2, y: -42, width, height: 44 }, [
          '#C9CCDC',
          COLORS.white,
          '#FFFDF0',
        ]),
        repeatBetween(8 - width / 2, width / 2 - 8, 20, x =>
          drawRect(x - 4, -23, 8, 13, '#454A60'),
        ),
        drawCurvedRoof({
          x: 0,
          y: -40,
          width: width + 52,
          topWidth: tierWidths[tier + 1],
          height: 18,
          roofColor: ROOF_GREEN,
          eaveColor: COLORS.white,
        }),
        mirrorHorizontally(drawCircle(width / 2 + 25, -50, 3.4, COLORS.gold)),
      );
    }),
    drawGildedGable(0, -157, 128),
    drawGildedGable(0, -46, 190),
    mirrorHorizontally(drawGildedGable(76, -100, 58)),
  );
}

/** The rust stain that gives the Octopus Stone its name. */
function drawOctopusStain(placement: Placement): Markup {
  return placeAt(
    placement,
    applyOpacity(
      0.45,
      drawEllipse(0, -22, 17, 20, COLORS.wood),
      mirrorHorizontally(
        drawStroke('M8 -6q18 14 28 -2M6 -4q6 22 22 20M2 -4q0 20 6 28', COLORS.wood, 5),
      ),
    ),
  );
}

/** A roofed gate between two giant stones, 640 wide and 320 high. Its doors match `getGateRect`. */
export function drawSakuraGate(placement: Placement): Markup {
  return placeAt(
    placement,
    mirrorHorizontally(
      drawPlasterWall({ left: 110, right: 320, y: -186, height: 50, hasLoopholes: true }),
      drawStoneWall({ left: 104, right: 330, y: 0, height: 188, slope: 0, stoneSize: 44 }),
      drawStroke(GIANT_STONE, COLORS.steel, 5),
      drawPath(GIANT_STONE, '#E2DCD0'),
      scatterItems({ x: 134, y: -150, width: 140, height: 140 }, 26, (x, y, random) =>
        drawEllipse(x, y, 2 + random() * 9, 1 + random() * 3, SHADOW),
      ),
      drawStroke('M150 -168l14 40l-8 26M240 0l-8 -38l14 -24', SHADOW, 2.4),
      drawPath('M278 -162l24 40l4 122h-40q22 -80 12 -162z', SHADOW),
    ),
    drawOctopusStain({ x: -200, y: -112 }),
    drawRect(-112, -250, 224, 250, COLORS.interior),
    mirrorHorizontally(
      drawRect(1, -176, 84, 176, '#6A6470'),
      repeatBetween(2, 84, 14, x => [
        drawRect(x - 4, -176, 8, 176, '#4A4856'),
        repeatBetween(-172, -4, 24, y => drawCircle(x, y, 2, COLORS.gold)),
      ]),
      drawCircle(15, -80, 8, COLORS.gold),
      drawRect(86, -250, 28, 250, COLORS.wood),
    ),
    drawRect(-136, -204, 272, 27, COLORS.wood),
    drawRect(-86, -240, 172, 36, COLORS.white),
    drawCurvedRoof({
      x: 0,
      y: -252,
      width: 330,
      topWidth: 270,
      height: 58,
      gableFraction: 0.3,
      eaveColor: COLORS.white,
    }),
  );
}
