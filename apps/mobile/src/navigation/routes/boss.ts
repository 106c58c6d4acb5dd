/** Routes of the boss screens. */
export const BOSS_SCREENS = {};
