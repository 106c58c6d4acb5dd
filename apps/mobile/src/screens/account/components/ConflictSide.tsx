/** One of the two saves in a conflict, with the button that keeps it. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon, type IconSource } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { isLearned, type ItemProgress } from '../../../game/review/schedule';
import type { CityProgress } from '../../../game/story/cities';
import { useTranslation } from '../../../i18n/useTranslation';

interface ConflictSideProps {
  icon: IconSource;
  title: string;
  displayName: string;
  items: ItemProgress[];
  cities: CityProgress[];
  actionLabel: string;
  onChoose(): void;
}

export function ConflictSide({
  icon,
  title,
  displayName,
  items,
  cities,
  actionLabel,
  onChoose,
}: ConflictSideProps): ReactElement {
  const { t } = useTranslation('sync');
  const learnedCount = items.filter(isLearned).length;
  const details = [
    t('conflict.collected', { count: items.filter(item => item.collected).length }),
    t('conflict.seals', { count: cities.filter(city => city.sealEarned).length }),
    displayName,
  ];
  return (
    <View role="group" aria-label={title} className="flex-1 gap-3">
      <View className="grow items-center rounded-card border border-line px-2 py-3">
        <View className="flex-row items-center gap-1.5 pb-1">
          <Icon source={icon} size="small" />
          <Typography variant="label" className="shrink">
            {title}
          </Typography>
        </View>
        <Typography variant="headline">{learnedCount}</Typography>
        <Typography variant="note" className="pb-2 text-center">
          {t('conflict.learned', { count: learnedCount })}
        </Typography>
        <Typography variant="note" color="muted" className="text-center">
          {details.join('\n')}
        </Typography>
      </View>
      <Button isSmall variant="secondary" label={actionLabel} onPress={onChoose} />
    </View>
  );
}
