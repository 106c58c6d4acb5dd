/** A ring and a number that count down the time left for a question. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Typography } from '../../../components/Typography';
import { useCountdown } from '../../../hooks/useCountdown';
import { useTranslation } from '../../../i18n/useTranslation';
import { SHADOWS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const WARNING_SEC = 3;
const RING_SIZE = 76;
const RING_WIDTH = 7;

interface QuestionTimerProps {
  limitSec: number;
  getElapsedMs(): number;
  onTimeout(): void;
}

export function QuestionTimer({
  limitSec,
  getElapsedMs,
  onTimeout,
}: QuestionTimerProps): ReactElement {
  const { t } = useTranslation('boss');
  const palette = usePalette();
  const remainingSec = useCountdown(limitSec, getElapsedMs, onTimeout);
  const shownSec = Math.ceil(remainingSec);
  const isWarning = shownSec <= WARNING_SEC;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('duel.secondsLeft', { count: shownSec })}
      className="rounded-full bg-raised p-1.5"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <CircularProgress
        size={RING_SIZE}
        width={RING_WIDTH}
        rotation={0}
        fill={(100 * remainingSec) / limitSec}
        tintColor={isWarning ? palette.error : palette.accent}
        backgroundColor={palette.line}
      >
        {() => (
          <Typography
            variant="headline"
            color={isWarning ? 'error' : 'ink'}
            allowFontScaling={false}
          >
            {shownSec}
          </Typography>
        )}
      </CircularProgress>
    </View>
  );
}
