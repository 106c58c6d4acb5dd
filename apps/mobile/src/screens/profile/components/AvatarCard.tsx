/** The player's portrait and name, which opens the avatar editor. */
import Pencil from 'lucide-react-native/icons/pencil';
import moment from 'moment';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { DeferredBox } from '../../../components/DeferredBox';
import { IconButton } from '../../../components/IconButton';
import { Portrait } from '../../../components/people';
import { Typography } from '../../../components/Typography';
import { getAvatarLook } from '../../../data/avatar';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useProfile } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

const PORTRAIT_SIZES = { compact: 60, regular: 80 };

export function AvatarCard(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  const { avatar, displayName, createdAt } = useProfile();
  const look = useMemo(() => getAvatarLook(avatar), [avatar]);
  const size = PORTRAIT_SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <Card className="flex-row items-center gap-3">
      <DeferredBox height={size}>
        <Portrait look={look} size={size} />
      </DeferredBox>
      <View className="flex-1">
        <Typography variant={isCompact ? 'subtitle' : 'title'}>{displayName}</Typography>
        <Typography variant="note" color="muted">
          {t('travellingSince', { date: moment(createdAt).format('MMM YYYY') })}
        </Typography>
      </View>
      <IconButton
        variant="filled"
        icon={Pencil}
        label={t('editAvatar')}
        onPress={() => navigation.navigate('EditAvatar')}
      />
    </Card>
  );
}
