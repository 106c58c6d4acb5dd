/** Random choices drawn from an injected source, so that rules are repeatable under test. */

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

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
