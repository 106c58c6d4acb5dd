/** Haze, coloured light and falling particles. Filters are safe here: the app sees only pixels. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import { pickRandom } from '../../../src/lib/random';
import type { Markup } from '../types';
import { parseColor } from './color';
import { createId, drawCircle, drawPath, placeAt, scatterItems, serializeMarkup } from './svg';

const PARTICLE_COLORS = {
  petals: ['#FFE3EA', '#F9BCCB', '#F5A6BC'],
  leaves: ['#D9532F', '#EE9238', '#F2C445'],
  snow: ['#FFFFFF', '#FFFFFFA0'],
};

function applyChannelGains(gains: number[], offsets: number[], children: Markup): Markup {
  const matrix = `${gains[0]} 0 0 0 ${offsets[0]} 0 ${gains[1]} 0 0 ${offsets[1]} 0 0 ${gains[2]} 0 ${offsets[2]} 0 0 0 1 0`;
  const id = createId(matrix);
  return [
    `<filter id="${id}" color-interpolation-filters="sRGB"><feColorMatrix values="${matrix}"/></filter>`,
    `<g filter="url(#${id})">${serializeMarkup(children)}</g>`,
  ];
}

/** Mixes `children` with `color` by `amount` (0 to 1), so that any part can stand in the distance. */
export function applyHaze(color: string, amount: number, ...children: Markup[]): Markup {
  const offsets = parseColor(color).map(channel => (channel / 255) * amount);
  return applyChannelGains(
    offsets.map(() => 1 - amount),
    offsets,
    children,
  );
}

/** Multiplies `children` by `color`, for evening and night. Draw lamps after it. */
export function applyLight(color: string, ...children: Markup[]): Markup {
  return applyChannelGains(
    parseColor(color).map(channel => channel / 255),
    [0, 0, 0],
    children,
  );
}

/** Petals, leaves or snow: in the air, on the ground or on water. */
export function drawParticles(
  kind: keyof typeof PARTICLE_COLORS,
  rect: SceneRect,
  count: number,
): Markup {
  return scatterItems(rect, count, (x, y, random) => {
    const color = pickRandom(PARTICLE_COLORS[kind], random);
    return placeAt(
      { x, y, rotation: random() * 120 - 60, scale: 0.6 + random() * 0.6 },
      kind === 'snow'
        ? drawCircle(0, 0, 2.6, color)
        : drawPath('M-4 0q4 -5 9 -1q-4 6 -9 1z', color),
    );
  });
}
