/** Routes of the writingHub screens. */
export const WRITING_HUB_SCREENS = {};
