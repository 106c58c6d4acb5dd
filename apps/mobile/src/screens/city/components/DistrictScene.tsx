/** One district's street: parallax layers, everything that can be tapped, and the avatar. */
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Deferred } from '../../../components/Deferred';
import { CameraLayer, CameraView } from '../../../components/story/CameraView';
import {
  FIGURE_WIDTH,
  getCenter,
  getTargetRect,
  scalePoint,
} from '../../../components/story/sceneGeometry';
import { SceneTiles } from '../../../components/story/SceneTiles';
import { useCamera } from '../../../components/story/useCamera';
import { getScene, type SceneRect } from '../../../data/scenes';
import type { District } from '../../../data/types';
import type { CityFacts } from '../../../game/story/facts';
import type { SceneTarget } from '../../../game/story/nextStep';
import type { Size } from '../../../hooks/useLayoutSize';
import { DistrictExits, type StreetEnd } from './DistrictExits';
import { ObjectTooltip } from './ObjectTooltip';
import { SceneTargets } from './SceneTargets';
import { StreetSurface } from './StreetSurface';
import { useObjectTap } from './useObjectTap';
import { WalkingAvatar, type AvatarHandle } from './WalkingAvatar';

/** Where the avatar stands when the district opens. */
export type SceneEntrance = 'start' | StreetEnd;

interface DistrictSceneProps {
  district: District;
  /** A prop, not a subscription, so that a change renders the scene in the background. */
  facts: CityFacts;
  viewport: Size;
  entrance: SceneEntrance;
  /** The scene pans to this target and puts an arrow over it. */
  guideTarget: SceneTarget | null;
  /** Called at once for an object, and for anything else when the avatar has reached it. */
  onActivate(target: SceneTarget): void;
  onTravel(districtId: string, entrance: StreetEnd): void;
}

export function DistrictScene({
  district,
  facts,
  viewport,
  entrance,
  guideTarget,
  onActivate,
  onTravel,
}: DistrictSceneProps): ReactElement {
  const scene = getScene(district.id);
  const scale = viewport.height / scene.height;
  const size = { width: scene.width * scale, height: viewport.height };
  const entranceX = { start: scene.startX, left: scene.walkLine.minX, right: scene.walkLine.maxX }[
    entrance
  ];
  const camera = useCamera(viewport, size, { x: entranceX * scale, y: 0 });
  const avatar = useRef<AvatarHandle>(null);
  const [approachedId, setApproachedId] = useState<string | null>(null);
  const { objectTap, tapObject, dismissTooltip } = useObjectTap(district);
  const initialView = {
    x: camera.initialLeft / scale,
    y: 0,
    width: viewport.width / scale,
    height: scene.height,
  };

  const panToTarget = useEffectEvent((target: SceneTarget) => {
    const center = getCenter(getTargetRect(target));
    dismissTooltip();
    avatar.current?.walkToPosition(center.x, FIGURE_WIDTH);
    camera.centerOnPoint(scalePoint(center, scale));
  });
  useEffect(() => {
    if (guideTarget) {
      panToTarget(guideTarget);
    }
  }, [guideTarget]);

  function revealRect(rect: SceneRect): void {
    camera.revealPoint(scalePoint(getCenter(rect), scale));
  }

  function handleTargetPress(target: SceneTarget): void {
    if (camera.isDragRelease()) {
      return;
    }
    const { x } = getCenter(getTargetRect(target));
    const object = district.objects.find(({ id }) => id === target.id);
    setApproachedId(target.id);
    if (object) {
      tapObject(object, camera.left.get());
      avatar.current?.walkToPosition(x, FIGURE_WIDTH);
      onActivate(target);
    } else {
      dismissTooltip();
      avatar.current?.walkToPosition(x, FIGURE_WIDTH, () => onActivate(target));
    }
  }

  function handleStreetPress(viewportX: number): void {
    if (camera.isDragRelease()) {
      return;
    }
    if (objectTap) {
      dismissTooltip();
      return;
    }
    const x = camera.left.get() + viewportX;
    avatar.current?.walkToPosition(x / scale, 0);
    camera.centerOnPoint({ x, y: 0 });
  }

  return (
    <CameraView camera={camera} backgroundColor={scene.sky.topColor}>
      {scene.layers.map(({ parallax, tiles }, index) => (
        <CameraLayer key={index} camera={camera} size={size} parallax={parallax}>
          <SceneTiles tiles={tiles} scale={scale} />
        </CameraLayer>
      ))}
      <CameraLayer camera={camera} size={size}>
        <StreetSurface viewportWidth={viewport.width} onPress={handleStreetPress} />
        {/* The street's pictures take longer to decode than these take to render. */}
        <Deferred>
          <SceneTargets
            district={district}
            facts={facts}
            scale={scale}
            initialView={initialView}
            guideTarget={guideTarget}
            approachedId={approachedId}
            objectTap={objectTap}
            onPress={handleTargetPress}
            onFocus={revealRect}
          />
        </Deferred>
        <WalkingAvatar
          ref={avatar}
          district={district}
          initialX={entranceX}
          scale={scale}
          cameraLeft={camera.left}
          viewportWidth={viewport.width}
        />
        <Deferred>
          <DistrictExits
            district={district}
            facts={facts}
            scale={scale}
            onFocus={revealRect}
            onTravel={onTravel}
          />
        </Deferred>
        {objectTap && (
          <ObjectTooltip
            tap={objectTap}
            rect={scene.sprites[objectTap.object.sprite]}
            scale={scale}
            viewport={viewport}
          />
        )}
      </CameraLayer>
    </CameraView>
  );
}
