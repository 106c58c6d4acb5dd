/** The drawn map that pans, with the road walked so far, the city nodes and the avatar. */
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Deferred } from '../../../components/Deferred';
import { CameraLayer, CameraView } from '../../../components/story/CameraView';
import { scalePoint } from '../../../components/story/sceneGeometry';
import { SceneTiles } from '../../../components/story/SceneTiles';
import { StandingFigure } from '../../../components/story/StandingFigure';
import { useCamera } from '../../../components/story/useCamera';
import { getAvatarLook } from '../../../data/avatar';
import type { ScenePoint } from '../../../data/sceneTypes';
import { listCities } from '../../../data/story';
import type { City } from '../../../data/types';
import { getCityProgress, getCurrentCity, listReachedCities } from '../../../game/story/cities';
import type { Size } from '../../../hooks/useLayoutSize';
import { useProfile, useTable } from '../../../hooks/useSave';
import { usePalette, useThemeName } from '../../../theme/usePalette';
import { CITY_ARTWORK, MAP_SIZE, MAP_TILES } from '../mapArtwork';
import { CityNode, NODE_WIDTH } from './CityNode';

/** The selected city sits above and right of centre: clear of the card, with the road ahead in view. */
const VIEW_OFFSET = { x: -40, y: 100 };
const AVATAR_HEIGHT = 84;
const AVATAR_OFFSET = { x: 33, y: -56 };

interface JapanMapProps {
  viewport: Size;
  selectedCity: City;
  onSelect(city: City): void;
  onEnter(city: City): void;
}

const styles = StyleSheet.create({ avatar: { position: 'absolute', pointerEvents: 'none' } });

export function JapanMap({
  viewport,
  selectedCity,
  onSelect,
  onEnter,
}: JapanMapProps): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();
  const { avatar } = useProfile();
  const progressTable = useTable('cities');
  const reachedCities = listReachedCities(progressTable);
  const scale = Math.max(1, viewport.width / MAP_SIZE.width, viewport.height / MAP_SIZE.height);
  const size = { width: MAP_SIZE.width * scale, height: MAP_SIZE.height * scale };

  function getPosition(city: City, offset: ScenePoint = { x: 0, y: 0 }): ScenePoint {
    const { x, y } = scalePoint(CITY_ARTWORK[city.id].position, scale);
    return { x: x + offset.x, y: y + offset.y };
  }

  const camera = useCamera(viewport, size, getPosition(selectedCity, VIEW_OFFSET));
  const panToCity = useEffectEvent((city: City) =>
    camera.centerOnPoint(getPosition(city, VIEW_OFFSET)),
  );
  useEffect(() => panToCity(selectedCity), [selectedCity]);

  function isInInitialView(city: City): boolean {
    const distance = Math.abs(getPosition(city).x - camera.initialLeft - viewport.width / 2);
    return distance < (viewport.width + NODE_WIDTH) / 2;
  }

  function handleCityPress(city: City): void {
    if (camera.isDragRelease()) {
      return;
    }
    if (reachedCities.includes(city)) {
      onEnter(city);
    } else {
      onSelect(city);
    }
  }

  const roads = reachedCities.flatMap(city => CITY_ARTWORK[city.id].road ?? []);
  const avatarPosition = getPosition(getCurrentCity(progressTable), AVATAR_OFFSET);
  return (
    <CameraView camera={camera} backgroundColor={palette.inset}>
      <CameraLayer camera={camera} size={size}>
        <SceneTiles tiles={MAP_TILES[themeName]} scale={scale} />
        <Deferred>
          <SceneTiles tiles={roads} scale={scale} tintColor={palette.ink} />
        </Deferred>
        {listCities().map(city => (
          <Deferred key={city.id} phase={isInInitialView(city) ? 'update' : 'both'}>
            <CityNode
              city={city}
              progress={getCityProgress(city, progressTable)}
              position={getPosition(city)}
              isSelected={city === selectedCity}
              onPress={() => handleCityPress(city)}
              onFocus={() => camera.revealPoint(getPosition(city))}
            />
          </Deferred>
        ))}
        <Deferred>
          <View style={[styles.avatar, { left: avatarPosition.x, top: avatarPosition.y }]}>
            <StandingFigure
              look={getAvatarLook(avatar)}
              height={AVATAR_HEIGHT}
              facing="left"
              expression="happy"
            />
          </View>
        </Deferred>
      </CameraLayer>
    </CameraView>
  );
}
