/** Trains, buses, bicycles and rickshaws, in side view and facing right. */
import type { Markup } from '../types';
import { COLORS, HIGHLIGHT, SHADOW } from './color';
import { drawGroundShadow } from './ground';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Placement,
} from './svg';

const PANE = '#38506B';

function drawSpokedWheel(x: number, radius: number): Markup {
  return placeAt(
    { x, y: -radius - 2 },
    repeatTimes(8, index =>
      placeAt(
        { x: 0, y: 0, rotation: index * 22.5 },
        drawStroke(`M${-radius} 0H${radius}`, '#8B8E99', 0.9),
      ),
    ),
    drawStroke(`M${-radius} 0a${radius} ${radius} 0 1 0 0 -0.1`, COLORS.ink, 4),
    drawCircle(0, 0, 3.5, COLORS.steel),
  );
}

function drawPane(x: number, y: number, width: number, height: number): Markup {
  return [
    drawRect(x, y, width, height, PANE, 2),
    drawPath(`M${x} ${y}h${width * 0.7}L${x} ${y + height}z`, HIGHLIGHT),
  ];
}

/** One car with its cab on the right, 190 long. Scaled up, it is a tram. */
export function drawTrainCar({
  color,
  bodyColor = '#E4E8EA',
  ...placement
}: Placement & { color: string; bodyColor?: string }): Markup {
  return placeAt(
    placement,
    drawStroke('M-56 -76l14 -10l-12 -9m-8 0h18', COLORS.steel, 2),
    drawRect(-10, -81, 54, 9, '#AEB6BF', 3),
    drawRect(-97, -60, 8, 46, COLORS.steel),
    drawRect(-84, -14, 168, 8, COLORS.steel),
    [-70, -52, 52, 70].map(x => drawCircle(x, -7, 7, COLORS.ink)),
    drawRect(-93, -75, 184, 63, bodyColor, 6),
    drawRect(-93, -68, 180, 4, color),
    drawRect(-93, -34, 180, 7, color),
    [-66, -6, 54].map(x => [
      drawRect(x - 11, -62, 22, 48, color, 1),
      drawPane(x - 8.5, -57, 7, 20),
      drawPane(x + 1.5, -57, 7, 20),
    ]),
    [-51, 9].map(x => drawPane(x, -58, 30, 20)),
    drawPath('M72 -75h12q9 0 10 12l2 40q0 11 -8 11H72z', color),
    drawPath('M77 -64h16l2 28H77z', PANE),
    drawCircle(91, -25, 2.6, COLORS.lamplight),
    drawRect(-93, -18, 186, 6, SHADOW, 3),
  );
}

/** 380 long and 180 high. */
export function drawBus({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 400),
    drawRect(-190, -180, 380, 160, COLORS.plaster, 16),
    drawRect(-190, -78, 380, 58, color, 8),
    drawRect(-190, -68, 380, 6, HIGHLIGHT),
    repeatBetween(-180, 110, 58, x => drawPane(x - 25, -156, 50, 62)),
    [118, 142].map(x => drawPane(x, -156, 21, 126)),
    drawPane(170, -156, 20, 76),
    drawRect(180, -54, 10, 12, COLORS.lamplight, 3),
    [-116, 76].map(x => [
      drawCircle(x, -27, 27, COLORS.ink),
      drawCircle(x, -27, 13, COLORS.concrete),
    ]),
  );
}

/** 140 long. `bagColor` adds touring panniers. */
export function drawBicycle({
  color,
  bagColor,
  ...placement
}: Placement & { color: string; bagColor?: string }): Markup {
  return placeAt(
    placement,
    drawSpokedWheel(-42, 26),
    drawSpokedWheel(42, 26),
    drawStroke('M-42 -28L-18 -66H30L-6 -26zM-6 -26L-21 -76M42 -28L27 -80', color, 4),
    drawStroke('M27 -80l-3 -8h-12M-6 -26l7 11h7', COLORS.steel, 3),
    drawStroke('M-30 -79h18', COLORS.darkWood, 6),
    drawCircle(-6, -26, 6, COLORS.steel),
    bagColor
      ? [
          drawRect(-62, -62, 34, 32, bagColor, 5),
          drawRect(-62, -62, 34, 11, SHADOW, 4),
          drawRect(-66, -76, 36, 14, COLORS.teal, 7),
        ]
      : drawPath('M33 -80h28l-4 22H37z', COLORS.paleWood),
  );
}

/** 190 long and 160 high, resting on its shafts. */
export function drawRickshaw(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(10, 0, 170),
    drawPath('M-58 -84Q-84 -140 -40 -160Q-6 -168 22 -150L-30 -86z', '#3A3848'),
    drawStroke('M-34 -88L-62 -138M-34 -88L-36 -158M-34 -88L-4 -158', '#62607A', 1.6),
    drawPath('M-32 -122q12 -4 14 8l4 22h30q8 2 6 14h-54z', COLORS.red),
    drawPath('M-60 -96Q-30 -80 18 -80L34 -44h22v7H26L8 -58H-38Q-58 -64 -60 -96z', COLORS.ink),
    drawPath('M-2 -90h20l14 36l-16 4z', COLORS.vermilion),
    drawStroke('M-10 -60L112 -8v7', COLORS.darkWood, 4.5),
    drawSpokedWheel(-22, 41),
    drawCircle(-22, -43, 5, COLORS.gold),
  );
}
