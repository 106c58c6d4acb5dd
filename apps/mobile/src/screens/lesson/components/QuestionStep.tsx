/** One question of the test. A right answer moves on by itself; a wrong one waits to be read. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { QuestionView } from '../../../components/questions/QuestionView';
import type { Item } from '../../../data/types';
import { buildBasicQuestion } from '../../../game/questions/buildQuestion';
import { createAnswer, isCorrectResponse } from '../../../game/questions/grading';
import type { QuestionResponse } from '../../../game/questions/types';
import { useAudio } from '../../../hooks/useAudio';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useSave } from '../../../hooks/useSave';
import { useServices } from '../../../hooks/useServices';
import { useTimeout } from '../../../hooks/useTimeout';
import { useTranslation } from '../../../i18n/useTranslation';
import { recordTestAnswer } from '../../../store/lesson';
import { readQuestionContext } from '../../../store/questionContext';
import type { StepProps } from '../useLessonFlow';

const CORRECT_RESULT_DURATION_MS = 600;

export function QuestionStep({ flow, item }: StepProps & { item: Item }): ReactElement {
  const { t } = useTranslation(['lesson', 'common']);
  const save = useSave();
  const audio = useAudio();
  const { random } = useServices();
  const { lesson, advanceStep } = flow;
  const [question] = useState(() => buildBasicQuestion(item, readQuestionContext(save, random)));
  const [askedAt] = useState(() => save.getNow());
  const [response, setResponse] = useState<QuestionResponse | null>(null);
  const isCorrect = response !== null && isCorrectResponse(question, response);

  useTimeout(advanceStep, isCorrect ? CORRECT_RESULT_DURATION_MS : null);

  function submitResponse(newResponse: QuestionResponse): void {
    const answer = createAnswer(question, newResponse, save.getNow() - askedAt);
    recordTestAnswer(save, lesson, answer);
    audio.playSound(answer.correct ? 'correct' : 'wrong');
    setResponse(newResponse);
  }

  const isMissed = response !== null && !isCorrect;
  useDoubleTapGuard(isMissed);
  return (
    <>
      <QuestionView question={question} response={response} onRespond={submitResponse} />
      <View key={String(isMissed)} className="px-5 pb-3 pt-2">
        {isMissed ? (
          <Button testID="lesson-next" label={t('common:continue')} onPress={advanceStep} />
        ) : (
          <Button
            variant="text"
            label={t('test.unknown')}
            disabled={isCorrect}
            onPress={() => submitResponse({ format: 'none' })}
          />
        )}
      </View>
    </>
  );
}
