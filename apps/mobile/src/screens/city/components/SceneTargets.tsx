/** The gate, sign, objects and people of a district, from back to front, with their markers. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIGURE_HEIGHT, getTargetRect } from '../../../components/story/sceneGeometry';
import { SignLettering } from '../../../components/story/SignLettering';
import { StandingFigure } from '../../../components/story/StandingFigure';
import { getItem } from '../../../data/items';
import { getScene, type SceneRect } from '../../../data/scenes';
import { getCharacter, getCity, getSign } from '../../../data/story';
import type { Character, District, SceneObject } from '../../../data/types';
import {
  findConversationOffer,
  getSignState,
  listVisibleObjects,
} from '../../../game/story/exploration';
import type { CityFacts } from '../../../game/story/facts';
import type { SceneTarget } from '../../../game/story/nextStep';
import { isGateOpen } from '../../../game/story/quests';
import { useIncrementalCount } from '../../../hooks/useIncrementalCount';
import { useSaveSelector } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasOverlap } from '../../../lib/rects';
import { readCityProgress } from '../../../store/story';
import { ObjectSprite } from './ObjectSprite';
import type { MarkerKind } from './SceneMarker';
import { TargetButton } from './TargetButton';
import type { ObjectTap } from './useObjectTap';

/** How much shorter than an adult a child is drawn, in scene units. */
const CHILD_HEADROOM = 34;
/** The first pass renders only the targets in `initialView`. */
const RENDER_PASS_COUNT = 2;

interface SceneTargetsProps {
  district: District;
  facts: CityFacts;
  scale: number;
  /** In scene units. */
  initialView: SceneRect;
  guideTarget: SceneTarget | null;
  /** The id of the target that the avatar last walked to. */
  approachedId: string | null;
  objectTap: ObjectTap | null;
  onPress(target: SceneTarget): void;
  onFocus(rect: SceneRect): void;
}

interface TargetAppearance {
  label: string;
  marker?: MarkerKind | null;
  headroom?: number;
  children?: ReactNode;
}

/** The zIndex keeps the targets' own stacking order under the avatar and the tooltip. */
const styles = StyleSheet.create({ stack: { zIndex: 0, pointerEvents: 'box-none' } });

export function SceneTargets({
  district,
  facts,
  scale,
  initialView,
  guideTarget,
  approachedId,
  objectTap,
  onPress,
  onFocus,
}: SceneTargetsProps): ReactElement {
  const { t } = useTranslation('city');
  const city = getCity(district.cityId);
  const scene = getScene(district.id);
  // Not `useCityProgress`, which would render every target again when the district changes.
  const sealEarned = useSaveSelector(save => readCityProgress(save, city.id).sealEarned);
  const isComplete = useIncrementalCount(RENDER_PASS_COUNT, 1, 1) === RENDER_PASS_COUNT;

  function renderTarget(
    kind: SceneTarget['kind'],
    id: string,
    appearance: TargetAppearance,
  ): ReactNode {
    const target = { kind, id, districtId: district.id };
    const rect = getTargetRect(target);
    const isGuided = guideTarget?.kind === kind && guideTarget.id === id;
    if (!isComplete && !hasOverlap(rect, initialView)) {
      return null;
    }
    return (
      <TargetButton
        key={id}
        {...appearance}
        testID={`${kind}-${id}`}
        rect={rect}
        scale={scale}
        marker={isGuided ? 'guide' : appearance.marker}
        onPress={() => onPress(target)}
        onFocus={() => onFocus(rect)}
      />
    );
  }

  function renderGate(): ReactNode {
    const appearance: TargetAppearance = isGateOpen(city, facts)
      ? { label: t('gate.open'), marker: sealEarned ? null : 'boss' }
      : { label: t('gate.closed'), marker: 'locked' };
    return renderTarget('gate', city.bossId, appearance);
  }

  function renderSign(signId: string): ReactElement {
    const state = getSignState(getSign(signId), facts);
    const marker = state === 'paintable' ? 'sign' : null;
    return (
      <>
        <SignLettering signId={signId} scale={scale} />
        {renderTarget('sign', signId, { label: t(`sign.labels.${state}`), marker })}
      </>
    );
  }

  function renderObject({ id, sprite, itemId, reaction, condition }: SceneObject): ReactNode {
    return renderTarget('object', id, {
      label: getItem(itemId).meanings[0],
      children: (
        <ObjectSprite
          sprite={scene.sprites[sprite]}
          scale={scale}
          reaction={reaction}
          hasSparkle={condition === null && !facts.foundObjectIds.includes(id)}
          tap={objectTap?.object.id === id ? objectTap : null}
        />
      ),
    });
  }

  function renderPerson(character: Character, index: number): ReactNode {
    const { id, name, job, look } = character;
    const marker = findConversationOffer(character, facts)?.marker;
    return renderTarget('person', id, {
      label: t(`person.labels.${marker ?? 'idle'}`, { name, job }),
      marker,
      headroom: look.body === 'girl' || look.body === 'boy' ? CHILD_HEADROOM : 0,
      children: (
        <StandingFigure
          look={look}
          height={FIGURE_HEIGHT * scale}
          facing={index % 2 === 0 ? 'right' : 'left'}
          expression={id === approachedId ? 'happy' : 'neutral'}
        />
      ),
    });
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.stack]}>
      {scene.gate !== null && renderGate()}
      {district.signId !== null && renderSign(district.signId)}
      {listVisibleObjects(district, facts).map(renderObject)}
      {district.characterIds.map(getCharacter).map(renderPerson)}
    </View>
  );
}
