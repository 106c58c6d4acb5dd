/** The route of the ending. */
import { EndingScreen } from '../../screens/ending/EndingScreen';
import { createLazyRoute } from '../lazyRoute';

export const ENDING_SCREENS = { Ending: createLazyRoute(() => EndingScreen) };
