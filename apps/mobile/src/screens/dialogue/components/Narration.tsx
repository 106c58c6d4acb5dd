/** The English stage direction above a line. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { Typography } from '../../../components/Typography';

export function Narration({ text }: { text: string }): ReactElement {
  return (
    <View className="rounded-input border border-paper-line bg-paper px-3 py-2">
      <Typography>{useEnglishText({ en: text })}</Typography>
    </View>
  );
}
