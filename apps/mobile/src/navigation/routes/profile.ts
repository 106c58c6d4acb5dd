/** Routes of the profile screens. */
export const PROFILE_SCREENS = {};

export const PROFILE_TABS = {};
