/** Routes of the lesson screens. */
export const LESSON_SCREENS = {};
