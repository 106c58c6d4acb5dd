/** Settings shared by all clips. They are hashed into clip names, so a change remakes every clip. */
export const AUDIO_SETTINGS = {
  /** The Mei models clip at 0 dB. */
  synthesisGainDb: -10,
  sampleRateHz: 16_000,
  bitrateKbps: 24,
} as const;
