/** A word in its ordinary spelling, with its reading in kana. */
export interface WrittenForm {
  spelling: string;
  reading: string;
}
