/** The end of a lesson: the collected characters in the player's own hand, with a hanamaru. */
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { Hanamaru } from '../../../components/writing/Hanamaru';
import { listLaterKanaLessons } from '../../../game/lesson/laterLessons';
import { listLessonItemIds } from '../../../game/lesson/steps';
import { useAudio } from '../../../hooks/useAudio';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSaveSelector } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { isLessonFinished } from '../../../store/story';
import type { StepProps } from '../useLessonFlow';
import { GlyphTiles } from './GlyphTiles';
import { StepLayout } from './StepLayout';

const HANAMARU_SIZE = 132;

export function SummaryStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('lesson');
  const audio = useAudio();
  const goBack = useGoBack();
  const { lesson, completeStep } = flow;
  const itemIds = listLessonItemIds(lesson);
  const laterItemCount = useSaveSelector(
    save =>
      listLaterKanaLessons(lesson)
        .filter(({ id }) => isLessonFinished(save, id))
        .flatMap(listLessonItemIds).length,
  );

  // Completed on arrival, so that every way of closing the screen leaves the lesson finished.
  useEffect(() => {
    completeStep();
    audio.playSound('collect');
  }, [audio, completeStep]);

  return (
    <StepLayout
      isCentered
      illustration={
        <View className="items-center">
          <Hanamaru size={HANAMARU_SIZE} isAnimated />
        </View>
      }
      title={t('summary.title')}
      message={
        itemIds.length > 0 ? t('summary.collected', { count: itemIds.length }) : lesson.title
      }
      actions={<Button testID="lesson-next" label={t('summary.close')} onPress={goBack} />}
    >
      {itemIds.length > 0 && <GlyphTiles itemIds={itemIds} isHandwritten />}
      {laterItemCount > 0 && (
        <Typography className="text-center">
          {t('summary.laterLessons', { itemCount: laterItemCount })}
        </Typography>
      )}
    </StepLayout>
  );
}
