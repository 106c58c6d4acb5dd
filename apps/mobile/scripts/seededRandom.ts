/** A repeatable random source for generated art, sample saves, benchmarks and tests. */
import type { RandomSource } from '../src/lib/random';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 3;

/** Park–Miller generator. */
export function createSeededRandom(seed: number): RandomSource {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const getNext = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
  // The first outputs of nearby seeds are nearly equal.
  for (let index = 0; index < WARM_UP_COUNT; index++) {
    getNext();
  }
  return getNext;
}
