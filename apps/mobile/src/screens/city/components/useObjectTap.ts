/** A tap on a scene object: collects its word, speaks it, and holds what the tooltip shows. */
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getItem } from '../../../data/items';
import type { District, SceneObject } from '../../../data/types';
import { useAudio } from '../../../hooks/useAudio';
import { useSave } from '../../../hooks/useSave';
import { collectObject } from '../../../store/story';

const BELL_SPRITE_NAME = /\b(bell|chime)s?\b/;

export interface ObjectTap {
  object: SceneObject;
  isNewWord: boolean;
  /** The camera's position at the time of the tap, in points. */
  cameraLeft: number;
}

interface ObjectTapState {
  objectTap: ObjectTap | null;
  tapObject(object: SceneObject, cameraLeft: number): void;
  dismissTooltip(): void;
}

export function useObjectTap({ cityId }: District): ObjectTapState {
  const save = useSave();
  const audio = useAudio();
  const [objectTap, setObjectTap] = useState<ObjectTap | null>(null);

  function tapObject(object: SceneObject, cameraLeft: number): void {
    const word = getItem(object.itemId);
    const isNewWord = collectObject(save, cityId, object);
    setObjectTap({ object, isNewWord, cameraLeft });
    AccessibilityInfo.announceForAccessibility(`${word.romaji}: ${word.meanings[0]}`);
    if (word.audio !== null) {
      audio.playClip(word.audio);
    }
    if (BELL_SPRITE_NAME.test(object.sprite)) {
      audio.playSound('bell');
    } else if (isNewWord) {
      audio.playSound('collect');
    }
  }

  return { objectTap, tapObject, dismissTooltip: () => setObjectTap(null) };
}
