/** On Hard, points at the next person as soon as the player is back in the street after a step. */
import { useEffect, useEffectEvent } from 'react';
import { hasAutomaticGuide } from '../../game/difficulty';
import {
  findAutomaticGuideTarget,
  type NextStep,
  type SceneTarget,
} from '../../game/story/nextStep';
import { useProfile } from '../../hooks/useSave';

/** Never leaves the district on screen. */
export function useAutomaticGuide(
  nextStep: NextStep,
  districtId: string,
  onGuide: (target: SceneTarget) => void,
): void {
  const { difficulty } = useProfile();
  const target = hasAutomaticGuide(difficulty) ? findAutomaticGuideTarget(nextStep) : null;
  const guideToTarget = useEffectEvent(() => {
    if (target?.districtId === districtId) {
      onGuide(target);
    }
  });
  useEffect(() => guideToTarget(), [target?.id]);
}
