/** Routes of the dictionary screens. */
export const DICTIONARY_SCREENS = {};

export const DICTIONARY_TABS = {};
