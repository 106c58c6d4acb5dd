/** The Nada festival's floats, pom-pom poles, drum and rice. */
import {
  COLORS,
  createRandomFrom,
  drawBalustrade,
  drawBrackets,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawLattice,
  drawLettering,
  drawPath,
  drawRect,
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
  type Span,
} from '../../../kit';

const STRAW = '#DDB968';

function drawEmbroideredDragon(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-36 2C-28 -24 -18 -16 -16 0S0 18 4 2S12 -12 22 -8', COLORS.gold, 8),
    drawPath(
      'M-34 0l-13 2l6 4l-4 8l12 -6zM18 -16l12 1l14 5l-1 4l-12 1l10 6l-4 3L18 0z',
      COLORS.gold,
    ),
    drawStroke(
      'M22 -16l-7 -7M27 -16l-3 -8M7 4l9 8l5 -2m-5 2l1 5M-19 2l-7 9l-5 0m5 0l1 5',
      COLORS.paper,
      2,
    ),
    drawCircle(29, -10, 1.8, COLORS.ink),
  );
}

function drawFloatRoof(roofColor: string): Markup {
  const outline =
    'M-112 -206Q-70 -204 -58 -246Q-46 -286 0 -288Q46 -286 58 -246Q70 -204 112 -206Q92 -186 0 -188Q-92 -186 -112 -206z';
  return [
    drawBrackets({ x: -72, y: -192, width: 144, height: 22 }, COLORS.gold),
    drawPath(outline, roofColor),
    drawPath('M14 -287Q48 -282 58 -246Q70 -204 112 -206Q96 -192 52 -189Q40 -250 14 -287z', SHADOW),
    drawStroke(outline, COLORS.gold, 6),
    drawCircle(0, -234, 23, COLORS.gold),
    drawCrest(0, -234, 16, '#A8741F'),
    drawRect(-20, -298, 40, 12, COLORS.gold, 3),
    drawPath('M-8 -296Q-30 -318 0 -340Q30 -318 8 -296z', COLORS.gold),
    drawEllipse(-6, -316, 3, 7, '#FFF3C4'),
  ];
}

/** Yatai: a float on its carrying poles and trestles, 320 wide and 340 high. */
export function drawFestivalFloat({
  color,
  roofColor,
  ...placement
}: Placement & { color: string; roofColor: string }): Markup {
  return placeAt(
    placement,
    drawLattice({ x: -56, y: -62, width: 112, height: 60 }, COLORS.paleWood),
    drawRect(-62, -174, 124, 104, COLORS.interior),
    drawRect(-62, -172, 124, 52, COLORS.red),
    drawEmbroideredDragon({ x: -4, y: -144 }),
    repeatBetween(-62, 62, 6, x => drawRect(x - 1.5, -122, 3, 10, COLORS.gold)),
    drawBalustrade({ left: -84, right: 84, y: -78, color: COLORS.gold }),
    drawRect(-88, -80, 176, 12, COLORS.ink),
    drawRect(-160, -68, 320, 13, '#EBD0A0', 4),
    drawRect(-160, -59, 320, 4, SHADOW),
    mirrorHorizontally(
      drawStroke('M104 -2L118 -54L132 -2M110 -20h16', COLORS.darkWood, 5),
      drawRect(148, -69, 13, 15, COLORS.gold, 2),
      repeatTimes(6, index =>
        drawEllipse(
          70 + index * 2.6,
          -180 + index * 10,
          9 + index * 1.3,
          8,
          index % 2 ? tintColor(color, 0.4) : color,
        ),
      ),
      drawPath('M72 -126H96L104 -84H64z', color),
      drawStroke('M76 -116l-3 30M84 -116v30M92 -116l3 30', shadeColor(color), 1.5),
      drawRect(70, -128, 28, 8, COLORS.gold, 3),
    ),
    drawFloatRoof(roofColor),
  );
}

/** Shide: bamboo poles up to `height` high, topped with paper pom-poms in a village's `color`. */
export function drawPomPomPoles({
  left,
  right,
  y,
  height,
  color,
}: Span & { height: number; color: string }): Markup {
  const random = createRandomFrom(left, height);
  return repeatBetween(left, right, 30, (x, index) => {
    const length = height - (index % 3) * 44 - random() * 20;
    return placeAt(
      { x, y, rotation: random() * 12 - 6 },
      drawStroke(`M0 0V${-length}`, '#8FA052', 4),
      placeAt(
        { x: 0, y: -length },
        drawStroke('M-12 20l-4 12l5 2l-4 14M0 24l-3 14l5 2l-3 14M12 20l4 12l-5 2l4 14', color, 4),
        [shadeColor(color, 0.14), color].map((tone, layer) =>
          repeatTimes(9, blade =>
            placeAt(
              {
                x: -layer * 4,
                y: -layer * 5,
                rotation: blade * 20 + layer * 9,
                scale: 1 - layer * 0.16,
              },
              drawRect(-27 - (blade % 3) * 3, -3, 60, 6, tone),
            ),
          ),
        ),
      ),
    );
  });
}

/** A barrel drum on its stand, with two sticks: 100 wide and 120 high. */
export function drawTaikoDrum(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-34 -3L26 -50M34 -3L-26 -50', COLORS.ink, 8),
    drawPath('M-22 -112Q10 -122 38 -108Q56 -74 38 -40Q10 -26 -22 -36z', '#A5482B'),
    drawPath('M-22 -36Q10 -26 38 -40Q44 -50 46 -62Q10 -48 -22 -56z', SHADOW),
    drawEllipse(-16, -74, 32, 40, '#D8BC8A'),
    repeatBetween(-1.4, 1.4, 0.3, angle =>
      drawCircle(-16 + Math.cos(angle) * 28, -74 + Math.sin(angle) * 37, 1.8, COLORS.ink),
    ),
    drawEllipse(-22, -74, 27, 38, COLORS.paper),
    drawEllipse(-22, -74, 10, 14, '#E8D6AE'),
    drawStroke('M26 -80a7 7 0 1 0 8 0', COLORS.ink, 2.5),
    drawStroke('M-52 -3L-38 -52M-44 -3L-26 -48', COLORS.paleWood, 5),
  );
}

/** A straw bale marked 米, 96 wide and 62 high. */
export function drawRiceBale(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-48, -62, 96, 62, STRAW, 22),
    repeatBetween(-56, -4, 7, y => drawStroke(`M-38 ${y}H38`, shadeColor(STRAW, 0.14), 1.2)),
    mirrorHorizontally(drawStroke('M27 -61Q35 -31 27 -1', '#96702F', 5)),
    drawRect(-18, -50, 36, 38, COLORS.white, 2),
    drawLettering('米', { x: 0, y: -31, size: 29, weight: 0.05 }),
  );
}

/** A white and a pink rice cake on a board, for a shelf. */
export function drawRiceCakes(): Markup {
  return [
    drawEllipse(0, -10, 14, 7, '#FFFFFF'),
    drawEllipse(0, -19, 10, 6, COLORS.pink),
    drawRect(-16, -4, 32, 4, COLORS.red),
  ];
}
