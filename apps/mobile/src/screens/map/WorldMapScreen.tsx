/** The World Map tab. It reads only the list of cities and the save, never a city's script. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayBar } from '../../components/story/OverlayBar';
import type { City } from '../../data/types';
import { getCurrentCity } from '../../game/story/cities';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSaveSelector } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { findUnheardStoryCity } from '../../store/boss';
import { CityCard } from './components/CityCard';
import { FinaleBanner } from './components/FinaleBanner';
import { JapanMap } from './components/JapanMap';
import { MapShortcuts } from './components/MapShortcuts';

export function WorldMapScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [size, handleLayout, viewRef] = useLayoutSize();
  const currentCity = useSaveSelector(save => getCurrentCity(save.getTable('cities')));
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
      <MapShortcuts currentCityId={currentCity.id} />
      <OverlayBar edge="bottom">
        <View className="flex-1 gap-2">
          <FinaleBanner />
          <CityCard city={selectedCity} onSelect={setBrowsedCity} onEnter={enterCity} />
        </View>
      </OverlayBar>
    </View>
  );
}
