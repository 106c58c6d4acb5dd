/** The ending: the letter and the ceremony, the reply, the seals, the title and the road back. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getEnding } from '../../data/story';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSave, useSaveSelector } from '../../hooks/useSave';
import { findEndingRecord } from '../../store/ending';
import type { SaveStore } from '../../store/save/SaveStore';
import { isConversationFinished } from '../../store/story';
import { LetterStep } from './components/LetterStep';
import { ReplyStep } from './components/ReplyStep';
import { RoadStep } from './components/RoadStep';
import { SealsStep } from './components/SealsStep';
import { TitleStep } from './components/TitleStep';

/** `reply` shows the seals once the reply is written. */
type Step = 'letter' | 'reply' | 'title' | 'road';

function getResumeStep(save: SaveStore): Step {
  if (findEndingRecord(save)) {
    return 'title';
  }
  return isConversationFinished(save, getEnding().ceremonyConversationId) ? 'reply' : 'letter';
}

export function EndingScreen({ route }: StaticScreenProps<{ isReplay: boolean }>): ReactElement {
  const save = useSave();
  const record = useSaveSelector(findEndingRecord);
  const [step, setStep] = useState<Step>(() =>
    route.params.isReplay ? 'letter' : getResumeStep(save),
  );
  useDoubleTapGuard(step);

  if (step === 'letter') {
    return <LetterStep onFinish={() => setStep('reply')} />;
  }
  if (!record) {
    return <ReplyStep />;
  }
  if (step === 'reply') {
    return <SealsStep onFinish={() => setStep('title')} />;
  }
  if (step === 'title') {
    return <TitleStep inks={record.inks} onFinish={() => setStep('road')} />;
  }
  return <RoadStep />;
}
