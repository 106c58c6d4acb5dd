/** A few figures side by side, each over its label. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

interface Figure {
  label: string;
  value: string;
}

export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`flex-1 items-center border-line px-1 ${index > 0 ? 'border-l' : ''}`}
        >
          <Typography variant="title" className="text-center">
            {value}
          </Typography>
          <Typography variant="note" color="muted" className="text-center">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
