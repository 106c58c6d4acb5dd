/** Random choices drawn from an injected source, so that rules are repeatable under test. */

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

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

export function shuffleArray<T>(values: readonly T[], random: RandomSource): T[] {
  const shuffled = [...values];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}

export function pickRandom<T>(values: readonly T[], random: RandomSource): T {
  if (values.length === 0) {
    throw new RangeError('pickRandom: values must not be empty');
  }
  return values[Math.floor(random() * values.length)];
}
