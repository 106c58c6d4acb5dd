/** Routes of the dialogue screens. */
import { DialogueScreen } from '../../screens/dialogue/DialogueScreen';
import { TranscriptScreen } from '../../screens/dialogue/TranscriptScreen';
import { GrammarCardScreen } from '../../screens/grammar/GrammarCardScreen';
import { createLazyRoute } from '../lazyRoute';

export const DIALOGUE_SCREENS = {
  Dialogue: createLazyRoute(() => DialogueScreen),
  Transcript: createLazyRoute(() => TranscriptScreen),
  GrammarCard: createLazyRoute(() => GrammarCardScreen),
};
