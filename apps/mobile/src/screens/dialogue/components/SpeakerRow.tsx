/** Who is speaking, with the buttons that replay what they said. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Deferred } from '../../../components/Deferred';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import type { Utterance } from '../../../game/dialogue/utterances';
import { useTranslation } from '../../../i18n/useTranslation';
import { SIZES } from '../../../theme/tokens';
import { useSpeaker } from '../hooks/useSpeaker';

const BUTTON_GAP = 8;
const BUTTONS_SIZE = { width: 2 * SIZES.target + BUTTON_GAP, height: SIZES.target };

interface SpeakerRowProps {
  utterance: Pick<Utterance, 'speakerId' | 'sentence'>;
  /** Shown above the speaker's name, which then replaces their job. */
  heading?: string;
  leading?: ReactNode;
  /** True when the row mounts with its screen. A row that replaces another must not blink. */
  isMountDeferred: boolean;
}

export function SpeakerRow({
  utterance,
  heading,
  leading,
  isMountDeferred,
}: SpeakerRowProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const { name, job } = useSpeaker(utterance.speakerId);
  const clipPath = utterance.sentence.audio;
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <View accessible className="flex-1">
        <Typography variant="subtitle">{heading ?? name}</Typography>
        <Typography variant="note" color="muted">
          {heading === undefined ? (job ?? t('you')) : name}
        </Typography>
      </View>
      <View className="flex-row justify-between" style={BUTTONS_SIZE}>
        <Deferred phase={isMountDeferred ? 'both' : 'update'}>
          <SpeakerButton path={clipPath} />
          <SpeakerButton path={clipPath} isSlow />
        </Deferred>
      </View>
    </View>
  );
}
