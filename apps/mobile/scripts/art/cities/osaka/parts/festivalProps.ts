/** The objects of the festival below Osaka Castle. */
import {
  COLORS,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawGlow,
  drawLettering,
  drawPaperLantern,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

/** Hyottoko, the pop-eyed clown. Hangs from its placement: 76 wide and 92 long. */
export function drawFestivalMask(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 42, 38, 42, COLORS.blue),
    drawPath('M0 80l-20 12v-14zM0 80l20 12v-14z', COLORS.blue),
    repeatTimes(12, index =>
      drawCircle(Math.cos(index * 0.524) * 34, 42 + Math.sin(index * 0.524) * 37, 2, COLORS.white),
    ),
    drawEllipse(0, 45, 30, 34, '#F8D2A8'),
    mirrorHorizontally(
      drawCircle(13, 38, 9, COLORS.white),
      drawCircle(11, 38, 4, COLORS.ink),
      drawStroke('M5 25q9 -9 17 2', COLORS.ink, 3),
      drawCircle(20, 54, 6, COLORS.pink),
    ),
    drawEllipse(0, 50, 5, 4, '#E0A478'),
    drawCircle(7, 65, 9, COLORS.red),
    drawCircle(8, 65, 4, COLORS.interior),
  );
}

/** A monument carved with the castle's name, 110 wide and 190 high. */
export function drawCarvedStone(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-44 -12l-4 -130l20 -42l44 -6l28 34l6 144z', '#D6CFCC'),
    drawPath('M16 -190l28 34l6 144H30q6 -100 -14 -178z', SHADOW),
    drawLettering('大阪城', { x: -7, y: -96, size: 46, isVertical: true, weight: 0.04 }),
    drawRect(-56, -16, 112, 16, '#8C86A0', 6),
  );
}

/** A distant burst that droops like a willow, unlike the round one that can be tapped. */
export function drawWillowFirework({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawGlow(0, 10, 70, color),
    mirrorHorizontally(
      repeatTimes(7, index => {
        const angle = (index + 0.5) * 0.42;
        const [x, y] = [Math.sin(angle) * 70, -Math.cos(angle) * 60];
        return [
          drawStroke(`M0 0Q${x * 0.7} ${y - 12} ${x} ${y + 22}`, color, 1.6),
          drawCircle(x + 2, y + 30, 1.8, COLORS.lamplight),
        ];
      }),
    ),
  );
}

/** Yagura: a drum tower in red and white cloth, 150 wide and 220 high. */
export function drawDrumTower(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGlow(0, -140, 120),
    repeatBetween(-70, 70, 20, (x, index) =>
      drawRect(x - 10, -96, 20, 96, index % 2 ? COLORS.paper : COLORS.red),
    ),
    drawStroke('M-24 -98l48 -40M24 -98l-48 -40M-68 -96v-122H68v122', COLORS.paleWood, 5),
    drawCircle(0, -148, 33, COLORS.brick),
    drawCircle(0, -148, 26, COLORS.paper),
    drawCrest(0, -148, 15, COLORS.ink),
    drawRect(-76, -102, 152, 9, COLORS.wood),
    repeatBetween(-66, 66, 26, x => drawPaperLantern({ x, y: -217, scale: 0.5, isLit: true })),
  );
}
