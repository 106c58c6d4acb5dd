/** Routes of the dialogue screens. */
export const DIALOGUE_SCREENS = {};
