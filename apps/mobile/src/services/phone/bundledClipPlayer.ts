/** Plays the audio files that Metro bundles into the app. */
import { CLIP_ASSETS } from '../../data/generated/clipAssets';
import { SOUND_PATHS } from '../clips';
import { createVideoClipPlayer } from '../videoClipPlayer';

const SOUND_ASSETS = {
  [SOUND_PATHS.correct]: require('../../../assets/sounds/correct.mp3'),
  [SOUND_PATHS.wrong]: require('../../../assets/sounds/wrong.mp3'),
  [SOUND_PATHS.collect]: require('../../../assets/sounds/collect.mp3'),
  [SOUND_PATHS.seal]: require('../../../assets/sounds/seal.mp3'),
  [SOUND_PATHS.bell]: require('../../../assets/sounds/bell.mp3'),
};

export const BundledClipPlayer = createVideoClipPlayer({
  resolveSource: path => ({ uri: SOUND_ASSETS[path] ?? CLIP_ASSETS[path] }),
  maxVolume: 1,
});
