/** The World Map tab. It reads only the list of cities and the save, never a city's script. */
import Brush from 'lucide-react-native/icons/brush';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayBar } from '../../components/story/OverlayBar';
import type { City } from '../../data/types';
import { getCurrentCity } from '../../game/story/cities';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSaveSelector, useTable } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { findUnheardStoryCity } from '../../store/boss';
import { CityCard } from './components/CityCard';
import { FinaleBanner } from './components/FinaleBanner';
import { JapanMap } from './components/JapanMap';
import { MapShortcut } from './components/MapShortcut';

export function WorldMapScreen(): ReactElement {
  const { t } = useTranslation(['journal', 'writingHub']);
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const [size, handleLayout, viewRef] = useLayoutSize();
  const currentCity = getCurrentCity(useTable('cities'));
  const unheardStoryCity = useSaveSelector(findUnheardStoryCity);
  const [browsedCity, setBrowsedCity] = useState<City | null>(null);
  const selectedCity = browsedCity ?? currentCity;

  function enterCity(city: City): void {
    // With no city browsed, the map follows the journey if this visit opens the next one.
    setBrowsedCity(city === currentCity ? null : city);
    if (unheardStoryCity?.id === city.unlockAfterCityId) {
      // The arrival follows on from the previous Master's story.
      navigation.navigate('BossFight', { cityId: unheardStoryCity.id });
    } else {
      navigation.navigate('City', { cityId: city.id });
    }
  }

  return (
    <View ref={viewRef} testID="world-map" className="flex-1 bg-page" onLayout={handleLayout}>
      {size && (
        <JapanMap
          key={`${size.width}x${size.height}`}
          viewport={size}
          selectedCity={selectedCity}
          onSelect={setBrowsedCity}
          onEnter={enterCity}
        />
      )}
      <OverlayBar edge="top" inset={insets.top}>
        <MapShortcut
          icon={ScrollText}
          label={t('title')}
          onPress={() => navigation.navigate('Journal', { cityId: currentCity.id })}
        />
        <MapShortcut
          icon={Brush}
          label={t('writingHub:title')}
          onPress={() => navigation.navigate('WritingHub')}
        />
      </OverlayBar>
      <OverlayBar edge="bottom">
        <View className="flex-1 gap-2">
          <FinaleBanner />
          <CityCard city={selectedCity} onSelect={setBrowsedCity} onEnter={enterCity} />
        </View>
      </OverlayBar>
    </View>
  );
}
