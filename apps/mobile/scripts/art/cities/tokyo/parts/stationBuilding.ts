/** The red-brick Marunouchi building of Tokyo Station: its wings, domes and central pavilion. */
import {
  clipToShape,
  COLORS,
  drawArch,
  drawCircle,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Span,
} from '../../../kit';

const GRANITE = '#F6EDDD';
const SLATE = '#4C566C';
const COPPER = '#8A5A48';
const PANE = '#41566F';

function drawBrickWall(
  x: number,
  width: number,
  height: number,
  color: string = COLORS.brick,
): Markup {
  return [
    drawRect(x, -height, width, height, color),
    repeatBetween(-128, -24, 26, y => drawRect(x, y, width, 3, tintColor(color, 0.62))),
    drawRect(x, -198, width, 2, tintColor(color, 0.62)),
    drawRect(x, -22, width, 22, '#CFC6BA'),
    drawRect(x, -134, width, 5, SHADOW),
    drawRect(x - 2, -141, width + 4, 8, GRANITE),
    drawRect(x, 9 - height, width, 7, SHADOW),
    repeatBetween(x, x + width, 9, dentilX => drawRect(dentilX - 2, 8 - height, 4, 4, GRANITE)),
    drawRect(x - 4, -height, width + 8, 9, GRANITE),
  ];
}

function drawSashWindow(x: number, top: number, height: number): Markup {
  return [
    drawRect(x - 12, top - 3, 24, height + 6, GRANITE),
    drawRect(x - 8.5, top, 17, height, PANE),
    drawPath(`M${x - 8.5} ${top}h17l-17 ${height * 0.7}z`, '#7FA3BF'),
    drawStroke(`M${x} ${top}v${height}M${x - 9} ${top + height * 0.36}h18`, GRANITE, 1.5),
    drawRect(x - 14, top + height + 1, 28, 3.5, GRANITE),
  ];
}

function drawUpperWindows(x: number): Markup {
  return [
    drawSashWindow(x, -180, 30),
    drawPath(`M${x - 16} -183l16 -10l16 10z`, GRANITE),
    drawSashWindow(x, -228, 25),
  ];
}

function drawBay(x: number): Markup {
  return [
    drawUpperWindows(x),
    drawSashWindow(x, -104, 60),
    drawPath(`M${x - 5} -116h10l-2 11h-6z`, GRANITE),
  ];
}

function drawOculus(x: number, y: number, radius: number): Markup {
  return [
    drawArch(x - radius, y - radius, radius * 2, radius * 2.2, COPPER),
    drawCircle(x, y, radius * 0.66, GRANITE),
    drawCircle(x, y, radius * 0.46, PANE),
  ];
}

function drawFinial(y: number): Markup {
  return [drawPath(`M-7 ${y}q5 -6 7 -34q2 28 7 34z`, COPPER), drawCircle(0, y - 14, 3.6, COPPER)];
}

function drawEntrance(x: number, width: number): Markup {
  const left = x - width / 2;
  return [
    drawArch(left - 6, -158, width + 12, 158, GRANITE),
    drawArch(left, -152, width, 152, COLORS.interior),
    drawArch(left + 4, -148, width - 8, 36, COLORS.lamplight),
    drawRect(left + 4, -104, width - 8, 86, '#E0AE6E'),
    drawStroke(`M${x} -148V-4M${left + 2} -72h${width - 4}`, COLORS.interior, 3),
  ];
}

export function drawStationTurret(x: number): Markup {
  return placeAt(
    { x },
    drawBrickWall(-21, 42, 286),
    drawRect(-21, -252, 42, 6, GRANITE),
    drawRect(11, -277, 10, 277, SHADOW),
    [-272, -226, -182, -100].map(y => [
      drawArch(-8, y - 2, 14, 24, GRANITE),
      drawArch(-5, y + 1, 8, 19, PANE),
    ]),
    drawPath('M-23 -286q0 -28 23 -38q23 10 23 38z', COPPER),
    drawPath('M8 -286q2 -26 -8 -38q23 10 23 38z', SHADOW),
    drawFinial(-320),
  );
}

export function drawStationWing(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(0, -290, width, 44, SLATE),
    repeatBetween(-286, -252, 8, y => drawRect(0, y, width, 1, tintColor(SLATE, 0.12))),
    drawRect(0, -294, width, 5, COPPER),
    repeatBetween(0, width, 96, x => drawOculus(x, -273, 9)),
    repeatBetween(0, width, 7, x => drawRect(x - 1.2, -259, 2.4, 10, COPPER)),
    drawRect(0, -261, width, 2.5, COPPER),
    drawBrickWall(0, width, 250, shadeColor(COLORS.brick, 0.07)),
    repeatBetween(0, width, 55, (x, _, size) => [
      drawBay(x),
      drawRect(x + size / 2 - 2, -240, 4, 100, tintColor(COLORS.brick, 0.62)),
    ]),
  ]);
}

