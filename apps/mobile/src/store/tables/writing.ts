/** Handwriting progress and ink. */
export const WRITING_TABLES = {};
