/** The lesson's characters and its explanation, with the test where the difficulty allows one. */
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { NumberedStep } from '../../../components/NumberedStep';
import { getLessonMode } from '../../../game/difficulty';
import { useProfile } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { GlyphTiles } from './GlyphTiles';
import { StepLayout } from './StepLayout';

export function ExplanationStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('lesson');
  const { title, explanation, itemIds, derivedItemIds } = flow.lesson;
  const shownItemIds = itemIds.length > 0 ? itemIds : derivedItemIds;
  const hasItems = shownItemIds.length > 0;
  const canTestOut = getLessonMode(useProfile().difficulty) !== 'full';
  const actions = (
    <>
      {canTestOut && (
        <Button
          testID="lesson-test"
          variant="text"
          label={t(hasItems ? 'explanation.test' : 'explanation.skip')}
          onPress={flow.startTest}
        />
      )}
      <Button testID="lesson-next" label={t('explanation.start')} onPress={flow.advanceStep} />
    </>
  );
  return (
    <StepLayout title={title} actions={actions}>
      {hasItems && <GlyphTiles itemIds={shownItemIds} />}
      {explanation.map((text, index) => (
        <NumberedStep key={text} number={index + 1} text={text} />
      ))}
    </StepLayout>
  );
}