function drawDome(): Markup {
  const dome = drawPath('M-98 -322C-98 -378 -60 -412 -22 -422H22C60 -412 98 -378 98 -322z', SLATE);
  return [
    dome,
    clipToShape(
      dome,
      drawPath('M-44 -322Q-42 -392 -10 -424H-110V-322z', tintColor(SLATE, 0.16)),
      drawPath('M44 -322Q42 -392 10 -424H110V-322z', shadeColor(SLATE, 0.28)),
      repeatBetween(-420, -324, 9, y => drawRect(-100, y, 200, 1, '#FFFFFF1C')),
    ),
    mirrorHorizontally(
      drawStroke('M44 -322Q42 -392 10 -422M97 -322C97 -378 60 -411 22 -421', COPPER, 4.5),
      drawOculus(68, -350, 9),
    ),
    drawOculus(0, -378, 10),
    drawRect(-28, -428, 56, 9, COPPER, 2),
    drawPath('M-19 -427q2 -13 19 -16q17 3 19 16z', tintColor(COPPER, 0.12)),
    drawFinial(-439),
    drawRect(-98, -320, 196, 70, COLORS.brick),
    mirrorHorizontally(
      [62, 82].map(x => [
        drawArch(x - 8, -308, 16, 28, GRANITE),
        drawArch(x - 5, -305, 10, 23, PANE),
      ]),
    ),
    drawRect(-102, -320, 204, 6, GRANITE),
    drawRect(-106, -327, 212, 8, COPPER, 2),
  ];
}

/** The clock belongs at (`x`, 290), over the round window. */
export function drawDomePavilion(x: number): Markup {
  return placeAt(
    { x },
    drawDome(),
    drawPath('M-138 -256l26 -26H112l26 26z', SLATE),
    drawRect(132, -250, 14, 250, SHADOW),
    drawBrickWall(-132, 264, 258),
    drawArch(-56, -348, 112, 104, COPPER),
    drawArch(-51, -343, 102, 99, GRANITE),
    drawArch(-43, -335, 86, 86, COLORS.brick),
    drawCircle(0, -290, 28, GRANITE),
    drawCircle(0, -290, 23, PANE),
    drawStroke('M-24 -290h48M0 -314v48', GRANITE, 2.5),
    [-36, 0, 36].map(drawUpperWindows),
    mirrorHorizontally(
      drawUpperWindows(94),
      [60, 125].map(pierX =>
        repeatBetween(-248, -142, 12, (y, index) =>
          drawRect(pierX - 5 - (index % 2) * 2, y - 6, 10 + (index % 2) * 4, 11, GRANITE),
        ),
      ),
    ),
    [-78, 0, 78].map(doorX => drawEntrance(doorX, 56)),
    drawRect(-132, -108, 264, 9, SHADOW),
    drawPath('M-142 -110l10 -10H132l10 10v4H-142z', SLATE),
    drawRect(-142, -110, 284, 4, COPPER),
  );
}

export function drawCentralPavilion(x: number): Markup {
  return placeAt(
    { x },
    drawPath('M-132 -262L-84 -366H84L132 -262z', SLATE),
    drawPath('M84 -366L132 -262H92L66 -366z', SHADOW),
    repeatBetween(-84, 84, 8, spikeX => drawRect(spikeX - 1, -380, 2, 12, COPPER)),
    drawStroke('M-131 -264L-84 -367H84L131 -264M-84 -376H84', COPPER, 4),
    mirrorHorizontally(drawOculus(62, -326, 10), placeAt({ x: 84, y: 0 }, drawFinial(-366))),
    drawRect(126, -250, 14, 250, SHADOW),
    drawBrickWall(-126, 252, 266),
    drawPath('M-76 -262L0 -322L76 -262z', GRANITE),
    drawPath('M-52 -269L0 -310L52 -269z', COLORS.brick),
    drawCircle(0, -285, 12, GRANITE),
    drawCircle(0, -285, 8, PANE),
    [-38, 0, 38].map(drawUpperWindows),
    mirrorHorizontally(
      drawBay(98),
      [19, 60].map(columnX => drawRect(columnX - 3.5, -256, 7, 116, GRANITE)),
    ),
    drawRect(-74, -150, 148, 150, '#E6DCCB'),
    drawEntrance(0, 68),
    mirrorHorizontally(
      [48, 64].map(columnX => [
        drawRect(columnX - 3, -150, 12, 150, SHADOW),
        drawRect(columnX - 5, -150, 10, 150, GRANITE),
      ]),
      drawRect(40, -26, 36, 26, '#CFC6BA'),
    ),
    drawRect(-80, -164, 160, 14, GRANITE),
    drawRect(-84, -168, 168, 5, COPPER),
  );
}
