/** A word in its ordinary spelling, with its reading in kana. */
export interface WrittenForm {
  spelling: string;
  reading: string;
}

export function joinSpellings(forms: readonly Pick<WrittenForm, 'spelling'>[]): string {
  return forms.map(form => form.spelling).join('');
}
