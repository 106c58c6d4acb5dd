/** The head of an entry: its picture, spelling, reading, sound, meanings and tags. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { GlyphText } from '../../../components/glyph/GlyphText';
import { JapaneseWord } from '../../../components/japanese/JapaneseWord';
import { useFittedSize } from '../../../components/japanese/useFittedSize';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import { WordPicture } from '../../../components/WordPicture';
import type { Item, WordItem } from '../../../data/types';
import { getDisplayedSpelling } from '../../../game/dialogue/spelling';
import { listTags } from '../../../game/dictionary/entries';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

const PICTURE_SIZES = { compact: 72, regular: 104 };
/** The card's padding and border, on both sides. */
const CARD_INSET = 34;

function WordHeading({ word }: { word: WordItem }): ReactElement {
  const { t } = useTranslation('dictionary');
  const spelling = getDisplayedSpelling(word, useTable('items'));
  const size = useFittedSize('huge', spelling.length, CARD_INSET);
  return (
    <>
      <JapaneseWord word={word} size={size} aids="all" isCentered />
      {spelling !== word.jp && (
        <Typography color="muted" className="text-center">
          {t('kanjiSpelling', { spelling: word.jp })}
        </Typography>
      )}
      {word.alternativeReadings?.map(reading => (
        <Typography key={reading} color="muted" className="text-center">
          {t('otherReading', { reading })}
        </Typography>
      ))}
    </>
  );
}

function EntryHeading({ item }: { item: Item }): ReactElement {
  const pictureSize = PICTURE_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const picture = item.illustration !== null && (
    <WordPicture name={item.illustration} size={pictureSize} />
  );
  switch (item.kind) {
    case 'word':
      return (
        <>
          {picture}
          <WordHeading word={item} />
        </>
      );
    case 'grammar':
      return (
        <>
          <JapaneseLabel size="large" className="text-center">
            {item.jp}
          </JapaneseLabel>
          <Typography color="muted" className="text-center">
            {item.romaji}
          </Typography>
        </>
      );
    case 'kana':
    case 'kanji':
      return (
        <View className="flex-row items-center gap-6">
          <GlyphText glyph={item.jp} size="giant" />
          {picture}
        </View>
      );
  }
}

export function EntryCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('dictionary');
  return (
    <Card testID="headword" className="gap-3">
      <View className="items-center gap-1 pt-2">
        <EntryHeading item={item} />
        <Typography variant="title" className="pt-1 text-center">
          {item.meanings.join('; ')}
        </Typography>
      </View>
      <View className="flex-row items-center gap-2 border-t border-line pt-3">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <Badge label={`JLPT ${item.jlptLevel}`} />
          {listTags(item).map(tag => (
            <Badge key={tag} label={t(`tags.${tag}`)} />
          ))}
        </View>
        {/* A kanji's clip is of a whole word, so it is heard in the examples instead. */}
        {item.kind !== 'kanji' && item.audio !== null && <SpeakerButton path={item.audio} />}
      </View>
    </Card>
  );
}
