/** A Lucide icon in a theme colour. Import each one from 'lucide-react-native/icons/<name>'. */
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { ICON_SIZES, type ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: keyof typeof ICON_SIZES;
  color?: ColorRole;
  fill?: ColorRole;
}

function IconView({
  source: Source,
  size = 'medium',
  color = 'muted',
  fill,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Source
      aria-hidden
      size={ICON_SIZES[size]}
      color={palette[color]}
      fill={fill ? palette[fill] : 'none'}
    />
  );
}

export const Icon = memo(IconView);
