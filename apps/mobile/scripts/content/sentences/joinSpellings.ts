/** The text of a run of words in their ordinary spelling. */
import type { WrittenForm } from '../../../src/game/language/writtenForm';

export function joinSpellings(forms: readonly Pick<WrittenForm, 'spelling'>[]): string {
  return forms.map(form => form.spelling).join('');
}
