/** A horizontal bar that shows how far along something is. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorRole;
}

export function Meter({ fraction, label, color = 'accent' }: MeterProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: palette[color] }}
      />
    </View>
  );
}
