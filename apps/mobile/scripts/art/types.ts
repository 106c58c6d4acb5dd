/** What a district's `drawDistrict` function returns. */
import type { Scene, ScenePoint, SceneRect, SceneSign } from '../../src/data/sceneTypes';

/** SVG elements in painting order. `false` draws nothing, for `isLit && drawGlow(...)`. */
export type Markup = string | false | readonly Markup[];

export interface SpriteArt {
  /** Drawn in scene coordinates; the renderer measures its rectangle. */
  markup: Markup;
  /** `top` for an object that hangs. The default is `bottom`. */
  pivot?: 'top' | 'center' | 'bottom';
}

export interface DistrictArt {
  width: number;
  sky: Scene['sky'] & { middleColor: string };
  /** Painted over the sky, `getFarWidth(width)` wide. */
  far: Markup;
  street: Markup;
  startX: number;
  spots: ScenePoint[];
  sprites: Record<string, SpriteArt>;
  sign?: SceneSign;
  gate?: SceneRect;
}
