/** Who is speaking, with the buttons that replay what they said. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Deferred } from '../../../components/Deferred';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import type { Utterance } from '../../../game/dialogue/utterances';
import { useTranslation } from '../../../i18n/useTranslation';
import { useSpeaker } from '../hooks/useSpeaker';

interface SpeakerRowProps {
  utterance: Pick<Utterance, 'speakerId' | 'sentence'>;
  /** Shown above the speaker's name, which then replaces their job. */
  heading?: string;
  leading?: ReactNode;
}

export function SpeakerRow({ utterance, heading, leading }: SpeakerRowProps): ReactElement {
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
      <Deferred phase="update">
        <SpeakerButton path={clipPath} />
        <SpeakerButton path={clipPath} isSlow />
      </Deferred>
    </View>
  );
}
