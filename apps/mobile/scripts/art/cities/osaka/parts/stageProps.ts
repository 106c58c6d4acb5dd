/** The comedy hall, and the instruments and equipment of Osaka's performers. */
import {
  COLORS,
  drawCircle,
  drawCurvedRoof,
  drawEllipse,
  drawGable,
  drawGradient,
  drawPaperLantern,
  drawPath,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawBulbRow } from './nightStreet';

const ACT_NAMES = ['腹話術', '落語', '手品', 'コント'];

/** 520 wide and 460 high. The upper wall is free for the sign, and the stage for a sprite. */
export function drawComedyHall(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPlanks({ x: -236, y: -350, width: 472, height: 352 }, '#8A5440'),
    drawGradient({ x: -226, y: -346, width: 452, height: 124 }, ['#C89868', '#FBE2B0']),
    drawCurvedRoof({
      x: 0,
      y: -350,
      width: 530,
      topWidth: 400,
      height: 76,
      gableFraction: 0.3,
      roofColor: '#454C74',
    }),
    drawGable({
      x: 0,
      y: -350,
      width: 270,
      shape: 'arched',
      wallColor: COLORS.red,
      roofColor: COLORS.gold,
    }),
    ACT_NAMES.map((name, index) =>
      drawPlaque(name, {
        x: [-172, -124, 124, 172][index],
        y: -280,
        size: 22,
        isVertical: true,
        color: COLORS.white,
      }),
    ),
    drawRect(-112, -176, 224, 160, '#8E2434'),
    drawPath('M-16 -176h32L70 -18H-70z', '#FFE2A8'),
    mirrorHorizontally(
      drawPath('M112 -176H40q10 70 56 96l-8 62h24z', COLORS.vermilion),
      drawStroke('M64 -172q6 56 36 90M88 -172q2 50 16 88', SHADOW, 4),
      drawStroke('M94 -80h16', COLORS.gold, 5),
    ),
    drawRect(-124, -20, 248, 22, COLORS.paleWood),
    drawPlaque('大入', {
      x: -174,
      y: -136,
      size: 26,
      color: COLORS.red,
      textColor: COLORS.white,
      frameColor: COLORS.gold,
    }),
    drawPlaque('土曜日', { x: 174, y: -136, size: 22 }),
    repeatBetween(-236, 236, 34, x => drawPaperLantern({ x, y: -222, scale: 0.72, isLit: true })),
    drawBulbRow({ left: -236, right: 236, y: -334 }),
  );
}

/** The centre microphone of a manzai act, 140 high. */
export function drawStandMicrophone(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, -4, 26, 6, COLORS.ink),
    drawStroke('M0 -6v-78M-19 -112v16q0 12 19 12t19 -12v-16', COLORS.ink, 4),
    drawRect(-14, -140, 28, 48, COLORS.steel, 9),
    repeatBetween(-135, -106, 5, y => drawRect(-10, y - 1, 20, 2.4, COLORS.concrete, 1)),
  );
}

/** 76 wide and 76 high with its aerial. */
export function drawOldRadio(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M22 -46l14 -30M-20 -46v-9h32v9', COLORS.concrete, 2.6),
    drawRect(-38, -47, 76, 47, COLORS.brick, 8),
    drawCircle(-16, -23, 17, COLORS.paper),
    drawStroke('M-26 -32h20M-30 -26h28M-30 -20h28M-26 -14h20', COLORS.wood, 2),
    drawRect(6, -39, 26, 14, COLORS.lamplight, 2),
    drawRect(20, -39, 2, 14, COLORS.red),
    [12, 26].map(x => drawCircle(x, -13, 5, COLORS.paper)),
  );
}

/** 56 wide and 130 high. */
export function drawAcousticGuitar(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, -23, 28, 24, '#E8A450'),
    drawEllipse(0, -56, 21, 19, '#E8A450'),
    drawRect(-4.5, -114, 9, 64, COLORS.wood),
    drawRect(-7, -130, 14, 20, COLORS.paleWood, 3),
    drawCircle(0, -46, 9, COLORS.interior),
    drawRect(-11, -22, 22, 5, COLORS.darkWood),
    drawStroke('M-2.4 -20v-100M0 -20v-104M2.4 -20v-100', COLORS.white, 0.6),
  );
}
