/** The selected city: what it teaches, and the way in or what opens it. Arrows step along the route. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useCityProgress } from '../../../components/story/useStory';
import { Typography } from '../../../components/Typography';
import { getCity, listCities } from '../../../data/story';
import type { City } from '../../../data/types';
import { findNextCity } from '../../../game/story/cities';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';
import { SHADOWS } from '../../../theme/tokens';

const STEP_ICONS = { previous: ChevronLeft, next: ChevronRight };

interface CityCardProps {
  city: City;
  onSelect(city: City): void;
  onEnter(city: City): void;
}

export function CityCard({ city, onSelect, onEnter }: CityCardProps): ReactElement {
  const { t } = useTranslation('map');
  const isCompact = useIsCompact();
  const { state } = useCityProgress(city.id);
  const previousCity =
    city.unlockAfterCityId === null ? undefined : getCity(city.unlockAfterCityId);

  function renderStepButton(
    direction: keyof typeof STEP_ICONS,
    destination: City | undefined,
  ): ReactElement {
    return (
      <IconButton
        icon={STEP_ICONS[direction]}
        label={t(direction)}
        variant="filled"
        disabled={!destination}
        onPress={() => destination && onSelect(destination)}
      />
    );
  }

  return (
    <View
      className={`rounded-card bg-raised ${isCompact ? 'gap-1.5 p-3' : 'gap-3 p-4'}`}
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <Typography variant="badge" color="muted">
            {t('position', {
              number: city.order,
              total: listCities().length,
              level: city.jlptLevel,
            })}
          </Typography>
          <Typography role="heading" variant="title">
            {`${city.name} ${city.nameJp}`}
          </Typography>
        </View>
        {renderStepButton('previous', previousCity)}
        {renderStepButton('next', findNextCity(city.id))}
      </View>
      <Typography variant={isCompact ? 'note' : 'body'} color="muted">
        {city.summary}
      </Typography>
      {state === 'locked' && previousCity ? (
        <View
          className={`flex-row items-center gap-3 rounded-button bg-inset px-3 ${isCompact ? 'min-h-target' : 'min-h-control'}`}
        >
          <Icon source={Lock} />
          <Typography variant="label" className="flex-1">
            {t('locked', { name: previousCity.name })}
          </Typography>
        </View>
      ) : (
        <Button
          label={t('enter', { name: city.name })}
          isSmall={isCompact}
          onPress={() => onEnter(city)}
        />
      )}
    </View>
  );
}
