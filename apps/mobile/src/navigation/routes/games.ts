/** Routes of the games screens. */
export const GAMES_SCREENS = {};

export const GAMES_TABS = {};
