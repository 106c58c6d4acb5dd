/** A city: the current district's scene, under a header and the quest panel. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Deferred } from '../../components/Deferred';
import { useCityFacts, useCityProgress } from '../../components/story/useStory';
import { ViewSwitcher } from '../../components/ViewSwitcher';
import { getCharacter, getCity, getDistrict } from '../../data/story';
import {
  findConversationOffer,
  findPendingArrivalId,
  listOpenDistricts,
} from '../../game/story/exploration';
import { getNextStep, getStepTarget, type SceneTarget } from '../../game/story/nextStep';
import { isGateOpen, type QuestStatus } from '../../game/story/quests';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSave } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { enterDistrict, getCityFacts } from '../../store/story';
import { CityHeader } from './components/CityHeader';
import { DistrictScene, type SceneEntrance } from './components/DistrictScene';
import { DistrictSheet } from './components/DistrictSheet';
import { GateSheet } from './components/GateSheet';
import { PersonSheet } from './components/PersonSheet';
import { QuestDoneSheet } from './components/QuestDoneSheet';
import { QuestPanel } from './components/QuestPanel';
import { QuestSheet } from './components/QuestSheet';
import { useAutomaticGuide } from './useAutomaticGuide';

type Sheet = { kind: 'districts' | 'quests' | 'gate' } | { kind: 'person'; characterId: string };

export function CityScreen({ route }: StaticScreenProps<{ cityId: string }>): ReactElement {
  const navigation = useStackNavigation();
  const save = useSave();
  const city = getCity(route.params.cityId);
  const facts = useCityFacts(city.id);
  const progress = useCityProgress(city.id);
  // The screen fills the frame, so the first render needs no measuring.
  const size = useSafeAreaFrame();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [entrance, setEntrance] = useState<SceneEntrance>('start');
  const [guideTarget, setGuideTarget] = useState<SceneTarget | null>(null);
  const [trackedQuestId, setTrackedQuestId] = useState<string>();

  const openDistricts = listOpenDistricts(city, facts);
  const district = openDistricts.find(({ id }) => id === progress.districtId) ?? openDistricts[0];
  const nextStep = getNextStep(city, facts, progress.state === 'cleared', trackedQuestId);
  // On a first visit, the arrival covers the street.
  const isSeenFirst = nextStep.kind !== 'arrival';
  const closeSheet = (): void => setSheet(null);
  useDoubleTapGuard(district.id);
  useAutomaticGuide(nextStep, district.id, setGuideTarget);

  useEffect(() => {
    const conversationId = findPendingArrivalId(city, getCityFacts(save, city.id));
    if (conversationId !== undefined) {
      navigation.navigate('Dialogue', { conversationId });
    }
  }, [city, navigation, save]);

  function openConversation(conversationId: string): void {
    closeSheet();
    navigation.navigate('Dialogue', { conversationId });
  }

  function travelToDistrict(districtId: string, nextEntrance: SceneEntrance = 'start'): void {
    closeSheet();
    setGuideTarget(null);
    if (districtId !== district.id) {
      setEntrance(nextEntrance);
      enterDistrict(save, getDistrict(districtId));
    }
  }

  function guideToTarget(target: SceneTarget): void {
    travelToDistrict(target.districtId);
    // A new object pans the scene again, even when the target is the same.
    setGuideTarget({ ...target });
  }

  function trackQuest({ quest, stepIndex }: QuestStatus): void {
    setTrackedQuestId(quest.id);
    guideToTarget(getStepTarget(quest.steps[stepIndex]));
  }

  function followNextStep(): void {
    if (nextStep.kind === 'arrival') {
      openConversation(nextStep.conversationId);
    } else if (nextStep.kind === 'cleared') {
      navigation.popToTop();
    } else {
      guideToTarget(nextStep.target);
    }
  }

  function talkToPerson(characterId: string): void {
    const offer = findConversationOffer(getCharacter(characterId), facts);
    if (offer) {
      openConversation(offer.conversationId);
    } else {
      setSheet({ kind: 'person', characterId });
    }
  }

  function enterGate(): void {
    if (isGateOpen(city, facts)) {
      navigation.navigate('BossFight', { cityId: city.id });
    } else {
      setSheet({ kind: 'gate' });
    }
  }

  function activateTarget({ kind, id }: SceneTarget): void {
    // A sheet that was opened during the avatar's walk would cover the next screen.
    closeSheet();
    setGuideTarget(null);
    if (kind === 'person') {
      talkToPerson(id);
    } else if (kind === 'sign') {
      navigation.navigate('Sign', { signId: id });
    } else if (kind === 'gate') {
      enterGate();
    }
  }

  return (
    <View testID="city" className="flex-1 bg-page">
      <ViewSwitcher>
        <Deferred
          key={`${district.id} ${size.width}x${size.height}`}
          phase={isSeenFirst ? 'update' : 'both'}
        >
          <DistrictScene
            district={district}
            facts={facts}
            viewport={size}
            entrance={entrance}
            guideTarget={guideTarget?.districtId === district.id ? guideTarget : null}
            onActivate={activateTarget}
            onTravel={travelToDistrict}
          />
        </Deferred>
      </ViewSwitcher>
      <Deferred>
        <CityHeader district={district} onOpenDistricts={() => setSheet({ kind: 'districts' })} />
        <QuestPanel
          city={city}
          nextStep={nextStep}
          districtId={district.id}
          onOpenQuests={() => setSheet({ kind: 'quests' })}
          onFollow={followNextStep}
        />
      </Deferred>
      <QuestDoneSheet city={city} isPaused={sheet !== null} />
      {sheet?.kind === 'districts' && (
        <DistrictSheet
          current={district}
          nextStep={nextStep}
          onTravel={travelToDistrict}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'quests' && (
        <QuestSheet
          city={city}
          onTrack={trackQuest}
          onReplay={openConversation}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'gate' && (
        <GateSheet city={city} onFollow={followNextStep} onClose={closeSheet} />
      )}
      {sheet?.kind === 'person' && (
        <PersonSheet characterId={sheet.characterId} onClose={closeSheet} />
      )}
    </View>
  );
}
