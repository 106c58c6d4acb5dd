/** Plays a voice clip. Shows the speaker-off icon after the clip has failed. */
import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudio, useClipStatus } from '../hooks/useAudio';
import { Deferred } from './Deferred';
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
  // A clip often starts with a tap's result, which must not wait for this button to change colour.
  return (
    <Deferred isUpdateOnly>
      <IconButton
        icon={icon}
        label={label}
        variant="filled"
        color={status === 'playing' ? 'accent' : 'ink'}
        isLarge={isLarge}
        onPress={() => audio.playClip(path, { isSlow })}
      />
    </Deferred>
  );
}

export const SpeakerButton = memo(SpeakerButtonView);
