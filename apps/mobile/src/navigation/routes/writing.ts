/** Routes of the writing screens. */
export const WRITING_SCREENS = {};
