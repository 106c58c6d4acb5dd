/** The route of the ending. */
import { EndingScreen } from '../../screens/ending/EndingScreen';

export const ENDING_SCREENS = { Ending: EndingScreen };
