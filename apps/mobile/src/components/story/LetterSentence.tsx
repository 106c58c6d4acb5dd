/** One sentence of the letter. Its English and its clip appear once all of it is collected. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getItem } from '../../data/items';
import { getCity } from '../../data/story';
import type { City, Sentence, Token } from '../../data/types';
import { isSentenceReadable, isTokenReadable, listMissingItemIds } from '../../game/story/letter';
import { useSave, useTable } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { readCityProgress } from '../../store/story';
import { JapaneseSentence } from '../japanese/JapaneseSentence';
import { useEnglishText } from '../japanese/useEnglishText';
import { WordTooltip } from '../japanese/WordTooltip';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';

export function LetterSentence({ sentence }: { sentence: Sentence }): ReactElement {
  const { t } = useTranslation('journal');
  const save = useSave();
  const items = useTable('items');
  const english = useEnglishText(sentence);
  const [selectedToken, setSelectedToken] = useState<Token | null>(null);
  const [teachingCity, setTeachingCity] = useState<City>();
  const isReadable = isSentenceReadable(sentence, items);

  /** A word left behind in a cleared city can be collected here. A later one only names its city. */
  function selectToken(token: Token): void {
    const city = listMissingItemIds(token, items)
      .map(itemId => getCity(getItem(itemId).cityId))
      .find(({ id }) => readCityProgress(save, id).state !== 'cleared');
    setTeachingCity(city);
    setSelectedToken(city ? null : token);
  }

  function isTokenFaint(token: Token): boolean {
    return token.kind === 'punctuation' ? !isReadable : !isTokenReadable(token, items);
  }

  return (
    <View className="gap-1 border-b border-paper-line py-2">
      <JapaneseSentence
        sentence={sentence}
        size="small"
        aids={isReadable ? 'profile' : 'none'}
        isTokenFaint={isTokenFaint}
        onPressToken={selectToken}
      />
      {isReadable && (
        <View className="flex-row items-center gap-2">
          <Typography color="muted" className="flex-1">
            {english}
          </Typography>
          <SpeakerButton path={sentence.audio} />
        </View>
      )}
      {teachingCity && (
        <Typography role="alert" variant="note" color="muted">
          {t('letter.wordAhead', { name: teachingCity.name })}
        </Typography>
      )}
      {selectedToken && (
        <WordTooltip token={selectedToken} onClose={() => setSelectedToken(null)} />
      )}
    </View>
  );
}
