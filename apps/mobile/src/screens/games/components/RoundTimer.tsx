/** The time left in a round, as a bar and in seconds. */
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { Typography } from '../../../components/Typography';
import { ROUND_DURATION_SEC } from '../../../game/minigames/scoring';
import { useCountdown } from '../../../hooks/useCountdown';
import { useTranslation } from '../../../i18n/useTranslation';

const WARNING_SEC = 10;

interface RoundTimerProps {
  getElapsedMs(): number;
  onTimeout(): void;
}

export function RoundTimer({ getElapsedMs, onTimeout }: RoundTimerProps): ReactElement {
  const { t } = useTranslation('games');
  const remainingSec = useCountdown(ROUND_DURATION_SEC, getElapsedMs, onTimeout);
  const count = Math.ceil(remainingSec);
  const isWarning = count <= WARNING_SEC;
  return (
    <View className="flex-row items-center gap-3 pr-2">
      <View className="flex-1">
        <Meter
          fraction={remainingSec / ROUND_DURATION_SEC}
          label={t('timeLeft')}
          color={isWarning ? 'error' : 'accent'}
        />
      </View>
      <View
        accessible
        role="timer"
        aria-label={t('secondsLeft', { count })}
        className="flex-row items-center gap-1"
      >
        <Icon source={Timer} size="small" color={isWarning ? 'error' : 'muted'} />
        <Typography
          variant="subtitle"
          color={isWarning ? 'error' : 'ink'}
          className="min-w-6 text-right"
        >
          {String(count)}
        </Typography>
      </View>
    </View>
  );
}
