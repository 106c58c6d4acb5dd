/** Routes of the ending screens. */
export const ENDING_SCREENS = {};
