/** Settings shared by all clips. They are hashed into clip names, so a change remakes every clip. */
export const AUDIO_SETTINGS = {
  /** The Mei models clip at 0 dB. */
  synthesisGainDb: -10,
  /** At normal speed a lone kana lasts under 200 ms, too short to learn from. */
  loneMoraSpeed: 0.6,
  namePauseSec: 0.2,
  leadingMarginSec: 0.05,
  trailingMarginSec: 0.08,
  fadeSec: 0.02,
  /** The rise begins this far into the last vowel, once the consonant has faded. */
  questionRiseDelaySec: 0.035,
  questionRiseSec: 0.16,
  questionRiseSemitones: 8,
  /** Removes the DC offset of the synthesizer's output. */
  highpassHz: 60,
  targetRmsDb: -18,
  maxPeakDb: -1.5,
  sampleRateHz: 16_000,
  lowpassHz: 7000,
  /** Average bitrates. Single words model pronunciation and are short, so they get more. */
  sentenceBitrateKbps: 18,
  wordBitrateKbps: 28,
} as const;
