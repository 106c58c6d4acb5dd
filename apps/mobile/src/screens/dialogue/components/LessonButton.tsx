/** Opens a lesson, and calls `onDone` when the player comes back having finished it. */
import { useFocusEffect } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { getLesson } from '../../../data/story';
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
      label={t('startLesson', { title: getLesson(lessonId).title })}
      icon={Brush}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}
