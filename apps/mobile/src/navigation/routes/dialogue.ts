/** Routes of the dialogue screens. */
import { GrammarCardScreen } from '../../screens/grammar/GrammarCardScreen';

export const DIALOGUE_SCREENS = { GrammarCard: GrammarCardScreen };
