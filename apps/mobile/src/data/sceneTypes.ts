/**
 * The shape of a district's street scene. Lengths are scene units from the top left corner; the
 * app scales `height` to the height of the screen.
 */
import type { ImageSourcePropType } from 'react-native';

export interface ScenePoint {
  x: number;
  y: number;
}

export interface SceneRect extends ScenePoint {
  width: number;
  height: number;
}

export interface SceneTile<Source = ImageSourcePropType> extends SceneRect {
  source: Source;
}

export interface SceneLayer<Source = ImageSourcePropType> {
  /** The layer is shifted by `-parallax * x`, where `x` is the left edge of the viewport. */
  parallax: number;
  /** Adjacent tiles overlap, so that rounding opens no seam. */
  tiles: SceneTile<Source>[];
}

/** A tappable object. Its image is padded so that the rectangle is also its touch target. */
export interface SceneSprite<Source = ImageSourcePropType> extends SceneTile<Source> {
  /** The transform origin, as fractions of `width` and `height`. */
  pivot: ScenePoint;
}

/** The blank face of a signboard, on which the app draws one row of characters. */
export interface SceneSign extends SceneRect {
  inkColor: string;
}

export interface Scene<Source = ImageSourcePropType> {
  width: number;
  height: number;
  /** The first layer paints this gradient; the colours are the backdrop while it loads. */
  sky: { topColor: string; horizonColor: string };
  /** From back to front. Everything below moves with the last one, whose parallax is 1. */
  layers: SceneLayer<Source>[];
  /** The centre of the first view, and the avatar's first position. */
  startX: number;
  /** The avatar's feet stay on this line, in front of every spot. */
  walkLine: { y: number; minX: number; maxX: number };
  /** The midpoint between a standing person's feet, from left to right. */
  spots: ScenePoint[];
  sprites: Record<string, SceneSprite<Source>>;
  sign: SceneSign | null;
  gate: SceneRect | null;
}

/** What `npm run art` writes for a district: a layout whose sources are keys of `images`. */
export interface SceneAssets {
  layout: Scene<string>;
  images: Record<string, ImageSourcePropType>;
}
