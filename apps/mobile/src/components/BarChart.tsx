/** A small column chart. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

const DEFAULT_HEIGHT = 64;
/** A zero still shows as a mark on the baseline. */
const MIN_BAR_HEIGHT = 3;
/** With more bars than this, the gaps narrow. */
const MAX_WIDE_BAR_COUNT = 12;

export interface Bar {
  /** Null when there is no data, which leaves a gap. */
  value: number | null;
  /** Above the bar. */
  valueLabel?: string;
  /** Under the bar. */
  label?: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** What a screen reader says in place of the chart. */
  description: string;
  /** The value of a full-height bar. Defaults to the largest value. */
  maxValue?: number;
  height?: number;
}

function getBarColor({ value, isHighlighted }: Bar): string {
  if (value === 0) {
    return 'bg-line';
  }
  return isHighlighted ? 'bg-accent' : 'bg-outline';
}

export function BarChart({
  bars,
  description,
  maxValue = Math.max(1, ...bars.map(bar => bar.value ?? 0)),
  height = DEFAULT_HEIGHT,
}: BarChartProps): ReactElement {
  const gap = bars.length > MAX_WIDE_BAR_COUNT ? 'gap-0.5' : 'gap-1';
  return (
    <View accessible role="img" aria-label={description} className="gap-1">
      <View className={`flex-row items-end ${gap}`} style={{ minHeight: height }}>
        {bars.map((bar, index) => (
          <View key={index} className="flex-1 items-center gap-0.5">
            {bar.valueLabel !== undefined && (
              <Typography variant="badge">{bar.valueLabel}</Typography>
            )}
            {bar.value !== null && (
              <View
                testID="chart-bar"
                className={`w-full max-w-7 rounded-t ${getBarColor(bar)}`}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height) }}
              />
            )}
          </View>
        ))}
      </View>
      {bars.some(bar => bar.label !== undefined) && (
        <View className={`flex-row ${gap}`}>
          {bars.map((bar, index) => (
            <Typography key={index} variant="note" color="muted" className="flex-1 text-center">
              {bar.label}
            </Typography>
          ))}
        </View>
      )}
    </View>
  );
}
