/** Where things are in a district's scene, in scene units. */
import { getScene, type ScenePoint, type SceneRect } from '../../data/scenes';
import { getDistrict } from '../../data/story';
import type { District } from '../../data/types';
import type { SceneTarget } from '../../game/story/nextStep';

export const FIGURE_HEIGHT = 160;
export const FIGURE_WIDTH = 80;

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Converts a rectangle to the layout style of an absolutely positioned view. */
export function scaleRect({ x, y, width, height }: SceneRect, scale: number): Frame {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

export function scalePoint({ x, y }: ScenePoint, scale: number): ScenePoint {
  return { x: x * scale, y: y * scale };
}

export function getCenter(rect: SceneRect): ScenePoint {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getFigureRect(feet: ScenePoint): SceneRect {
  return {
    x: feet.x - FIGURE_WIDTH / 2,
    y: feet.y - FIGURE_HEIGHT,
    width: FIGURE_WIDTH,
    height: FIGURE_HEIGHT,
  };
}

/** A district's people are spread evenly over the scene's spots. */
export function getPersonSpot({ id, characterIds }: District, characterId: string): ScenePoint {
  const { spots } = getScene(id);
  const position = (characterIds.indexOf(characterId) + 0.5) / characterIds.length;
  return spots[Math.floor(position * spots.length)];
}

function findTargetRect({ kind, id, districtId }: SceneTarget): SceneRect | null | undefined {
  const district = getDistrict(districtId);
  const scene = getScene(districtId);
  if (kind === 'person') {
    return getFigureRect(getPersonSpot(district, id));
  }
  if (kind === 'object') {
    const object = district.objects.find(candidate => candidate.id === id);
    return object && scene.sprites[object.sprite];
  }
  return scene[kind];
}

/** Throws when the artwork lacks what the content names. */
export function getTargetRect(target: SceneTarget): SceneRect {
  const rect = findTargetRect(target);
  if (!rect) {
    throw new RangeError(`Scene "${target.districtId}" has no ${target.kind} for "${target.id}"`);
  }
  return rect;
}
