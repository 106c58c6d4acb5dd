/** Routes of the journal screens. */
export const JOURNAL_SCREENS = {};
