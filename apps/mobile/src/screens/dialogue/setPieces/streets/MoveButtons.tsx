/** The buttons that walk one block. Their arrows turn with the avatar, to match the map. */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Touchable } from '../../../../components/Touchable';
import { Typography } from '../../../../components/Typography';
import type { StreetMove } from '../../../../data/types';
import { getHeadingDegrees, type Route } from '../../../../game/setPieces/streets';
import { useTranslation } from '../../../../i18n/useTranslation';

const BUTTONS = [
  { move: 'left', icon: CornerUpLeft },
  { move: 'straight', icon: ArrowUp },
  { move: 'right', icon: CornerUpRight },
] as const;

interface MoveButtonsProps {
  route: Route;
  onMove(move: StreetMove): void;
  onReset(): void;
}

export function MoveButtons({ route, onMove, onReset }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation('setPieces');
  const rotation = { transform: [{ rotate: `${getHeadingDegrees(route.position.heading)}deg` }] };
  return (
    <View className="flex-row items-center gap-1.5">
      {BUTTONS.map(({ move, icon }) => (
        <Touchable
          key={move}
          testID={`move-${move}`}
          accessibilityHint={t('streets.moveHint')}
          className="flex-1 items-center self-stretch rounded-button bg-accent-tint py-2"
          onPress={() => onMove(move)}
        >
          <View style={rotation}>
            <Icon source={icon} color="accent" />
          </View>
          <Typography variant="label" className="text-center">
            {t(`streets.moves.${move}`)}
          </Typography>
        </Touchable>
      ))}
      <IconButton
        icon={RotateCcw}
        label={t('streets.reset')}
        variant="filled"
        disabled={route.waypoints.length === 1}
        onPress={() => onReset()}
      />
    </View>
  );
}
