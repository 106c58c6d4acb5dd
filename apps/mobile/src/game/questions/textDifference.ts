/** Finds where a typed answer differs from the expected one. */
import diffText from 'fast-diff';
import { getSum } from '../../lib/math';

/** The reading that takes the fewest edits to reach from `kana`; the earliest among equals. */
export function findClosestReading(kana: string, readings: readonly string[]): string {
  const countEdits = (reading: string): number =>
    getSum(
      diffText(kana, reading)
        .filter(([operation]) => operation !== diffText.EQUAL)
        .map(([, text]) => text.length),
    );
  return [...readings].sort((first, second) => countEdits(first) - countEdits(second))[0];
}

export interface TextPart {
  text: string;
  isDifferent: boolean;
}

/** Splits both texts into the parts that they share and the parts where they differ. */
export function compareTexts(
  actual: string,
  expected: string,
): { actualParts: TextPart[]; expectedParts: TextPart[] } {
  const changes = diffText(actual, expected);
  const listParts = (omittedOperation: number): TextPart[] =>
    changes
      .filter(([operation]) => operation !== omittedOperation)
      .map(([operation, text]) => ({ text, isDifferent: operation !== diffText.EQUAL }));
  return { actualParts: listParts(diffText.INSERT), expectedParts: listParts(diffText.DELETE) };
}
