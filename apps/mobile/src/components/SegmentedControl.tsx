/** Switches between a few views of one screen. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            feedback="dim"
            className={`min-h-target shrink grow items-center justify-center border-b-2 px-1 ${isSelected ? 'border-accent' : 'border-line'}`}
            onPress={() => onChange(option.value)}
          >
            <Typography
              variant="label"
              color={isSelected ? 'ink' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
