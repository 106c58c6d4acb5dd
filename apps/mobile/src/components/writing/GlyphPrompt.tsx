/** The sound or meaning of the character to write. A kana is spoken when it comes up. */
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';
import { findGlyphItem } from '../../data/items';
import { useAudio } from '../../hooks/useAudio';
import { describeGlyph } from './describeGlyph';

interface GlyphPromptProps {
  glyph: string;
  /** Fits the top bar. */
  isCompact: boolean;
}

export function GlyphPrompt({ glyph, isCompact }: GlyphPromptProps): ReactElement {
  const { t } = useTranslation('writing');
  const audio = useAudio();
  const { title, detail } = describeGlyph(t, glyph);
  const item = findGlyphItem(glyph);
  const clipPath = item?.kind === 'kana' ? item.audio : null;

  useEffect(() => {
    if (clipPath !== null) {
      audio.playClip(clipPath);
    }
  }, [audio, clipPath]);

  return (
    <View className={`flex-row items-center gap-3 ${isCompact ? '' : 'px-5 pb-1'}`}>
      <View className="flex-1">
        <Typography role="heading" variant={isCompact ? 'subtitle' : 'title'} numberOfLines={2}>
          {title}
        </Typography>
        <Typography color="muted" numberOfLines={1}>
          {detail}
        </Typography>
      </View>
      {clipPath !== null && <SpeakerButton path={clipPath} />}
    </View>
  );
}
