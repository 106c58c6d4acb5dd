/** The tabs of avatar parts, each with its options drawn on the player's own avatar. */
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  AVATAR_COLORS,
  AVATAR_FACES,
  AVATAR_HAIR_COLORS,
  AVATAR_HAIR_STYLES,
  AVATAR_OUTFITS,
  AVATAR_SKIN_TONES,
  getAvatarLook,
  type Avatar,
} from '../../data/avatar';
import { useTranslation } from '../../i18n/useTranslation';
import { Incremental } from '../Incremental';
import { SegmentedControl } from '../SegmentedControl';
import { ViewSwitcher } from '../ViewSwitcher';
import { AvatarOption } from './AvatarOption';

const TABS = ['hair', 'face', 'outfit', 'color'] as const;
type Tab = (typeof TABS)[number];

const PARTS_BY_TAB: Record<Tab, (keyof Avatar)[]> = {
  hair: ['hairColor', 'hair'],
  face: ['skin', 'face'],
  outfit: ['outfit'],
  color: ['color'],
};

const VALUES_BY_PART: Record<keyof Avatar, readonly (number | string)[]> = {
  hair: [...AVATAR_HAIR_STYLES.keys()],
  hairColor: [...AVATAR_HAIR_COLORS.keys()],
  face: [...AVATAR_FACES.keys()],
  skin: [...AVATAR_SKIN_TONES.keys()],
  outfit: [...AVATAR_OUTFITS.keys()],
  color: AVATAR_COLORS,
};

interface AvatarPartPickerProps {
  avatar: Avatar;
  onChange(avatar: Avatar): void;
}

export const AvatarPartPicker = memo(
  ({ avatar, onChange }: AvatarPartPickerProps): ReactElement => {
    const { t } = useTranslation('onboarding');
    const [tab, setTab] = useState<Tab>('hair');
    return (
      <>
        <View className="px-5">
          <SegmentedControl
            options={TABS.map(value => ({ value, label: t(`avatar.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        <ViewSwitcher>
          <ScrollView
            key={tab}
            className="flex-1"
            contentContainerClassName="gap-3 px-5 py-3"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          >
            <Incremental>
              {PARTS_BY_TAB[tab].map(part => (
                <View
                  key={part}
                  role="radiogroup"
                  aria-label={t(`avatar.parts.${part}`)}
                  className="flex-row flex-wrap justify-center gap-1.5"
                >
                  {VALUES_BY_PART[part].map((value, index) => (
                    <AvatarOption
                      key={value}
                      part={part}
                      look={getAvatarLook({ ...avatar, [part]: value })}
                      label={t('avatar.option', {
                        part: t(`avatar.parts.${part}`),
                        number: index + 1,
                      })}
                      isSelected={avatar[part] === value}
                      onPress={() => onChange({ ...avatar, [part]: value })}
                    />
                  ))}
                </View>
              ))}
            </Incremental>
          </ScrollView>
        </ViewSwitcher>
      </>
    );
  },
);
