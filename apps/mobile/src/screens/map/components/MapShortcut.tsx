/** A labelled button at the top of the World Map. */
import type { ReactElement } from 'react';
import { Icon, type IconSource } from '../../../components/Icon';
import { FloatingButton } from '../../../components/story/FloatingButton';
import { Typography } from '../../../components/Typography';

interface MapShortcutProps {
  icon: IconSource;
  label: string;
  onPress(): void;
}

export function MapShortcut({ icon, label, onPress }: MapShortcutProps): ReactElement {
  return (
    <FloatingButton onPress={onPress}>
      <Icon source={icon} color="ink" />
      <Typography variant="label" numberOfLines={1} className="shrink">
        {label}
      </Typography>
    </FloatingButton>
  );
}
