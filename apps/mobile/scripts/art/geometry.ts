/** The measurements that all scenes share, in scene units. */
import type { ScenePoint, SceneRect } from '../../src/data/sceneTypes';

export const SCENE_HEIGHT = 800;
/** The line on which buildings stand. */
export const GROUND_Y = 580;
export const WALK_Y = 662;
/** The header covers everything above this line, and the quest panel everything below the next. */
export const SAFE_TOP_Y = 110;
export const SAFE_BOTTOM_Y = 670;
export const PERSON_WIDTH = 65;
export const PERSON_HEIGHT = 150;
export const SPOT_COUNT = 12;
/** 44 points on a screen that is 568 points high. */
export const MIN_TAP_SIZE = 62;
export const FAR_PARALLAX = 0.4;

const MAX_VIEWPORT_WIDTH = 1500;
const SPOT_YS = [628, 642];

/** The far layer's width that covers every viewport up to a landscape tablet's. */
export function getFarWidth(sceneWidth: number): number {
  return Math.ceil(MAX_VIEWPORT_WIDTH + (sceneWidth - MAX_VIEWPORT_WIDTH) * FAR_PARALLAX);
}

/** Spots at `xs`, at alternating depths. */
export function createSpots(xs: readonly number[]): ScenePoint[] {
  return xs.map((x, index) => ({ x, y: SPOT_YS[index % SPOT_YS.length] }));
}

export function getPersonRect({ x, y }: ScenePoint): SceneRect {
  return {
    x: x - PERSON_WIDTH / 2,
    y: y - PERSON_HEIGHT,
    width: PERSON_WIDTH,
    height: PERSON_HEIGHT,
  };
}
