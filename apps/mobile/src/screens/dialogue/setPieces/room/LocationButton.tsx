/** A location to search. A marker covers it, and a dashed outline shows that it was empty. */
import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { Point } from '../../../../data/glyphs';
import type { RoomLocation } from '../../../../data/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SIZES } from '../../../../theme/tokens';
import { QuestionMark } from '../canvas/ReactionBubble';
import { CanvasButton } from '../canvas/Sprite';

export const LOCATION_CENTERS: Record<RoomLocation, Point> = {
  'on-desk': { x: 72, y: 75 },
  'under-desk': { x: 72, y: 127 },
  'on-chair': { x: 152, y: 95 },
  'under-chair': { x: 152, y: 141 },
  'on-box': { x: 87, y: 173 },
  'in-box': { x: 82, y: 217 },
  'in-bag': { x: 180, y: 217 },
  'in-front-of-tv': { x: 240, y: 168 },
  'behind-tv': { x: 284, y: 94 },
};

interface LocationButtonProps {
  location: RoomLocation;
  isEmpty: boolean;
  disabled: boolean;
  onPress(): void;
}

export function LocationButton({
  location,
  isEmpty,
  ...buttonProps
}: LocationButtonProps): ReactElement {
  const { t } = useTranslation('setPieces');
  const name = t(`room.locations.${location}`);
  return (
    <CanvasButton
      testID={`location-${location}`}
      aria-label={isEmpty ? t('room.wrong', { location: name }) : name}
      width={SIZES.target}
      height={SIZES.target}
      {...LOCATION_CENTERS[location]}
      {...buttonProps}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox="-22 -22 44 44">
        {isEmpty ? (
          <Circle
            r={14}
            fill="#2F1D17"
            fillOpacity={0.4}
            stroke="#FFFFFF"
            strokeWidth={2}
            strokeDasharray="5 3.8"
          />
        ) : (
          <>
            <Circle cy={1.5} r={13} fill="#2A204A" opacity={0.22} />
            <Circle r={13} fill="#FFFDF6" />
            <QuestionMark color="#C4503C" />
          </>
        )}
      </Svg>
    </CanvasButton>
  );
}
