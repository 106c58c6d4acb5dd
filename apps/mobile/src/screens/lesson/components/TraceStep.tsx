/** Tracing one character. The step is stored as completed at the last pen-up. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { WritingExercise } from '../../../components/writing/WritingExercise';
import { GlyphPrompt } from '../../../components/writing/GlyphPrompt';
import type { StepProps } from '../useLessonFlow';

export function TraceStep({ flow, glyph }: StepProps & { glyph: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GlyphPrompt glyph={glyph} isCompact={false} />
      <WritingExercise
        glyph={glyph}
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
