/** The plain text of furigana segments. */
import type { RubySegment } from './types';

export function joinSegmentTexts(segments: readonly RubySegment[]): string {
  return segments.map(segment => segment.text).join('');
}

export function joinSegmentReadings(segments: readonly RubySegment[]): string {
  return segments.map(segment => segment.reading ?? segment.text).join('');
}
