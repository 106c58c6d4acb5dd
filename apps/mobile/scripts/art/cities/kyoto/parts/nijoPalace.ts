/** Nijō Castle's Karamon, Ninomaru Palace and their objects. */
import {
  COLORS,
  drawCircle,
  drawCrest,
  drawCurvedRoof,
  drawEllipse,
  drawGable,
  drawLattice,
  drawPath,
  drawPine,
  drawPlanks,
  drawRect,
  drawScallopedEllipse,
  drawShoji,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

const LACQUER = '#33282C';
const BARK = '#6B4C3E';
const GABLE_CURVE = 'M-180 -262C-90 -252 -92 -334 0 -334S90 -252 180 -262';

/** Gilded clouds, pines and peonies. */
function drawCarvedFrieze(halfWidth: number, y: number): Markup {
  const colors = [COLORS.teal, COLORS.pink, COLORS.leaf, COLORS.red, COLORS.blue];
  return repeatBetween(-halfWidth, halfWidth, 20, (x, index) => [
    drawStroke(`M${x - 10} ${y + 8}q-4 -18 10 -17t10 17`, COLORS.gold, 3),
    drawScallopedEllipse({ x, y: y + 2, radius: 8 }, colors[index % colors.length]),
    drawCircle(x, y + 2, 2.4, COLORS.lamplight),
  ]);
}

function drawGildedBeam(halfWidth: number, y: number): Markup {
  return [
    drawRect(-halfWidth, y, halfWidth * 2, 14, LACQUER),
    mirrorHorizontally(drawPath(`M${halfWidth} ${y}h-30l8 7l-8 7h30z`, COLORS.gold)),
    repeatBetween(34 - halfWidth, halfWidth - 34, 40, x =>
      drawPath(`M${x - 12} ${y + 7}l12 -5l12 5l-12 5z`, COLORS.gold),
    ),
  ];
}

/** 380 wide and 400 high. Its doors match `getGateRect` at the same placement. */
export function drawKaramon(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-188 -262q34 -50 38 -118h300q4 68 38 118z', BARK),
    drawPath('M188 -262q-34 -50 -38 -118h-30q4 70 30 118z', SHADOW),
    drawRect(-158, -394, 316, 16, COLORS.tile, 3),
    repeatBetween(-150, 150, 60, x => drawCircle(x, -386, 5, COLORS.gold)),
    drawPath(`${GABLE_CURVE}L130 -244V0H-130V-244z`, LACQUER),
    drawPath('M-84 -262Q-50 -312 0 -312T84 -262z', '#C9922E'),
    drawCarvedFrieze(40, -292),
    drawCarvedFrieze(80, -272),
    drawRect(-118, -246, 236, 58, '#27605C'),
    drawCarvedFrieze(118, -234),
    mirrorHorizontally(
      [30, 82].map(x =>
        placeAt(
          { x, y: -204 },
          drawEllipse(0, 0, 26, 12, '#C9922E'),
          drawPath('M-22 -2l16 1l4 -13l18 -2l-8 14l16 4l-16 2l2 8l-16 -8z', COLORS.white),
          drawCircle(-20, -2, 2.4, COLORS.red),
        ),
      ),
      drawPlanks({ x: 1, y: -176, width: 84, height: 176 }, '#7C5238'),
      drawLattice({ x: 12, y: -160, width: 62, height: 44 }, COLORS.gold, LACQUER),
      [-104, -56, -16].map(y => [
        drawRect(1, y, 84, 9, LACQUER),
        [4, 36, 68].map(x => drawRect(x, y + 1, 14, 7, COLORS.gold, 2)),
      ]),
      drawRect(104, -250, 22, 250, '#4A3632'),
      [-176, -34].map(y => drawPath(`M103 ${y}l12 9l12 -9v34h-24z`, COLORS.gold)),
      drawRect(98, -5, 34, 8, COLORS.stone),
    ),
    drawGildedBeam(150, -260),
    drawGildedBeam(142, -190),
    placeAt({ x: 0, y: -14 }, drawStroke(GABLE_CURVE, tintColor(BARK, 0.2), 17)),
    placeAt({ x: 0, y: 4 }, drawStroke(GABLE_CURVE, COLORS.gold, 15)),
    drawStroke(GABLE_CURVE, LACQUER, 14),
    mirrorHorizontally(
      [
        [0, -333],
        [52, -322],
        [96, -289],
        [140, -266],
        [176, -261],
      ].map(([x, y]) => drawCircle(x, y, 5.5, COLORS.gold)),
      drawPath('M0 -324l36 6l-20 6l-16 14z', COLORS.lamplight),
    ),
  );
}

