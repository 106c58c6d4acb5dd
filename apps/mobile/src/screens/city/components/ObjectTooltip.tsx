/** The word for a tapped object, in a bubble that points at the object and stays on screen. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Badge } from '../../../components/Badge';
import { JapaneseWord } from '../../../components/japanese/JapaneseWord';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { scaleRect } from '../../../components/story/sceneGeometry';
import { Typography } from '../../../components/Typography';
import { getItem } from '../../../data/items';
import type { SceneRect } from '../../../data/sceneTypes';
import type { Size } from '../../../hooks/useLayoutSize';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADII, SHADOWS } from '../../../theme/tokens';
import type { ObjectTap } from './useObjectTap';

const WIDTH = 264;
const SCREEN_MARGIN = 12;
const TAIL_SIZE = 16;
/** The bubble goes under an object whose top is above this fraction of the screen's height. */
const MIN_TOP_FRACTION = 0.4;
/** Under a tall object, the bubble starts no lower than this fraction, clear of the quest panel. */
const MAX_TOP_FRACTION = 0.55;

interface ObjectTooltipProps {
  tap: ObjectTap;
  rect: SceneRect;
  scale: number;
  viewport: Size;
}

export function ObjectTooltip({ tap, rect, scale, viewport }: ObjectTooltipProps): ReactElement {
  const { t } = useTranslation('city');
  const word = getItem(tap.object.itemId);
  const frame = scaleRect(rect, scale);
  const centerX = frame.left + frame.width / 2;
  const left = clamp(
    centerX - WIDTH / 2,
    tap.cameraLeft + SCREEN_MARGIN,
    tap.cameraLeft + viewport.width - SCREEN_MARGIN - WIDTH,
  );
  const isAbove = frame.top > viewport.height * MIN_TOP_FRACTION;
  const anchor = isAbove
    ? { bottom: viewport.height - frame.top + TAIL_SIZE }
    : { top: Math.min(frame.top + frame.height + TAIL_SIZE, viewport.height * MAX_TOP_FRACTION) };
  const tail = {
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    left: clamp(centerX - left - TAIL_SIZE / 2, RADII.card, WIDTH - RADII.card - TAIL_SIZE),
    [isAbove ? 'bottom' : 'top']: -TAIL_SIZE / 2,
    transform: [{ rotate: '45deg' }],
  };

  return (
    <View
      testID="object-tooltip"
      className="absolute gap-1 rounded-card bg-raised py-3 pl-4 pr-3"
      style={[anchor, { left, width: WIDTH, boxShadow: SHADOWS.floating }]}
    >
      <View className="absolute bg-raised" style={tail} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {word.kind === 'word' && <JapaneseWord word={word} aids="all" />}
        </View>
        {word.audio !== null && <SpeakerButton path={word.audio} />}
      </View>
      <View className="flex-row items-center gap-2">
        <Typography variant="strong" className="flex-1">
          {word.meanings.join('; ')}
        </Typography>
        <Badge
          label={t(tap.isNewWord ? 'object.new' : 'object.collected')}
          tone={tap.isNewWord ? 'reward' : 'neutral'}
        />
      </View>
    </View>
  );
}
