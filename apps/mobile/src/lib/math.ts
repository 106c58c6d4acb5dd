/** Arithmetic on numbers and lists of numbers. */

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN if `values` is empty. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}