/** A hall with a gilded gable and a veranda, 440 wide and 370 high. */
export function drawPalaceHall(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-176, -190, 352, 160, COLORS.white),
    drawRect(-180, -34, 360, 34, COLORS.interior),
    drawShoji({ x: -176, y: -138, width: 352, height: 100 }, COLORS.darkWood),
    repeatTimes(6, index => drawRect(index * 69 - 177, -190, 9, 190, COLORS.darkWood)),
    drawGildedBeam(180, -152),
    drawRect(-176, -190, 352, 26, SHADOW),
    drawRect(-192, -40, 384, 10, COLORS.wood),
    drawCurvedRoof({ x: 0, y: -192, width: 450, topWidth: 280, height: 60 }),
    drawGable({ x: 0, y: -246, width: 290, shape: 'pointed', wallColor: BARK }),
    mirrorHorizontally(
      drawStroke('M150 -248Q58 -286 0 -372', COLORS.tile, 13),
      drawStroke('M116 -250Q50 -284 0 -352', COLORS.gold, 3),
      drawPath('M0 -352l24 34l-15 -4l-9 14zM104 -248h-44l8 -18z', COLORS.gold),
      drawCrest(36, -264, 9, COLORS.gold),
    ),
    repeatTimes(16, index =>
      placeAt({ x: 0, y: -282, rotation: index * 22.5 }, drawEllipse(0, 10, 2.6, 8, COLORS.gold)),
    ),
  );
}

/** A length of polished corridor with a loose board, 170 wide and 150 high. */
export function drawNightingaleFloor(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-80, -146, 160, 146, COLORS.darkWood),
    drawRect(-26, -122, 52, 48, COLORS.gold),
    drawPine({ x: 0, y: -76, scale: 0.16 }),
    mirrorHorizontally(
      drawPath('M78 -142L27 -122v48L78 -10z', COLORS.paper),
      drawStroke(
        'M60 -134V-34M45 -128v76M34 -124v58M78 -104L27 -107M78 -60L27 -91',
        COLORS.wood,
        2,
      ),
    ),
    repeatTimes(6, index =>
      drawPath(
        `M${index * 27 - 81} -8h27L${index * 9 - 18} -74h-9z`,
        index % 2 ? COLORS.paleWood : '#BC8750',
      ),
    ),
    drawPath('M0 -8h27v-5H0z', COLORS.darkWood),
    drawRect(-85, -8, 170, 10, COLORS.wood),
    mirrorHorizontally(drawRect(77, -148, 8, 142, COLORS.darkWood)),
  );
}

/** An olive-green warbler in song, 80 long. */
export function drawBushWarbler(placement: Placement): Markup {
  const olive = '#8C9446';
  return placeAt(
    placement,
    drawStroke('M-3 0v-10M5 0v-10', COLORS.wood, 2),
    drawPath('M-14 -16l-24 -18l5 -6l26 10z', shadeColor(olive)),
    drawEllipse(0, -22, 20, 15, olive),
    drawCircle(13, -36, 11, olive),
    drawPath('M-8 -8q30 2 31 -26q-14 4 -31 26z', COLORS.paper),
    drawPath('M-20 -24q14 -12 26 -4q-8 16 -26 4z', shadeColor(olive)),
    drawPath('M21 -43l11 -6l-7 9l10 1l-12 4z', COLORS.darkWood),
    drawStroke('M9 -42l9 -2', COLORS.paper, 1.8),
    drawCircle(15, -39, 2, COLORS.ink),
    drawStroke('M38 -52q5 6 3 13M44 -57q8 9 4 21', COLORS.darkWood, 1.8),
  );
}
