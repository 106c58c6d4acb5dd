/** The state of the stroke-order animation. */
export interface Playback {
  strokeCount: number;
  strokeIndex: number;
  /** 'stepping' draws one stroke and stops. At 'idle' the stroke is fully drawn. */
  status: 'playing' | 'paused' | 'stepping' | 'idle';
  /** Changes whenever a stroke starts from its beginning. */
  runId: number;
}

export type PlaybackAction =
  { type: 'toggle' | 'stroke-ended' } | { type: 'step'; strokeIndex: number };

export function createPlayback(strokeCount: number, isAutoplay: boolean): Playback {
  return isAutoplay
    ? { strokeCount, strokeIndex: 0, status: 'playing', runId: 0 }
    : { strokeCount, strokeIndex: strokeCount - 1, status: 'idle', runId: 0 };
}

/** `strokeIndex` wraps around at both ends. */
function startStroke(
  playback: Playback,
  strokeIndex: number,
  status: Playback['status'],
): Playback {
  const { strokeCount, runId } = playback;
  const wrappedIndex = (strokeIndex + strokeCount) % strokeCount;
  return { strokeCount, strokeIndex: wrappedIndex, status, runId: runId + 1 };
}

export function reducePlayback(playback: Playback, action: PlaybackAction): Playback {
  const { status, strokeIndex, strokeCount } = playback;
  switch (action.type) {
    case 'step':
      return startStroke(playback, action.strokeIndex, 'stepping');
    case 'toggle':
      if (status === 'idle') {
        return startStroke(playback, strokeIndex + 1, 'playing');
      }
      return { ...playback, status: status === 'playing' ? 'paused' : 'playing' };
    case 'stroke-ended':
      return status === 'playing' && strokeIndex + 1 < strokeCount
        ? startStroke(playback, strokeIndex + 1, 'playing')
        : { ...playback, status: 'idle' };
  }
}
