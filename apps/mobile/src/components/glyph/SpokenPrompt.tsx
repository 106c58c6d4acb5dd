/** The heading of an exercise: a sound or meaning, with a clip that plays when it comes up. */
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAudio } from '../../hooks/useAudio';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';
import { WordPicture } from '../WordPicture';

const PICTURE_SIZE = 48;

interface SpokenPromptProps {
  title: string;
  detail: string;
  clipPath: string | null;
  illustration?: string | null;
  /** Fits the top bar. */
  isCompact?: boolean;
}

export function SpokenPrompt({
  title,
  detail,
  clipPath,
  illustration = null,
  isCompact = false,
}: SpokenPromptProps): ReactElement {
  const audio = useAudio();

  useEffect(() => {
    if (clipPath !== null) {
      audio.playClip(clipPath);
    }
  }, [audio, clipPath]);

  return (
    <View className={`flex-row items-center gap-3 ${isCompact ? '' : 'px-5 pb-1'}`}>
      {illustration !== null && <WordPicture name={illustration} size={PICTURE_SIZE} />}
      <View className="flex-1">
        <Typography role="heading" variant={isCompact ? 'subtitle' : 'title'} numberOfLines={2}>
          {title}
        </Typography>
        {detail !== title && (
          <Typography variant={isCompact ? 'note' : 'body'} color="muted" numberOfLines={1}>
            {detail}
          </Typography>
        )}
      </View>
      {clipPath !== null && <SpeakerButton path={clipPath} />}
    </View>
  );
}
