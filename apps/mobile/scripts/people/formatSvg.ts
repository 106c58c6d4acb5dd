/** Formats a drawing as SVG markup, with the attributes that DrawingView gives react-native-svg. */
import type { Drawing } from '../../src/components/people/drawing/figure';

export function formatSvg({ viewBox, paths }: Drawing, width: number, height: number): string {
  const elements = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
}
