/** Routes of the dialogue screens. */
import { DialogueScreen } from '../../screens/dialogue/DialogueScreen';
import { TranscriptScreen } from '../../screens/dialogue/TranscriptScreen';
import { GrammarCardScreen } from '../../screens/grammar/GrammarCardScreen';

export const DIALOGUE_SCREENS = {
  Dialogue: DialogueScreen,
  Transcript: TranscriptScreen,
  GrammarCard: GrammarCardScreen,
};
