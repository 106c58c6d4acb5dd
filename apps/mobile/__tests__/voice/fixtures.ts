/** Traces recorded with `open_jtalk -ot`, cut to the text analysis and the phoneme labels. */
import type { SpeechToken } from '../../scripts/voice/speechRequest';
import { parseTrace } from '../../scripts/voice/trace';
import recordedTraces from './traces.json';

export function getRecordedTrace(text: string) {
  const rows = (recordedTraces as Record<string, string[] | undefined>)[text];
  if (rows === undefined) {
    throw new Error(`No trace is recorded for "${text}"`);
  }
  return parseTrace(rows.join('\n'));
}

/** Parses space-separated `spelling:pronunciation` pairs. The pronunciation defaults to the kana. */
export function parseTokens(text: string): SpeechToken[] {
  return text.split(' ').map(pair => {
    const [spelling, pronunciation = spelling.replace(/[、。！？]/g, '')] = pair.split(':');
    return { spelling, pronunciation };
  });
}
