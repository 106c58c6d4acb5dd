import fc from 'fast-check';
import { STREET_MOVES, type StreetMove } from '../../src/data/types';
import {
  addPiece,
  DENOMINATIONS,
  getTotalYen,
  gradePayment,
  removePiece,
} from '../../src/game/setPieces/coins';
import { isCorrectAnswer, type Rounds } from '../../src/game/setPieces/rounds';
import {
  getLandmarkItemId,
  LANDMARK_ITEM_IDS,
  reachesDestination,
  traceRoute,
} from '../../src/game/setPieces/streets';

describe('coins', () => {
  const anyPiece = fc.constantFrom(...DENOMINATIONS);

  test.each([
    [[100, 50], 'exact'],
    [[50, 50, 50], 'exact'],
    [[100, 10], 'underpaid'],
    [[], 'underpaid'],
    [[1000], 'overpaid'],
  ] as const)('%j for 150 yen is %s', (tray, expected) => {
    expect(gradePayment(tray, 150)).toBe(expected);
  });

  test('adding a piece and removing it restores the total', () => {
    const property = fc.property(fc.array(anyPiece, { maxLength: 8 }), anyPiece, (tray, piece) => {
      expect(getTotalYen(removePiece(addPiece(tray, piece), piece))).toBe(getTotalYen(tray));
    });
    fc.assert(property, { seed: 1 });
  });

  test('removing an absent denomination changes nothing', () => {
    expect(removePiece([100, 10], 50)).toEqual([100, 10]);
  });

  test('a tenth piece of one denomination is not added', () => {
    expect(addPiece(Array(9).fill(10), 10)).toHaveLength(9);
  });
});

describe('streets', () => {
  const anyMoves = fc.array(fc.constantFrom(...STREET_MOVES), { minLength: 1, maxLength: 8 });

  test.each<[StreetMove[], object]>([
    [[], { x: 0, y: 0, heading: 'north' }],
    [['left'], { x: -1, y: 0, heading: 'west' }],
    [['straight', 'right'], { x: 1, y: 1, heading: 'east' }],
    [['straight', 'right', 'right', 'left'], { x: 2, y: 0, heading: 'east' }],
  ])('turns are relative to the heading: %j leads to %j', (moves, expected) => {
    expect(traceRoute(moves, 9)).toMatchObject({ position: expected, isFinished: false });
  });

  test('the last move stops halfway along its block', () => {
    expect(traceRoute(['straight', 'right'], 2).position).toMatchObject({ x: 0.5, y: 1 });
  });

  test('leaving the grid finishes the route early', () => {
    expect(traceRoute(['right', 'right'], 4)).toMatchObject({
      isOutsideGrid: true,
      isFinished: true,
    });
  });

  test('moves after the last one are ignored', () => {
    const property = fc.property(anyMoves, anyMoves, (moves, extraMoves) => {
      expect(traceRoute([...moves, ...extraMoves], moves.length)).toEqual(
        traceRoute(moves, moves.length),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test("another route to the destination's block reaches it", () => {
    expect(
      reachesDestination(
        ['right', 'left', 'right', 'left'],
        ['straight', 'right', 'straight', 'left'],
      ),
    ).toBe(true);
  });

  test('another street to the same corner does not reach the destination', () => {
    expect(reachesDestination(['right', 'left'], ['straight', 'right'])).toBe(false);
  });

  test('a landmark is never the destination', () => {
    const property = fc.property(
      anyMoves,
      fc.constantFrom(...LANDMARK_ITEM_IDS),
      (moves, itemId) => {
        const otherItemIds = LANDMARK_ITEM_IDS.filter(id => id !== itemId);
        expect(otherItemIds).toContain(getLandmarkItemId(traceRoute(moves, 4).position, itemId));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('gifts', () => {
  const round: Rounds['gifts'] = {
    stage: 'gifts',
    itemIds: ['tea', 'brush'],
    recipientIds: ['first', 'second'],
    expectedItemId: 'tea',
    expectedRecipientId: 'second',
  };

  test.each([
    ['tea', 'second', true],
    ['tea', 'first', false],
    ['brush', 'second', false],
  ])('%s for the %s recipient is correct: %s', (itemId, recipientId, expected) => {
    expect(isCorrectAnswer(round, { itemId, recipientId })).toBe(expected);
  });
});
