/** Introduces a person who has no conversation to offer yet. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Portrait } from '../../../components/people';
import { Typography } from '../../../components/Typography';
import { getCharacter } from '../../../data/story';
import { useTranslation } from '../../../i18n/useTranslation';

const PORTRAIT_SIZE = 72;

interface PersonSheetProps {
  characterId: string;
  onClose(): void;
}

export function PersonSheet({ characterId, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation('city');
  const { name, look, about } = getCharacter(characterId);
  return (
    <BottomSheet title={name} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Portrait look={look} size={PORTRAIT_SIZE} />
        <Typography className="flex-1">{about}</Typography>
      </View>
      <Typography color="muted">{t('person.busy', { name })}</Typography>
    </BottomSheet>
  );
}
