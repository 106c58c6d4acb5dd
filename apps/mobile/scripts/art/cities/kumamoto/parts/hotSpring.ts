/** Kurokawa's inns, woven lanterns and baths. */
import {
  applyOpacity,
  COLORS,
  drawBalustrade,
  drawCircle,
  drawEllipse,
  drawGable,
  drawGlow,
  drawLattice,
  drawLettering,
  drawNoren,
  drawPaperLantern,
  drawPath,
  drawPlanks,
  drawRect,
  drawRock,
  drawShoji,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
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
import { drawWoodenTub } from '../../odawara/parts/seafood';
import { drawSteam } from './lateAutumn';

const TIMBER = '#43322F';
const CLAY = '#C79A62';
const ROOF = '#454659';

/** A lit ball of woven bamboo, 32 across and centred on its placement. */
export function drawWovenLantern(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGlow(0, 0, 38),
    drawCircle(0, 0, 16, '#FFCF78'),
    drawCircle(0, 0, 9, '#FFF5D2'),
    repeatTimes(3, index =>
      placeAt(
        { x: 0, y: 0, rotation: index * 50 + placement.x },
        drawStroke('M-15 -5Q0 -14 15 -5M-15 4Q0 9 15 4', '#CE8B3A', 1.1),
      ),
    ),
  );
}

/** Woven lanterns that hang at uneven heights from a wire at `y`. */
export function drawWovenLanternRow({ scale, ...span }: Span & { scale: number }): Markup {
  return placeAcross(span, width => [
    drawStroke(`M0 0H${width}`, '#2B2A3590', 1),
    repeatBetween(0, width, 52 * scale, (x, index) => {
      const y = (26 + ((index * 7) % 5) * 11) * scale;
      return [drawStroke(`M${x} 0V${y}`, '#2B2A3590', 0.8), drawWovenLantern({ x, y, scale })];
    }),
  ]);
}

/** An inn seen from its gable end, 240 wide and 280 high. */
export function drawGorgeInn(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-96 0V-210L0 -268L96 -210V0z', CLAY),
    drawStroke('M-96 -208H96M0 -264V-208M-48 -236V-208M48 -236V-208', TIMBER, 6),
    [-196, -96].map(y => [
      drawPlanks({ x: -96, y: y + 50, width: 192, height: 46 }, TIMBER),
      drawShoji({ x: -78, y, width: 156, height: 56 }, TIMBER, COLORS.lamplight),
    ]),
    mirrorHorizontally(drawRect(90, -212, 8, 212, TIMBER)),
    drawTiledRoof({ left: -110, right: 110, y: -104, height: 14, roofColor: ROOF }),
    drawStroke('M-118 -202L0 -272L118 -202', ROOF, 15),
  );
}

/** The inn with its seven lit rooms upstairs, 680 wide and 420 high. Its doorway is 130 left of `x`. */
export function drawSevenRoomInn(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-330, -340, 660, 340, CLAY),
    repeatBetween(-326, 326, 93, (x, index) => [
      drawShoji({ x: x - 36, y: -312, width: 72, height: 88 }, TIMBER, COLORS.lamplight),
      placeAt(
        { x, y: -226, flip: index % 2 === 0 },
        applyOpacity(
          0.45,
          drawCircle(5, -54, 11, TIMBER),
          drawPath('M-20 0Q-20 -42 0 -44Q16 -42 20 0z', TIMBER),
        ),
      ),
      drawRect(x - 50, -340, 8, 340, TIMBER),
    ]),
    drawRect(322, -340, 8, 340, TIMBER),
    drawBalustrade({ left: -334, right: 334, y: -208, color: TIMBER }),
    drawTiledRoof({ left: -352, right: 352, y: -338, height: 66, inset: 44, roofColor: ROOF }),
    drawGable({ x: -130, y: -342, width: 310, shape: 'pointed', roofColor: ROOF, wallColor: CLAY }),
    drawPlanks({ x: -330, y: -52, width: 660, height: 52 }, TIMBER),
    [-312, -34, 240].map(x =>
      drawLattice({ x, y: -146, width: 74, height: 90 }, TIMBER, COLORS.lamplight),
    ),
    drawRect(60, -164, 164, 150, '#F3DCA6'),
    drawRect(56, -22, 172, 22, COLORS.wood),
    drawStroke('M80 -24V-156M204 -24V-156', COLORS.ink, 4),
    drawRect(-196, -164, 132, 164, TIMBER),
    drawRect(-186, -152, 112, 150, '#E9B868'),
    drawTiledRoof({ left: -346, right: 346, y: -180, height: 26, roofColor: ROOF }),
    drawGable({
      x: -130,
      y: -174,
      width: 190,
      shape: 'arched',
      roofColor: ROOF,
      wallColor: TIMBER,
    }),
    [-216, -44].map(x =>
      drawPaperLantern({ x, y: -172, color: COLORS.paper, text: '宿', isLit: true, scale: 0.9 }),
    ),
  );
}

