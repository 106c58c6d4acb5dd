/** Routes of the story screens. */
export const STORY_SCREENS = {};
