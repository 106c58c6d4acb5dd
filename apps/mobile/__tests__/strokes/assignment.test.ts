/** The assignment solver, against exhaustive search. */
import fc from 'fast-check';
import { solveAssignment } from '../../src/game/strokes/assignment';
import { getSum } from '../../src/lib/math';
import { PROPERTY_OPTIONS } from './support';

function listPermutations(values) {
  return values.length === 0
    ? [[]]
    : values.flatMap((value, index) =>
        listPermutations(values.toSpliced(index, 1)).map(rest => [value, ...rest]),
      );
}

const matrixArbitrary = fc.integer({ min: 1, max: 5 }).chain(size => {
  const length = { minLength: size, maxLength: size };
  return fc.array(fc.array(fc.nat(50), length), length);
});

test('the result is a permutation of minimum cost', () => {
  fc.assert(
    fc.property(matrixArbitrary, costs => {
      const getCost = columns => getSum(columns.map((column, row) => costs[row][column]));
      const permutations = listPermutations([...costs.keys()]);
      const minCost = Math.min(...permutations.map(getCost));
      expect(permutations.filter(columns => getCost(columns) === minCost)).toContainEqual(
        solveAssignment(costs),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a cost that is not a number is an error', () => {
  expect(() => solveAssignment([[NaN]])).toThrow('must be finite');
});
