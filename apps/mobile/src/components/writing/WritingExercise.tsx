/** One character at one guide level, with unlimited retries. Every attempt goes into the save. */
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  MAX_STARS,
  type GuideLevel,
  type WritingAttempt,
  type WritingLevel,
} from '../../game/writing/progress';
import { useAudio } from '../../hooks/useAudio';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { recordWritingAttempt } from '../../store/writing';
import { IconButton } from '../IconButton';
import { SessionView } from './SessionView';
import { useWritingSession } from './useWritingSession';
import { WatchExercise } from './WatchExercise';

interface WritingExerciseProps {
  glyph: string;
  level: GuideLevel;
  /** Called for every graded attempt, clean or not. */
  onComplete?(attempt: WritingAttempt): void;
  /** The buttons beside "replay" and "write again" under the result. */
  renderActions?(attempt: WritingAttempt, retry: () => void): ReactNode;
  /** The player has watched, and wants to write. */
  onWatched?(): void;
}

function BrushExercise({
  glyph,
  level,
  onComplete,
  renderActions,
}: WritingExerciseProps & { level: WritingLevel }): ReactElement {
  const { t } = useTranslation('writing');
  const save = useSave();
  const audio = useAudio();
  const [replayCount, setReplayCount] = useState(0);
  const { session, dispatch } = useWritingSession(glyph, level, attempt => {
    recordWritingAttempt(save, attempt);
    if (attempt.grade.clean) {
      audio.playSound(attempt.grade.stars === MAX_STARS ? 'collect' : 'correct');
    }
    onComplete?.(attempt);
  });
  useDoubleTapGuard(Boolean(session.attempt));

  function restartSession(): void {
    setReplayCount(0);
    dispatch({ type: 'restart', glyph, level });
  }

  const resultActions = session.attempt && (
    <>
      <IconButton
        icon={Play}
        label={t('replay')}
        variant="filled"
        onPress={() => setReplayCount(replayCount + 1)}
      />
      <IconButton
        icon={RotateCcw}
        label={t('writeAgain')}
        variant="filled"
        onPress={restartSession}
      />
      {renderActions?.(session.attempt, restartSession)}
    </>
  );
  return (
    <SessionView
      session={session}
      dispatch={dispatch}
      replayCount={replayCount}
      resultActions={resultActions}
    />
  );
}

export function WritingExercise(props: WritingExerciseProps): ReactElement {
  const { glyph, level, onWatched } = props;
  return level === 'watch' ? (
    <WatchExercise glyph={glyph} onWatched={onWatched} />
  ) : (
    <BrushExercise key={`${glyph} ${level}`} {...props} level={level} />
  );
}
