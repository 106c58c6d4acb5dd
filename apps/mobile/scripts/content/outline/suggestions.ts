/** "Did you mean" text for error messages. */
import diff from 'fast-diff';
import { getSum } from '../../../src/lib/math';

const MAX_SUGGESTION_COUNT = 3;
const MAX_LISTED_OPTION_COUNT = 30;
const MIN_SIMILARITY = 0.5;

function measureSimilarity(left: string, right: string): number {
  const sharedParts = diff(left, right).filter(([operation]) => operation === diff.EQUAL);
  const sharedLength = getSum(sharedParts.map(([, text]) => text.length));
  return sharedLength / Math.max(left.length, right.length);
}

/** Returns a sentence with a leading space, or '' when no option resembles `value`. */
export function suggestSimilar(value: string, options: readonly string[]): string {
  const similarOptions = options
    .map(option => ({ option, similarity: measureSimilarity(value, option) }))
    .filter(({ similarity }) => similarity > MIN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ option }) => `"${option}"`);
  return similarOptions.length > 0 ? ` Did you mean ${similarOptions.join(' or ')}?` : '';
}

export function describeUnknown(label: string, value: string, options: readonly string[]): string {
  const isListable = options.length > 0 && options.length <= MAX_LISTED_OPTION_COUNT;
  const optionList = isListable ? ` Expected one of: ${options.join(', ')}.` : '';
  return `Unknown ${label} "${value}".${suggestSimilar(value, options) || optionList}`;
}
