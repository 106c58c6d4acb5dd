/** Tracing one character. The step is stored as completed at the last pen-up. */
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { WritingExercise } from '../../../components/writing/WritingExercise';
import type { Item } from '../../../data/types';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { ItemPrompt } from './ItemPrompt';

export function TraceStep({ flow, item }: StepProps & { item: Item }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ItemPrompt item={item} />
      <WritingExercise
        glyph={item.jp}
        level="trace"
        onComplete={flow.completeStep}
        renderActions={() => (
          <Button
            testID="lesson-next"
            label={t('continue')}
            className="flex-1"
            onPress={flow.advanceStep}
          />
        )}
      />
    </>
  );
}