/** A latticed sliding door under a short curtain, 112 wide and 152 high. */
export function drawInnDoor(placement: Placement): Markup {
  return placeAt(
    placement,
    [-56, 0].map(x => [
      drawLattice({ x, y: -152, width: 56, height: 120 }, COLORS.wood, '#FFEDBE'),
      drawPlanks({ x, y: -34, width: 56, height: 34 }, COLORS.wood),
    ]),
    drawNoren({ x: -54, y: -152, width: 108, height: 48 }, { color: '#8C2F39', text: '黒川' }),
  );
}

/** Fumi's plain grey kimono on a pole, with a spot of ink on one cuff: 136 wide and 126 long. */
export function drawHangingKimono(placement: Placement): Markup {
  const grey = '#848A9C';
  return placeAt(
    placement,
    drawStroke('M-68 2H68', COLORS.ink, 5),
    drawPath('M-60 0H60V54q0 10 -10 10H-50q-10 0 -10 -10z', tintColor(grey, 0.14)),
    drawPath('M-26 0H26V60L32 124H-32L-26 60z', grey),
    drawPath('M-7 62L-10 124H-32L-26 62z', SHADOW),
    drawPath('M-10 0H10L0 24z', COLORS.white),
    drawStroke('M-12 1L0 28M12 1L-7 46', shadeColor(grey, 0.4), 5),
    drawRect(-26, 46, 52, 17, COLORS.indigo),
    drawRect(-26, 53, 52, 3, COLORS.paper),
    drawCircle(52, 22, 3.6, COLORS.ink),
    drawCircle(47, 27, 1.4, COLORS.ink),
  );
}

/** A steaming pool ringed with rocks, 270 wide and 170 high with its steam. */
export function drawRockBath(placement: Placement): Markup {
  const drawRim = (direction: number): Markup =>
    repeatBetween(-126, 126, 36, (x, index) =>
      drawRock({
        x,
        y: -30 + direction * Math.sqrt(1 - (x / 116) ** 2) * 32,
        scale: 0.52 + (index % 3) * 0.07,
        color: index % 2 ? '#7C7888' : '#948C94',
      }),
    );
  return placeAt(
    placement,
    drawRim(-1),
    drawEllipse(0, -38, 122, 30, '#7FD0CC'),
    drawEllipse(-8, -42, 84, 15, '#B9EBE0'),
    drawWoodenTub({ x: 40, y: -38, height: 40, scale: 0.34 }),
    drawRim(1),
    [-62, -4, 70].map(x => drawSteam({ x, y: -44, scale: 0.9, flip: x > 0 })),
  );
}

/** A stamped bar of soap, with bubbles: 70 wide and 62 high. */
export function drawSoap(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-33, -32, 66, 32, '#8FCDB4', 12),
    drawRect(-33, -32, 66, 26, '#C8F0DC', 12),
    drawLettering('せっけん', { x: 0, y: -19, size: 13, color: COLORS.pine, weight: 0.05 }),
    [
      [-28, -33, 7],
      [-18, -37, 6],
      [22, -44, 7],
      [-6, -56, 5],
      [12, -58, 3],
    ].map(([x, y, radius]) => [
      drawCircle(x, y, radius, '#E3F3FAD0'),
      drawCircle(x - radius / 3, y - radius / 3, radius / 3, '#FFFFFF'),
    ]),
  );
}
