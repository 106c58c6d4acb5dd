/** A titled group of rows or other content. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="pt-2">
      <Typography role="heading" variant="label" color="muted" className="pb-1.5">
        {title}
      </Typography>
      {children}
    </View>
  );
}
