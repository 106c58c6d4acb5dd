/** The ending: the letter and the ceremony, the seals, the reply, the title and the road back. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getEnding } from '../../data/story';
import { useSave, useSaveSelector } from '../../hooks/useSave';
import type { SaveStore } from '../../store/save/SaveStore';
import { findEndingRecord, isConversationFinished } from '../../store/story';
import { LetterStep } from './components/LetterStep';
import { ReplyStep } from './components/ReplyStep';
import { RoadStep } from './components/RoadStep';
import { SealsStep } from './components/SealsStep';
import { TitleStep } from './components/TitleStep';

/** `reply` shows the title once the reply is written. */
type Step = 'letter' | 'seals' | 'reply' | 'road';

function getResumeStep(save: SaveStore): Step {
  if (findEndingRecord(save)) {
    return 'reply';
  }
  return isConversationFinished(save, getEnding().ceremonyConversationId) ? 'seals' : 'letter';
}

export function EndingScreen({ route }: StaticScreenProps<{ isReplay: boolean }>): ReactElement {
  const save = useSave();
  const record = useSaveSelector(findEndingRecord);
  const [step, setStep] = useState<Step>(() =>
    route.params.isReplay ? 'letter' : getResumeStep(save),
  );

  switch (step) {
    case 'letter':
      return <LetterStep onFinish={() => setStep('seals')} />;
    case 'seals':
      return <SealsStep onFinish={() => setStep('reply')} />;
    case 'reply':
      return record ? (
        <TitleStep inks={record.inks} onFinish={() => setStep('road')} />
      ) : (
        <ReplyStep />
      );
    case 'road':
      return <RoadStep />;
  }
}
