/** One numbered step of an explanation. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

export function NumberedStep({ number, text }: { number: number; text: string }): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-inset">
        <Typography variant="label">{number}</Typography>
      </View>
      <Typography className="flex-1">{text}</Typography>
    </View>
  );
}
