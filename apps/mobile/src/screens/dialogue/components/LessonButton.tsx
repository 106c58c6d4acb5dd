/** Opens a lesson, and calls `onDone` when the player comes back having finished it. */
import { useFocusEffect } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { getItem } from '../../../data/items';
import { getLesson } from '../../../data/story';
import { listLessonItemIds } from '../../../game/lesson/steps';
import { usePreloadedModels } from '../../../hooks/usePreloadedContent';
import { useSave } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { isLessonFinished } from '../../../store/story';

interface LessonButtonProps {
  lessonId: string;
  onDone(): void;
}

export function LessonButton({ lessonId, onDone }: LessonButtonProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const save = useSave();
  const navigation = useStackNavigation();
  const lesson = getLesson(lessonId);
  usePreloadedModels(listLessonItemIds(lesson).map(itemId => getItem(itemId).jp));
  useFocusEffect(
    useCallback(() => {
      if (isLessonFinished(save, lessonId)) {
        onDone();
      }
    }, [lessonId, onDone, save]),
  );
  return (
    <Button
      testID="start-lesson"
      label={t('startLesson', { title: lesson.title })}
      icon={Brush}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}
