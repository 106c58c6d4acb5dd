/** Collects one item, and then turns into a mark that says so. */
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSaveSelector } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { isCollected } from '../../store/collection';
import { MOTION } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Typography } from '../Typography';
import { useCollect } from './useCollect';

const MARK_ENTRANCE = ZoomIn.duration(MOTION.shortMs);

interface CollectButtonProps {
  itemId: string;
  isSmall?: boolean;
}

export function CollectButton({ itemId, isSmall = false }: CollectButtonProps): ReactElement {
  const { t } = useTranslation('japanese');
  const collect = useCollect();
  const isItemCollected = useSaveSelector(save => isCollected(save, itemId));
  const [wasCollectedOnMount] = useState(isItemCollected);
  if (!isItemCollected) {
    return (
      <Button
        label={t('collect')}
        icon={Plus}
        variant={isSmall ? 'secondary' : 'primary'}
        isSmall={isSmall}
        onPress={() => collect([itemId])}
      />
    );
  }
  return (
    <Animated.View entering={wasCollectedOnMount ? undefined : MARK_ENTRANCE}>
      <View
        aria-live="polite"
        className={`flex-row items-center justify-center gap-1.5 rounded-button bg-reward-tint px-2.5 ${isSmall ? 'min-h-target' : 'min-h-control'}`}
      >
        <Icon source={Check} size={isSmall ? 'small' : 'medium'} color="reward-ink" />
        <Typography variant={isSmall ? 'label' : 'strong'} color="reward-ink">
          {t('collected')}
        </Typography>
      </View>
    </Animated.View>
  );
}
