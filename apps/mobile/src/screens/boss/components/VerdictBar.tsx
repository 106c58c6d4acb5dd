/** The result of an answered question, with its sound and the button that moves on. */
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { isCorrectResponse } from '../../../game/questions/grading';
import type { Question, QuestionResponse } from '../../../game/questions/types';
import { useAudio } from '../../../hooks/useAudio';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';

interface VerdictBarProps {
  question: Question;
  /** Null while the question is open. */
  response: QuestionResponse | null;
  onContinue(): void;
}

function getVerdict(
  question: Question,
  response: QuestionResponse,
): 'correct' | 'wrong' | 'timeout' {
  if (response.format === 'none') {
    return 'timeout';
  }
  return isCorrectResponse(question, response) ? 'correct' : 'wrong';
}

export function VerdictBar({ question, response, onContinue }: VerdictBarProps): ReactElement {
  const { t } = useTranslation(['boss', 'common']);
  const audio = useAudio();
  const isCompact = useIsCompact();
  const verdict = response && getVerdict(question, response);
  useDoubleTapGuard(verdict);

  useEffect(() => {
    if (verdict) {
      audio.playSound(verdict === 'correct' ? 'correct' : 'wrong');
    }
  }, [audio, verdict]);

  // A tall screen reserves the bar's height, so that the choices stay put when it appears.
  return (
    <View className={`justify-center px-5 ${isCompact ? 'py-1.5' : 'min-h-20'}`}>
      {verdict && (
        <View className="flex-row items-center gap-3">
          <Typography
            role="alert"
            variant="subtitle"
            color={verdict === 'correct' ? 'accent' : 'error'}
            className="flex-1"
          >
            {t(`verdicts.${verdict}`)}
          </Typography>
          <Button
            label={t('common:continue')}
            isSmall={isCompact}
            className="flex-1"
            onPress={onContinue}
          />
        </View>
      )}
    </View>
  );
}
