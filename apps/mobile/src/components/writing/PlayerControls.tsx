/** Step, play or pause, and speed, for the stroke-order animation. */
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { Dispatch, ReactElement } from 'react';
import { View } from 'react-native';
import type { Playback, PlaybackAction } from '../../game/writing/playback';
import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const SPEEDS = [1, 2, 0.5];

interface PlayerControlsProps {
  playback: Playback;
  dispatch: Dispatch<PlaybackAction>;
  speed: number;
  onSpeedChange(speed: number): void;
}

export function PlayerControls({
  playback,
  dispatch,
  speed,
  onSpeedChange,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation('writing');
  const isPlaying = playback.status === 'playing';
  // Not `toLocaleString`, whose first call takes longer than the rest of the screen.
  const speedLabel = `${String(speed).replace('.', t('player.decimalSeparator'))}×`;
  return (
    <View className="flex-row items-center justify-center gap-3">
      <View className="w-target" />
      <IconButton
        icon={StepBack}
        label={t('player.previous')}
        onPress={() => dispatch({ type: 'step', strokeIndex: playback.strokeIndex - 1 })}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'player.pause' : 'player.play')}
        variant="filled"
        onPress={() => dispatch({ type: 'toggle' })}
      />
      <IconButton
        icon={StepForward}
        label={t('player.next')}
        onPress={() => dispatch({ type: 'step', strokeIndex: playback.strokeIndex + 1 })}
      />
      <Touchable
        aria-label={t('player.speed', { speed: speedLabel })}
        feedback="dim"
        className="min-h-target min-w-target items-center justify-center"
        onPress={() => onSpeedChange(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length])}
      >
        <Typography variant="label" color="muted">
          {speedLabel}
        </Typography>
      </Touchable>
    </View>
  );
}
