/** Nagamachi's bathhouse and sweet-potato cart. */
import {
  applyOpacity,
  COLORS,
  drawCircle,
  drawCounter,
  drawCrest,
  drawGable,
  drawGroundShadow,
  drawLattice,
  drawNoren,
  drawPaperLantern,
  drawPlanks,
  drawRect,
  drawShoji,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatTimes,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawBrickWall } from '../../nagoya/parts/coffeeHouse';
import { SNOW_COLOR, SNOWY_ROOF } from './winter';

function drawSteamPlume(placement: Placement): Markup {
  return placeAt(
    placement,
    applyOpacity(
      0.75,
      repeatTimes(6, index =>
        drawCircle(index * index * 3.4, -index * 11, 9 + index * 3.4, '#FFFFFF'),
      ),
    ),
  );
}

/** 390 wide and 440 high to the top of its chimney. The upper wall is free for the sign. */
export function drawBathhouse(placement: Placement): Markup {
  return placeAt(
    placement,
    drawSteamPlume({ x: 140, y: -444 }),
    drawBrickWall({ x: 124, y: -436, width: 32, height: 150 }, '#9C5A4A'),
    drawRect(120, -440, 40, 9, COLORS.steel),
    drawRect(-170, -330, 340, 330, COLORS.plaster),
    drawTiledRoof({ ...SNOWY_ROOF, left: -196, right: 196, y: -330, height: 52 }),
    drawRect(-92, -166, 184, 166, COLORS.darkWood),
    drawShoji({ x: -82, y: -150, width: 164, height: 146 }, COLORS.wood, COLORS.lamplight),
    mirrorHorizontally(
      drawLattice({ x: 74, y: -300, width: 78, height: 54 }, COLORS.wood, COLORS.lamplight),
      drawPlanks({ x: 92, y: -180, width: 78, height: 110 }, COLORS.wood),
      drawShoji({ x: 92, y: -72, width: 78, height: 72 }, COLORS.white, '#6CB0C0'),
      drawRect(164, -322, 8, 322, COLORS.darkWood),
      drawPaperLantern({ x: 126, y: -166, color: COLORS.paper, isLit: true }),
    ),
    drawGable({
      ...SNOWY_ROOF,
      x: 0,
      y: -170,
      width: 250,
      shape: 'arched',
      wallColor: COLORS.wood,
    }),
    drawStroke('M-125 -179C-56 -179 -62 -234 0 -234S56 -179 125 -179', SNOW_COLOR, 12),
    drawNoren({ x: -84, y: -160, width: 82, height: 62 }, { color: COLORS.indigo, text: '男湯' }),
    drawNoren({ x: 2, y: -160, width: 82, height: 62 }, { color: COLORS.red, text: '女湯' }),
  );
}

/** 170 wide and 220 high. */
export function drawSweetPotatoCart(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 170),
    drawSteamPlume({ x: 48, y: -252, scale: 0.7 }),
    drawStroke('M48 -244V-90', COLORS.steel, 10),
    drawStroke('M-64 -2V-180M64 -30V-180M-64 -50h-30', COLORS.darkWood, 6),
    drawCounter({ left: -68, right: 68, y: -30, goods: ['roasted-sweet-potato'] }),
    drawNoren({ x: -66, y: -176, width: 132, height: 44 }, { color: COLORS.red, text: 'やきいも' }),
    drawTiledRoof({ ...SNOWY_ROOF, left: -84, right: 84, y: -182, height: 18 }),
    drawCircle(18, -30, 30, COLORS.ink),
    drawCircle(18, -30, 24, COLORS.paleWood),
    drawCrest(18, -30, 21, COLORS.darkWood),
  );
}
