/** A pill-shaped button for use over artwork. */
import type { ReactElement } from 'react';
import { SHADOWS } from '../../theme/tokens';
import { Touchable, type TouchableProps } from '../Touchable';

export function FloatingButton({
  className = '',
  style,
  ...touchableProps
}: TouchableProps): ReactElement {
  return (
    <Touchable
      className={`min-h-target shrink flex-row items-center gap-2 rounded-sheet bg-raised px-4 ${className}`}
      style={[{ boxShadow: SHADOWS.floating }, style]}
      {...touchableProps}
    />
  );
}
