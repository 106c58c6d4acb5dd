/** SVG primitives, transforms and repetition. */
import { createHash } from 'node:crypto';
import type { SceneRect } from '../../../src/data/sceneTypes';
import type { RandomSource } from '../../../src/lib/random';
import { createSeededRandom } from '../../seededRandom';
import { GROUND_Y } from '../geometry';
import type { Markup } from '../types';

/** The position of a free-standing part: its centre `x`, and its base `y` (default `GROUND_Y`). */
export interface Placement {
  x: number;
  y?: number;
  scale?: number;
  flip?: boolean;
  /** Clockwise degrees. */
  rotation?: number;
}

/** The position of a part that stretches between two edges, with its base at `y`. */
export interface Span {
  left: number;
  right: number;
  y?: number;
}

export function serializeMarkup(markup: Markup): string {
  if (markup === false) {
    return '';
  }
  return typeof markup === 'string' ? markup : markup.map(serializeMarkup).join('');
}

/** Equal definitions share an id, so that a render is repeatable. */
export function createId(definition: string): string {
  return `id${createHash('sha1').update(definition).digest('hex').slice(0, 12)}`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): Markup {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): Markup {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): Markup {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawPath(pathData: string, fill: string): Markup {
  return `<path d="${pathData}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): Markup {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A rectangle with a semicircular top. */
export function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): Markup {
  const radius = width / 2;
  return drawPath(
    `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`,
    fill,
  );
}

/** Moves the origin of `children` to `placement`. */
export function placeAt(placement: Placement, ...children: Markup[]): Markup {
  const { x, y = GROUND_Y, scale = 1, flip = false, rotation = 0 } = placement;
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${flip ? -scale : scale} ${scale})`;
  return `<g transform="${transform}">${serializeMarkup(children)}</g>`;
}

/** Calls `drawPart` with the span's width, and moves its origin to the span's bottom left. */
export function placeAcross({ left, right, y }: Span, drawPart: (width: number) => Markup): Markup {
  return placeAt({ x: left, y }, drawPart(right - left));
}

/** Draws `children` and their reflection about x = 0. */
export function mirrorHorizontally(...children: Markup[]): Markup {
  return [children, placeAt({ x: 0, y: 0, flip: true }, children)];
}

export function applyOpacity(opacity: number, ...children: Markup[]): Markup {
  return `<g opacity="${opacity}">${serializeMarkup(children)}</g>`;
}

/** `shape` must be primitives, not groups. */
export function clipToShape(shape: Markup, ...children: Markup[]): Markup {
  const definition = serializeMarkup(shape);
  const id = createId(definition);
  return `<clipPath id="${id}">${definition}</clipPath><g clip-path="url(#${id})">${serializeMarkup(children)}</g>`;
}

function serializeStops(colors: readonly string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

/** Fills `rect` with `colors` from top to bottom. */
export function drawGradient(rect: SceneRect, colors: readonly string[]): Markup {
  const id = createId(`linear ${colors}`);
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${serializeStops(colors)}</linearGradient>`,
    drawRect(rect.x, rect.y, rect.width, rect.height, `url(#${id})`),
  ];
}

export function drawGlow(x: number, y: number, radius: number, color = '#FFD98A'): Markup {
  const id = createId(`radial ${color}`);
  const stops = serializeStops([`${color}B0`, `${color}40`, `${color}00`]);
  return [
    `<radialGradient id="${id}">${stops}</radialGradient>`,
    drawCircle(x, y, radius, `url(#${id})`),
  ];
}

export function repeatTimes(count: number, drawItem: (index: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

/** Divides `start`..`end` into equal cells of about `spacing`, and draws at each cell's centre. */
export function repeatBetween(
  start: number,
  end: number,
  spacing: number,
  drawItem: (center: number, index: number, cellSize: number) => Markup,
): Markup {
  const count = Math.max(1, Math.round((end - start) / spacing));
  const cellSize = (end - start) / count;
  return repeatTimes(count, index => drawItem(start + (index + 0.5) * cellSize, index, cellSize));
}

/** A random source that depends only on `values`, typically a part's position. */
export function createRandomFrom(...values: number[]): RandomSource {
  return createSeededRandom(createHash('sha1').update(values.join()).digest().readUInt32BE());
}

/** Draws `count` items at repeatable random points of `rect`. */
export function scatterItems(
  rect: SceneRect,
  count: number,
  drawItem: (x: number, y: number, random: RandomSource) => Markup,
): Markup {
  const random = createRandomFrom(rect.x, rect.y, rect.width, count);
  return repeatTimes(count, () =>
    drawItem(rect.x + random() * rect.width, rect.y + random() * rect.height, random),
  );
}
