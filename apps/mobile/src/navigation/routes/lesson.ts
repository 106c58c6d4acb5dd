/** The route of the Lesson screen. */
import { LessonScreen } from '../../screens/lesson/LessonScreen';
import { createLazyRoute } from '../lazyRoute';

export const LESSON_SCREENS = { Lesson: createLazyRoute(() => LessonScreen) };
