/** A word that shows a character in use, with its picture, reading, meaning and sound. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SampleWord } from '../../game/writing/sampleWords';
import { JapanesePhrase } from '../japanese/JapanesePhrase';
import { Row } from '../Row';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';
import { WordPicture } from '../WordPicture';

const PICTURE_SIZE = 40;

export function WordRow({ word }: { word: SampleWord }): ReactElement {
  const { segments, romaji, meaning, illustration, audio } = word;
  return (
    <Row
      leading={illustration !== null && <WordPicture name={illustration} size={PICTURE_SIZE} />}
      title={
        <View className="flex-row flex-wrap items-center gap-x-3">
          <JapanesePhrase segments={segments} romaji={romaji} aids="all" />
          <Typography className="shrink">{meaning}</Typography>
        </View>
      }
      trailing={audio !== null && <SpeakerButton path={audio} />}
    />
  );
}
