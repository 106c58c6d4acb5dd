/** One option of an avatar part: a colour swatch, or a thumbnail of the avatar wearing it. */
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Avatar } from '../../data/avatar';
import type { Look } from '../../data/types';
import { DeferredBox } from '../DeferredBox';
import { Icon } from '../Icon';
import {
  FIGURE_ASPECT_RATIO,
  HAIR_PALETTE,
  OUTFIT_PALETTE,
  PersonFigure,
  Portrait,
  SKIN_PALETTE,
} from '../people';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZES = { hair: 60, face: 84, outfit: 120 };

interface AvatarOptionProps {
  part: keyof Avatar;
  look: Look;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function ColorSample({ color }: { color: string }): ReactElement {
  return (
    <View
      className="m-0.5 h-9 w-9 rounded-input border border-line"
      style={{ backgroundColor: color }}
    />
  );
}

/** Each choice redraws every thumbnail, so they follow the large preview. */
function OptionPreview({ part, look }: Pick<AvatarOptionProps, 'part' | 'look'>): ReactElement {
  switch (part) {
    case 'hair':
    case 'face':
      return (
        <DeferredBox height={THUMBNAIL_SIZES[part]}>
          <Portrait look={look} size={THUMBNAIL_SIZES[part]} />
        </DeferredBox>
      );
    case 'outfit':
      return (
        <DeferredBox
          height={THUMBNAIL_SIZES.outfit}
          width={THUMBNAIL_SIZES.outfit * FIGURE_ASPECT_RATIO}
        >
          <PersonFigure look={look} height={THUMBNAIL_SIZES.outfit} />
        </DeferredBox>
      );
    case 'hairColor':
      return <ColorSample color={HAIR_PALETTE[look.hairColor].base} />;
    case 'skin':
      return <ColorSample color={SKIN_PALETTE[look.skin].base} />;
    case 'color':
      return <ColorSample color={OUTFIT_PALETTE[look.outfitColor].base} />;
  }
}

export function AvatarOption({
  part,
  look,
  label,
  isSelected,
  onPress,
}: AvatarOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={`rounded-button border-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      onPress={onPress}
    >
      <OptionPreview part={part} look={look} />
      {isSelected && (
        <View className="absolute -right-1.5 -top-1.5 rounded-full bg-accent p-0.5">
          <Icon source={Check} size="small" color="on-accent" />
        </View>
      )}
    </Touchable>
  );
}
