/** What a hair style consists of. Coordinates are relative to the centre of the head. */
import type { Tone } from '../palette';
import type { Shape } from '../shapes';

export interface Hair {
  /** Drawn behind the body. */
  back: Shape[];
  /** Drawn over the face. The first shape is the fringe, which shades the forehead. */
  front: Shape[];
}

export type HairDrawer = (tone: Tone) => Hair;
