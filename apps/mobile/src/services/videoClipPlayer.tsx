/** The ClipPlayer that ships: react-native-video with no picture. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type ReactVideoSource } from 'react-native-video';
import type { ClipPlayer, ClipPlayerProps } from './clips';

interface VideoClipPlayerOptions {
  resolveSource(path: string): ReactVideoSource;
  /** The value of the library's `volume` prop that means full volume. */
  maxVolume: number;
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 0, height: 0 } });

export function createVideoClipPlayer({
  resolveSource,
  maxVolume,
}: VideoClipPlayerOptions): ClipPlayer {
  return function VideoClipPlayer({
    path,
    rate,
    volume,
    onEnd,
    onError,
  }: ClipPlayerProps): ReactElement {
    return (
      <Video
        source={resolveSource(path)}
        style={styles.hidden}
        rate={rate}
        volume={volume * maxVolume}
        // Listening questions need sound while the ring switch is on silent.
        ignoreSilentSwitch="ignore"
        // A two-second clip must not stop the player's music.
        mixWithOthers="mix"
        disableFocus
        // On iOS the library pauses under Control Centre or a system alert, and does not resume.
        playWhenInactive
        onEnd={onEnd}
        onError={({ error }) =>
          onError(new Error(`Playback of ${path} failed: ${JSON.stringify(error)}`))
        }
      />
    );
  };
}
