/** Plays a voice clip. Shows the speaker-off icon after the clip has failed. */
import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { memo, type ReactElement } from 'react';
import { useAudio, useClipStatus } from '../hooks/useAudio';
import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';

interface SpeakerButtonProps {
  path: string;
  /** Tells a screen reader what the clip is, where there are several. */
  label?: string;
  isSlow?: boolean;
  isLarge?: boolean;
}

function SpeakerButtonView({
  path,
  label: clipLabel,
  isSlow = false,
  isLarge,
}: SpeakerButtonProps): ReactElement {
  const { t } = useTranslation();
  const audio = useAudio();
  const status = useClipStatus(path);
  const playable = isSlow
    ? { icon: Snail, label: t('audio.playSlowly') }
    : { icon: Volume2, label: clipLabel ?? t('audio.play') };
  const { icon, label } =
    status === 'failed' ? { icon: VolumeOff, label: t('audio.failed') } : playable;
  return (
    <IconButton
      icon={icon}
      label={label}
      variant="filled"
      color={status === 'playing' ? 'accent' : 'ink'}
      isLarge={isLarge}
      onPress={() => audio.playClip(path, { isSlow })}
    />
  );
}

export const SpeakerButton = memo(SpeakerButtonView);
