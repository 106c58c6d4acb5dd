/** The World Map tab. */
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useProfile } from '../../hooks/useSave';

export function WorldMapScreen(): ReactElement {
  return (
    <Screen>
      <Typography variant="title">{useProfile().displayName}</Typography>
    </Screen>
  );
}
