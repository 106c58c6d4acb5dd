/** "I don't know", and the way out of a listening or writing card. */
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import type { Question } from '../../../game/questions/types';
import { useTranslation } from '../../../i18n/useTranslation';
import { disableCapability, submitResponse } from '../../../store/reviewSession';
import { postToast } from '../../../store/toast';
import type { SessionControl } from '../useReviewSession';

export function QuestionActions({
  question,
  applyStep,
}: Pick<SessionControl, 'applyStep'> & { question: Question }): ReactElement {
  const { t } = useTranslation('review');

  function disableListening(): void {
    applyStep(disableCapability, 'canListen');
    postToast(t('session.listeningOff'));
  }

  function disableWriting(): void {
    applyStep(disableCapability, 'canWrite');
    postToast(t('session.writingOff'));
  }

  function skipQuestion(): void {
    Keyboard.dismiss();
    applyStep(submitResponse, { format: 'none' });
  }

  function renderAction(label: string, onPress: () => void): ReactElement {
    return <Button label={label} variant="text" isSmall className="flex-1" onPress={onPress} />;
  }

  return (
    <View className="flex-row">
      {question.prompt.clip !== undefined &&
        renderAction(t('session.cantListen'), disableListening)}
      {question.format === 'writing' && renderAction(t('session.cantWrite'), disableWriting)}
      {renderAction(t('session.dontKnow'), skipQuestion)}
    </View>
  );
}
