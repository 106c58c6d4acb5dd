/** Provides the audio controller, and mounts a player for whatever it is playing. */
import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AudioControllerContext, useAudio } from '../hooks/useAudio';
import { useIsForeground } from '../hooks/useIsForeground';
import { useSave } from '../hooks/useSave';
import { useServices } from '../hooks/useServices';
import { createAudioController } from '../store/audio';
import { findProfile } from '../store/profile';

/** Longer than any clip at the slow rate. A stalled player must not hold up a question. */
const PLAYBACK_TIMEOUT_MS = 30_000;

function AudioChannel({ channel }: { channel: 'voice' | 'sound' }): ReactElement | null {
  const { ClipPlayer } = useServices();
  const playback = useStore(useAudio().state, state => state[channel]);
  // A player is slow to create, so it mounts after the frame that shows the result of the tap.
  const deferredPlayback = useDeferredValue(playback);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!playback || !isForeground) {
      return undefined;
    }
    const timeout = setTimeout(
      () => playback.finish('failed', new Error(`Playback of ${playback.path} timed out`)),
      PLAYBACK_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [playback, isForeground]);

  if (!playback || playback !== deferredPlayback) {
    return null;
  }
  return (
    <ClipPlayer
      key={playback.id}
      path={playback.path}
      rate={playback.rate}
      volume={playback.volume}
      onEnd={() => playback.finish('ended')}
      onError={error => playback.finish('failed', error)}
    />
  );
}

export function AudioProvider({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const save = useSave();
  const [controller] = useState(() =>
    createAudioController(crashReporter, () => findProfile(save)?.voiceVolume ?? 1),
  );
  return (
    <AudioControllerContext value={controller}>
      {children}
      <AudioChannel channel="voice" />
      <AudioChannel channel="sound" />
    </AudioControllerContext>
  );
}
