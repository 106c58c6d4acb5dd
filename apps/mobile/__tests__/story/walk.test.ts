import fc from 'fast-check';
import { MAX_WALK_DURATION_MS, planWalk } from '../../src/game/story/walk';

const street = { minX: 65, maxX: 2135 };
const REQUEST = {
  currentX: 850,
  targetX: 1000,
  gap: 80,
  view: { minX: 800, maxX: 1200 },
  street,
  occupiedXs: [],
};
const position = fc.integer({ min: 0, max: 2200 });
const walk = fc
  .record({ currentX: position, targetX: position, occupiedXs: fc.array(position) })
  .map(fields => planWalk({ ...REQUEST, ...fields }));

test('every walk ends on the street', () => {
  fc.assert(
    fc.property(walk, ({ toX }) => toX >= street.minX && toX <= street.maxX),
    { seed: 1 },
  );
});

test('no walk exceeds the maximum duration', () => {
  fc.assert(
    fc.property(walk, ({ durationMs }) => durationMs <= MAX_WALK_DURATION_MS),
    { seed: 1 },
  );
});

test('the avatar stops on the near side of its target', () => {
  expect(planWalk(REQUEST)).toMatchObject({ toX: 920, finalFacing: 'right' });
});

test('the avatar passes its target and turns when someone stands on the near side', () => {
  expect(planWalk({ ...REQUEST, occupiedXs: [910] })).toMatchObject({
    toX: 1080,
    direction: 'right',
    finalFacing: 'left',
  });
});

test('an avatar that is off screen enters from the edge of the view', () => {
  expect(planWalk({ ...REQUEST, currentX: 100 }).fromX).toBe(770);
});
