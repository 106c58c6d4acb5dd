/** Routes of the review screens. */
export const REVIEW_SCREENS = {};

export const REVIEW_TABS = {};
