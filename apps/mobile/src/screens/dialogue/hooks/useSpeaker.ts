/** The name, job and look of whoever speaks: a character or the player. */
import { useMemo } from 'react';
import { getAvatarLook } from '../../../data/avatar';
import { getCharacter } from '../../../data/story';
import { PLAYER_ID, type Look } from '../../../data/types';
import { useProfile } from '../../../hooks/useSave';

interface Speaker {
  name: string;
  job: string | null;
  look: Look;
}

export function useSpeaker(speakerId: string): Speaker {
  const { displayName, avatar } = useProfile();
  const playerLook = useMemo(() => getAvatarLook(avatar), [avatar]);
  return speakerId === PLAYER_ID
    ? { name: displayName, job: null, look: playerLook }
    : getCharacter(speakerId);
}
