/** Real lettering as outlines of the app's Japanese typeface, and Fumi's blank signboards. */
import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';
import type { SceneRect } from '../../../src/data/sceneTypes';
import { createLazy } from '../../../src/lib/lazy';
import { JAPANESE_FONT_PATH } from '../../system/paths';
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor } from './color';
import { drawCircle, drawRect, placeAt } from './svg';

/** The height of a full-width glyph's centre above the baseline, in ems. */
const GLYPH_CENTER = 0.38;

const getFont = createLazy(() => createFont(readFileSync(JAPANESE_FONT_PATH)) as Font);

interface LetteringOptions {
  /** The centre of the whole text. */
  x: number;
  y: number;
  size: number;
  color?: string;
  isVertical?: boolean;
  /** Extra stroke width in ems. */
  weight?: number;
}

/** Sets full-width characters at a fixed pitch. */
export function drawLettering(text: string, options: LetteringOptions): Markup {
  const { x, y, size, color = COLORS.ink, isVertical = false, weight = 0.025 } = options;
  const font = getFont();
  const scale = size / font.unitsPerEm;
  return [...text].map((character, index, characters) => {
    const [glyph] = font.glyphsForString(character);
    if (glyph.id === 0) {
      throw new RangeError(`drawLettering: the font has no glyph for "${character}"`);
    }
    const offset = (index - (characters.length - 1) / 2) * size;
    const transform = `scale(${scale} ${-scale}) translate(${-glyph.advanceWidth / 2} ${-GLYPH_CENTER * font.unitsPerEm})`;
    return placeAt(
      isVertical
        ? { x, y: y + offset, rotation: character === 'ー' ? 90 : 0 }
        : { x: x + offset, y },
      `<path transform="${transform}" d="${glyph.path.toSVG()}" fill="${color}" stroke="${color}" stroke-width="${weight * font.unitsPerEm}" stroke-linejoin="round"/>`,
    );
  });
}

/** A framed board whose blank face is `face`. Pass it the district's `sign`. */
export function drawSignboard(
  face: SceneRect,
  faceColor: string = COLORS.paper,
  frameColor: string = COLORS.darkWood,
): Markup {
  const { x, y, width, height } = face;
  return [
    drawRect(x - 4, y - 2, width + 14, height + 14, SHADOW, 5),
    drawRect(x - 7, y - 7, width + 14, height + 14, frameColor, 5),
    drawRect(x, y, width, height, faceColor, 2),
    drawRect(x, y, width, 3, shadeColor(faceColor, 0.12)),
    [x - 3.5, x + width + 3.5].map(studX =>
      [y - 3.5, y + height + 3.5].map(studY => drawCircle(studX, studY, 1.8, COLORS.gold)),
    ),
  ];
}
