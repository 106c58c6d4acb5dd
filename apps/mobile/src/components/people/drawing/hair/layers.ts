/** What a hair style consists of. Coordinates are relative to the centre of the head. */
import type { Tone } from '../palette';
import type { Shape } from '../shapes';

export interface Hair {
  /** Drawn behind the body. */
  back: Shape[];
  /** Drawn over the face. */
  front: Shape[];
}

export type HairDrawer = (tone: Tone) => Hair;
