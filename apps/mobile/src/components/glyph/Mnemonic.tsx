/** The memory aid of a kana or kanji. */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

export function Mnemonic({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5 rounded-button bg-inset p-3">
      <Icon source={Lightbulb} />
      <Typography className="flex-1">{text}</Typography>
    </View>
  );
}
