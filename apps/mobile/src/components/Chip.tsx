/** A selectable filter or option. */
import type { ReactElement } from 'react';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const surface = isSelected ? 'border-accent bg-accent-tint' : 'border-inset bg-inset';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-target min-w-target items-center justify-center rounded-input border-2 px-3 ${surface}`}
      onPress={() => onPress()}
    >
      <Typography variant="label" color={isSelected ? 'accent' : 'ink'}>
        {label}
      </Typography>
    </Touchable>
  );
}
