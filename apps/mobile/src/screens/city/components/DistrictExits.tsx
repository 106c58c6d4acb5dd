/** Signposts at the two ends of the street, to the neighbouring districts that are open. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { FloatingButton } from '../../../components/story/FloatingButton';
import { Typography } from '../../../components/Typography';
import { getScene, type Scene, type SceneRect } from '../../../data/scenes';
import { getCity } from '../../../data/story';
import type { District } from '../../../data/types';
import { listOpenDistricts } from '../../../game/story/exploration';
import type { CityFacts } from '../../../game/story/facts';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasOverlap } from '../../../lib/rects';
import { SIZES } from '../../../theme/tokens';

const MAX_WIDTH = 170;
const EDGE_MARGIN = 12;
/** In scene units, from just above the people's markers to just under the header. */
const CANDIDATE_TOPS = [340, 270, 200, 130];

export type StreetEnd = 'left' | 'right';

interface DistrictExitsProps {
  district: District;
  facts: CityFacts;
  scale: number;
  onFocus(rect: SceneRect): void;
  onTravel(districtId: string, entrance: StreetEnd): void;
}

/** Returns the lowest position at which the signpost covers nothing that can be tapped. */
function getExitRect(
  { width: sceneWidth, sprites, sign, gate }: Scene,
  end: StreetEnd,
  scale: number,
): SceneRect {
  const width = (MAX_WIDTH + EDGE_MARGIN) / scale;
  const x = end === 'left' ? 0 : sceneWidth - width;
  const obstacles = [...Object.values(sprites), sign, gate].filter(rect => rect !== null);
  const candidates = CANDIDATE_TOPS.map(y => ({ x, y, width, height: SIZES.target / scale }));
  const freeRect = candidates.find(rect => !obstacles.some(other => hasOverlap(rect, other)));
  return freeRect ?? candidates[candidates.length - 1];
}

export function DistrictExits({
  district,
  facts,
  scale,
  onFocus,
  onTravel,
}: DistrictExitsProps): ReactElement {
  const { t } = useTranslation('city');
  const districts = listOpenDistricts(getCity(district.cityId), facts);
  const index = districts.indexOf(district);

  function renderExit(end: StreetEnd, { id, name }: District): ReactElement {
    const rect = getExitRect(getScene(district.id), end, scale);
    return (
      <FloatingButton
        aria-label={t('districts.walkTo', { name })}
        className="absolute"
        style={{ [end]: EDGE_MARGIN, top: rect.y * scale, maxWidth: MAX_WIDTH }}
        onFocus={() => onFocus(rect)}
        onPress={() => onTravel(id, end === 'left' ? 'right' : 'left')}
      >
        {end === 'left' && <Icon source={ArrowLeft} color="accent" />}
        <Typography variant="label" numberOfLines={2} className="shrink">
          {name}
        </Typography>
        {end === 'right' && <Icon source={ArrowRight} color="accent" />}
      </FloatingButton>
    );
  }

  return (
    <>
      {index > 0 && renderExit('left', districts[index - 1])}
      {index < districts.length - 1 && renderExit('right', districts[index + 1])}
    </>
  );
}
