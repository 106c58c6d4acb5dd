/** Parses the trace that `open_jtalk -ot` writes. */

export interface SpokenMora {
  /** Open JTalk phonemes, joined: `ka`, `sho`, `N` (ん), `cl` (っ). Devoicing is not marked. */
  phonemes: string;
  startSec: number;
  vowelStartSec: number;
  endSec: number;
}

export interface Trace {
  morphemeCount: number;
  moras: SpokenMora[];
}

const TIME_UNITS_PER_SEC = 1e7;
const LABEL_ROW = /^(\d+) (\d+) \w+\^\w+-(\w+)\+/gm;
const MORPHEME_ROW = /^[^,\n]+,/gm;
const MORA_FINAL_PHONEME = /^([aiueo]|N|cl)$/;
const SILENCES = ['sil', 'pau'];

export function parseTrace(traceText: string): Trace {
  const moras: SpokenMora[] = [];
  let consonant: Pick<SpokenMora, 'phonemes' | 'startSec'> | undefined;
  for (const [, start, end, label] of traceText.matchAll(LABEL_ROW)) {
    const segment = {
      // A devoiced vowel is labelled in upper case.
      phonemes: label.replace(/[AIUEO]/, vowel => vowel.toLowerCase()),
      startSec: Number(start) / TIME_UNITS_PER_SEC,
      endSec: Number(end) / TIME_UNITS_PER_SEC,
    };
    if (MORA_FINAL_PHONEME.test(segment.phonemes)) {
      moras.push({
        phonemes: (consonant?.phonemes ?? '') + segment.phonemes,
        startSec: (consonant ?? segment).startSec,
        vowelStartSec: segment.startSec,
        endSec: segment.endSec,
      });
      consonant = undefined;
    } else if (!SILENCES.includes(label)) {
      consonant = segment;
    }
  }
  return { morphemeCount: traceText.match(MORPHEME_ROW)?.length ?? 0, moras };
}
