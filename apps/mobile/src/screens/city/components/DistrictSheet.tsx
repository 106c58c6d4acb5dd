/** The city's districts in walking order, each with a picture and what is waiting there. */
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Deferred } from '../../../components/Deferred';
import { Icon } from '../../../components/Icon';
import { Incremental } from '../../../components/Incremental';
import { Row } from '../../../components/Row';
import { SceneStill } from '../../../components/story/SceneStill';
import { useCityFacts } from '../../../components/story/useStory';
import { getScene } from '../../../data/scenes';
import { getCharacter, getCity, getDistrict, getQuest } from '../../../data/story';
import type { District } from '../../../data/types';
import { findConversationOffer } from '../../../game/story/exploration';
import type { NextStep } from '../../../game/story/nextStep';
import { isConditionMet } from '../../../game/story/quests';
import { useTranslation } from '../../../i18n/useTranslation';

const THUMBNAIL_SIZE = { width: 56, height: 56 };
const THUMBNAIL_SCALE = 0.11;
/** With a row's padding and border. Keeps the sheet's height while its rows render. */
const MIN_ROW_HEIGHT = THUMBNAIL_SIZE.height + 21;

interface DistrictSheetProps {
  current: District;
  nextStep: NextStep;
  onTravel(districtId: string): void;
  onClose(): void;
}

function Thumbnail({ districtId, isOpen }: { districtId: string; isOpen: boolean }): ReactElement {
  const { startX, height } = getScene(districtId);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-input bg-inset"
      style={THUMBNAIL_SIZE}
    >
      {isOpen ? (
        <Deferred>
          <SceneStill
            districtId={districtId}
            size={THUMBNAIL_SIZE}
            scale={THUMBNAIL_SCALE}
            center={{ x: startX, y: height / 2 }}
          />
        </Deferred>
      ) : (
        <Icon source={Lock} />
      )}
    </View>
  );
}

export function DistrictSheet({
  current,
  nextStep,
  onTravel,
  onClose,
}: DistrictSheetProps): ReactElement {
  const { t } = useTranslation('city');
  const city = getCity(current.cityId);
  const facts = useCityFacts(city.id);

  function describeDistrict({ id, condition, characterIds }: District): string {
    if (condition && !isConditionMet(condition, facts)) {
      return t('districts.locked', { quest: getQuest(condition.questId).title });
    }
    if (id === current.id) {
      return t('districts.current');
    }
    if ('target' in nextStep && nextStep.target.districtId === id) {
      return t('districts.nextStep');
    }
    const count = characterIds.filter(
      characterId => findConversationOffer(getCharacter(characterId), facts)?.marker,
    ).length;
    return count > 0 ? t('districts.news', { count }) : t('districts.noNews');
  }

  return (
    <BottomSheet title={city.name} onClose={onClose}>
      <View style={{ minHeight: city.districtIds.length * MIN_ROW_HEIGHT }}>
        <Incremental batchSize={city.districtIds.length}>
          {city.districtIds.map(getDistrict).map(district => {
            const isOpen = isConditionMet(district.condition, facts);
            return (
              <Row
                key={district.id}
                title={district.name}
                detail={describeDistrict(district)}
                color={isOpen ? 'ink' : 'muted'}
                leading={<Thumbnail districtId={district.id} isOpen={isOpen} />}
                onPress={isOpen ? () => onTravel(district.id) : undefined}
              />
            );
          })}
        </Incremental>
      </View>
    </BottomSheet>
  );
}
