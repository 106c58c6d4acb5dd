/** The letter, under a count of the words that the player can read. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { Letter } from '../../../components/story/Letter';
import { Typography } from '../../../components/Typography';
import { getLetter } from '../../../data/story';
import { countLetterWords } from '../../../game/story/letter';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { EndingButton } from './EndingButton';

export function LetterPage(): ReactElement {
  const { t } = useTranslation('journal');
  const { readableCount, totalCount } = countLetterWords(getLetter().sentences, useTable('items'));
  const progressText = t('letter.progress', { readableCount, totalCount });
  return (
    <>
      <View className="gap-2">
        <Typography variant="strong">{progressText}</Typography>
        <Meter fraction={readableCount / Math.max(totalCount, 1)} label={progressText} />
        <Typography variant="note" color="muted">
          {t(readableCount === totalCount ? 'letter.complete' : 'letter.help')}
        </Typography>
      </View>
      <EndingButton />
      <Letter />
    </>
  );
}
