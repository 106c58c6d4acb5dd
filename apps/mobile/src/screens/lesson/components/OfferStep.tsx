/** On Hard, a lesson opens by offering its test. */
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { listLaterKanaLessons } from '../../../game/lesson/laterLessons';
import { listLessonItemIds } from '../../../game/lesson/steps';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { GlyphTiles } from './GlyphTiles';
import { StepLayout } from './StepLayout';

export function OfferStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('lesson');
  const hasLaterLessons = listLaterKanaLessons(flow.lesson).length > 0;
  const message = t(hasLaterLessons ? 'offer.messageWithLaterLessons' : 'offer.message');
  const actions = (
    <>
      <Button
        testID="lesson-next"
        variant="text"
        label={t('offer.study')}
        onPress={flow.advanceStep}
      />
      <Button testID="lesson-test" label={t('offer.test')} onPress={flow.startTest} />
    </>
  );
  return (
    <StepLayout isCentered title={flow.lesson.title} message={message} actions={actions}>
      <GlyphTiles itemIds={listLessonItemIds(flow.lesson)} />
    </StepLayout>
  );
}
