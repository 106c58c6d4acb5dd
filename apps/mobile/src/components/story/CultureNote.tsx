/** The culture note of a finished quest. Renders nothing for a quest that has none. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Quest } from '../../data/types';
import { useTranslation } from '../../i18n/useTranslation';
import { Typography } from '../Typography';

export function CultureNote({ quest: { cultureNote } }: { quest: Quest }): ReactElement | null {
  const { t } = useTranslation('journal');
  if (!cultureNote) {
    return null;
  }
  return (
    <View className="gap-1 rounded-card border border-paper-line bg-paper p-4">
      <Typography variant="badge" color="muted">
        {t('quests.cultureNote')}
      </Typography>
      <Typography variant="strong">{cultureNote.title}</Typography>
      <Typography>{cultureNote.text}</Typography>
    </View>
  );
}
