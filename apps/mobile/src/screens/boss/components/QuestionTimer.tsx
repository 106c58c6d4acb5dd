/** A ring and a number that count down the time left for a question. */
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Typography } from '../../../components/Typography';
import { SHADOWS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const SECOND_MS = 1000;
const TICK_MS = 100;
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
  const [remainingSec, setRemainingSec] = useState(limitSec);
  const shownSec = Math.ceil(remainingSec);
  const isWarning = shownSec <= WARNING_SEC;

  const updateRemainingTime = useEffectEvent(() => {
    const seconds = Math.max(0, limitSec - getElapsedMs() / SECOND_MS);
    setRemainingSec(seconds);
    if (seconds === 0) {
      onTimeout();
    }
  });
  useEffect(() => {
    const interval = setInterval(() => updateRemainingTime(), TICK_MS);
    return () => clearInterval(interval);
  }, []);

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
