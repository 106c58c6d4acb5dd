/** The route of the Lesson screen. */
import { LessonScreen } from '../../screens/lesson/LessonScreen';

export const LESSON_SCREENS = { Lesson: LessonScreen };
