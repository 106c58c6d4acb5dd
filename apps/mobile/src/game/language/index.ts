/** Rules of the Japanese language: conjugation, furigana, romaji and number readings. */
export { conjugate } from './conjugate';
export { listFormChains } from './formChains';
export { alignFurigana } from './furigana';
export { COUNTERS, type Counter } from './counters';
export { readNumber } from './numbers';
export { toHiraganaScript, toPronunciation, toRomaji } from './transcription';
export type { WrittenForm } from './writtenForm';
