/** The World Map's artwork, which `npm run art:map` renders. Lengths are map units. */
import type { ImageSourcePropType } from 'react-native';
import dark0 from '../../../assets/map/dark-0.webp';
import dark1 from '../../../assets/map/dark-1.webp';
import dark2 from '../../../assets/map/dark-2.webp';
import dark3 from '../../../assets/map/dark-3.webp';
import himejiLandmark from '../../../assets/map/landmark-himeji.webp';
import kanazawaLandmark from '../../../assets/map/landmark-kanazawa.webp';
import kumamotoLandmark from '../../../assets/map/landmark-kumamoto.webp';
import kyotoLandmark from '../../../assets/map/landmark-kyoto.webp';
import nagoyaLandmark from '../../../assets/map/landmark-nagoya.webp';
import odawaraLandmark from '../../../assets/map/landmark-odawara.webp';
import osakaLandmark from '../../../assets/map/landmark-osaka.webp';
import tokyoLandmark from '../../../assets/map/landmark-tokyo.webp';
import layout from '../../../assets/map/layout.json';
import light0 from '../../../assets/map/light-0.webp';
import light1 from '../../../assets/map/light-1.webp';
import light2 from '../../../assets/map/light-2.webp';
import light3 from '../../../assets/map/light-3.webp';
import himejiRoad from '../../../assets/map/road-himeji.webp';
import kanazawaRoad from '../../../assets/map/road-kanazawa.webp';
import kumamotoRoad from '../../../assets/map/road-kumamoto.webp';
import kyotoRoad from '../../../assets/map/road-kyoto.webp';
import nagoyaRoad from '../../../assets/map/road-nagoya.webp';
import odawaraRoad from '../../../assets/map/road-odawara.webp';
import osakaRoad from '../../../assets/map/road-osaka.webp';
import type { ScenePoint, SceneTile } from '../../data/sceneTypes';
import type { ThemeName } from '../../theme/tokens';

interface CityArtwork {
  position: ScenePoint;
  landmark: ImageSourcePropType;
  /** The brush stroke from the previous city. */
  road: SceneTile | null;
}

function createTiles(sources: ImageSourcePropType[]): SceneTile[] {
  return layout.tiles.map((rect, index) => ({ ...rect, source: sources[index] }));
}

export const MAP_SIZE = { width: layout.width, height: layout.height };

export const MAP_TILES: Record<ThemeName, SceneTile[]> = {
  light: createTiles([light0, light1, light2, light3]),
  dark: createTiles([dark0, dark1, dark2, dark3]),
};

/** By city id. */
export const CITY_ARTWORK: Record<string, CityArtwork> = {
  tokyo: { position: layout.cities.tokyo, landmark: tokyoLandmark, road: null },
  odawara: {
    position: layout.cities.odawara,
    landmark: odawaraLandmark,
    road: { ...layout.roads.odawara, source: odawaraRoad },
  },
  nagoya: {
    position: layout.cities.nagoya,
    landmark: nagoyaLandmark,
    road: { ...layout.roads.nagoya, source: nagoyaRoad },
  },
  kanazawa: {
    position: layout.cities.kanazawa,
    landmark: kanazawaLandmark,
    road: { ...layout.roads.kanazawa, source: kanazawaRoad },
  },
  kyoto: {
    position: layout.cities.kyoto,
    landmark: kyotoLandmark,
    road: { ...layout.roads.kyoto, source: kyotoRoad },
  },
  osaka: {
    position: layout.cities.osaka,
    landmark: osakaLandmark,
    road: { ...layout.roads.osaka, source: osakaRoad },
  },
  himeji: {
    position: layout.cities.himeji,
    landmark: himejiLandmark,
    road: { ...layout.roads.himeji, source: himejiRoad },
  },
  kumamoto: {
    position: layout.cities.kumamoto,
    landmark: kumamotoLandmark,
    road: { ...layout.roads.kumamoto, source: kumamotoRoad },
  },
};
