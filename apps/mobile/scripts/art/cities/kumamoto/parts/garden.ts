/** Suizenji Garden's grass Fuji, stone bridge, thatched tea house and spring. */
import {
  clipToShape,
  COLORS,
  drawEllipse,
  drawGroundShadow,
  drawPath,
  drawPine,
  drawRect,
  drawShoji,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

const LAWN = '#C4C672';

/** 500 wide and 230 high, with frost where the real mountain has snow. */
export function drawGrassFuji(placement: Placement): Markup {
  const cone = drawPath('M-250 0Q-120 -80 -24 -222Q0 -238 24 -222Q120 -80 250 0z', LAWN);
  return placeAt(
    placement,
    cone,
    clipToShape(
      cone,
      repeatBetween(-170, 0, 28, y =>
        drawStroke(`M-240 ${y - 22}Q0 ${y + 26} 240 ${y - 22}`, tintColor(LAWN, 0.16), 11),
      ),
      drawPath(
        'M-70 -260H70V-170l-24 -4l-14 -14l-10 24l-16 -22l-14 26l-12 -28l-18 20l-6 -16l-26 14z',
        '#E3E8BE',
      ),
      drawPath('M8 -256Q34 -90 96 0H240V-256z', '#2F5A4A30'),
    ),
  );
}

/** 300 wide and 80 high. */
export function drawGrassMound(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-150 0C-80 -20 -60 -80 0 -80S80 -20 150 0z', '#AEBE6A'),
    drawPath('M0 -80C60 -80 80 -20 150 0H50Q46 -56 0 -80z', '#2F5A4A28'),
  );
}

/** One granite arch, 220 wide and 80 high. */
export function drawGardenBridge(placement: Placement): Markup {
  const granite = '#CFCBC2';
  return placeAt(
    placement,
    drawPath('M-76 0Q0 -84 76 0H58Q0 -56 -58 0z', shadeColor(granite, 0.45)),
    drawPath('M-112 0v-14Q0 -96 112 -14V0H72Q0 -76 -72 0z', granite),
    mirrorHorizontally(
      drawStroke('M12 -38l2 -15M36 -29l7 -19M58 -14l12 -24M84 -2l10 -22', shadeColor(granite), 1.5),
      [
        [22, -53],
        [64, -41],
        [104, -19],
      ].map(([x, y]) => drawRect(x - 4, y - 30, 8, 32, shadeColor(granite, 0.12), 3)),
    ),
    drawStroke('M-108 -36Q0 -114 108 -36', tintColor(granite, 0.4), 6),
    drawStroke('M-112 -14Q0 -96 112 -14', tintColor(granite, 0.5), 5),
  );
}

/** The Kokin Denju no Ma, 380 wide and 310 high. */
export function drawThatchedTeaHouse(placement: Placement): Markup {
  const straw = '#B2905C';
  const thatch = drawPath('M-172 -158Q-110 -220 -84 -290H84Q110 -220 172 -158z', straw);
  return placeAt(
    placement,
    drawRect(-146, -140, 292, 116, COLORS.interior),
    drawRect(-54, -112, 108, 70, '#C9A65C'),
    drawPine({ x: 0, y: -46, scale: 0.22 }),
    drawRect(-146, -42, 292, 16, COLORS.red),
    mirrorHorizontally(
      drawShoji({ x: 70, y: -126, width: 74, height: 98 }, COLORS.darkWood),
      [64, 142].map(x => drawRect(x, -140, 8, 142, COLORS.darkWood)),
    ),
    drawRect(-166, -28, 332, 9, COLORS.wood),
    drawTiledRoof({ left: -190, right: 190, y: -130, height: 22, inset: 26, roofColor: '#6F6660' }),
    thatch,
    clipToShape(
      thatch,
      repeatBetween(-170, 170, 9, (x, index) =>
        drawStroke(`M${x} -160L${x * 0.55} ${-230 - (index % 3) * 26}`, tintColor(straw, 0.2), 1.6),
      ),
      drawPath('M56 -290Q76 -210 116 -158h60V-290z', SHADOW),
    ),
    drawPath('M-172 -159H172l-12 15H-160z', shadeColor(straw, 0.3)),
    drawRect(-92, -304, 184, 20, '#5B5148', 7),
    repeatBetween(-84, 84, 34, x => drawRect(x - 4, -308, 8, 28, '#867660', 3)),
  );
}

/** A bamboo spout over a stone basin, 90 wide and 100 high. */
export function drawSpringBasin(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 100),
    drawRect(30, -100, 11, 96, '#9DAE5A', 3),
    drawPath('M-40 -44Q-48 -8 -28 0H28Q48 -8 40 -44z', '#96989A'),
    drawPath('M18 -44Q24 -14 12 0H28Q48 -8 40 -44z', SHADOW),
    drawEllipse(0, -44, 40, 10, '#BDBEBB'),
    drawEllipse(0, -44, 31, 6, COLORS.water),
    drawStroke('M2 -80Q-6 -70 -6 -45', '#DDF3F8', 3),
    drawStroke('M38 -90L4 -82', '#BCC873', 8),
  );
}
