/** The English stage direction above a line. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { Typography } from '../../../components/Typography';
import { useIsCompact } from '../../../hooks/useIsCompact';

export function Narration({ text }: { text: string }): ReactElement {
  const english = useEnglishText({ en: text });
  if (useIsCompact()) {
    return (
      <Typography variant="note" color="muted">
        {english}
      </Typography>
    );
  }
  return (
    <View className="rounded-input border border-paper-line bg-paper px-3 py-2">
      <Typography>{english}</Typography>
    </View>
  );
}
