/** Checks that everything tappable in a scene is visible, large enough and unobstructed. */
import type { Scene, SceneRect } from '../../../src/data/sceneTypes';
import { hasOverlap } from '../../../src/lib/rects';
import { getPersonRect, MIN_TAP_SIZE, SAFE_BOTTOM_Y, SAFE_TOP_Y, SPOT_COUNT } from '../geometry';

interface Target {
  label: string;
  rect: SceneRect;
}

function listTargets(scene: Scene<unknown>): Target[] {
  const rectsByName: [string, SceneRect | null][] = [
    ...scene.spots.map((spot, index): [string, SceneRect] => [
      `spot ${index}`,
      getPersonRect(spot),
    ]),
    ...Object.entries(scene.sprites),
    ['sign', scene.sign],
    ['gate', scene.gate],
  ];
  return rectsByName.flatMap(([name, rect]) =>
    rect ? [{ label: `${name} (${formatRect(rect)})`, rect }] : [],
  );
}

function formatRect({ x, y, width, height }: SceneRect): string {
  return `x ${x}..${x + width}, y ${y}..${y + height}`;
}

function listTargetErrors({ label, rect }: Target, sceneWidth: number): string[] {
  const errors = [];
  if (Math.min(rect.width, rect.height) < MIN_TAP_SIZE) {
    errors.push(`${label} is smaller than the minimum tap size ${MIN_TAP_SIZE}`);
  }
  const isInsideX = rect.x >= 0 && rect.x + rect.width <= sceneWidth;
  const isInsideY = rect.y >= SAFE_TOP_Y && rect.y + rect.height <= SAFE_BOTTOM_Y;
  if (!isInsideX || !isInsideY) {
    errors.push(
      `${label} leaves the safe area x 0..${sceneWidth}, y ${SAFE_TOP_Y}..${SAFE_BOTTOM_Y}`,
    );
  }
  return errors;
}

function listSpotErrors({ spots, startX, walkLine }: Scene<unknown>): string[] {
  const errors = [];
  if (spots.length !== SPOT_COUNT) {
    errors.push(`expected ${SPOT_COUNT} spots, found ${spots.length}`);
  }
  if (spots.some((spot, index) => index > 0 && spot.x <= spots[index - 1].x)) {
    errors.push('spots are not ordered from left to right');
  }
  if (startX < walkLine.minX || startX > walkLine.maxX) {
    errors.push(`startX ${startX} is outside the walk line ${walkLine.minX}..${walkLine.maxX}`);
  }
  const avatarRect = getPersonRect({ x: startX, y: walkLine.y });
  if (spots.some(spot => hasOverlap(getPersonRect(spot), avatarRect))) {
    errors.push(`the avatar at startX ${startX} overlaps a spot`);
  }
  return errors;
}

export function listSceneErrors(scene: Scene<unknown>): string[] {
  const targets = listTargets(scene);
  const overlapErrors = targets.flatMap((target, index) =>
    targets
      .slice(index + 1)
      .filter(other => hasOverlap(target.rect, other.rect))
      .map(other => `${target.label} overlaps ${other.label}`),
  );
  return [
    ...listSpotErrors(scene),
    ...targets.flatMap(target => listTargetErrors(target, scene.width)),
    ...overlapErrors,
  ];
}
