/** The bases that verb endings attach to, for each verb class. */

export type VerbClass = 'godan' | 'iku' | 'aru' | 'honorific' | 'ichidan' | 'suru' | 'kuru';

export interface VerbBases {
  /** Precedes ます, たい and ながら: 書き. */
  stem: string;
  /** Replaces `stem` before ます in honorific verbs: ください. */
  politeStem?: string;
  /** The plain negative without its final い: 書かな. */
  negativeStem: string;
  te: string;
  potential: string;
  volitional: string;
}

/** For each godan ending: its a, i, e and o kana, then its te-form ending. */
const GODAN_ROWS: Record<string, string | undefined> = {
  う: 'わいえおって',
  く: 'かきけこいて',
  ぐ: 'がぎげごいで',
  す: 'さしせそして',
  つ: 'たちてとって',
  ぬ: 'なにねのんで',
  ぶ: 'ばびべぼんで',
  む: 'まみめもんで',
  る: 'らりれろって',
};

/** Returns `text` without `ending`, and throws if `text` does not have that ending. */
export function removeEnding(text: string, ending: string): string {
  if (!text.endsWith(ending)) {
    throw new Error(`Cannot conjugate "${text}": expected the ending ${ending}`);
  }
  return text.slice(0, -ending.length);
}

function getGodanBases(text: string): VerbBases {
  const row = GODAN_ROWS[text.slice(-1)];
  if (row === undefined) {
    throw new Error(`Cannot conjugate "${text}": expected a godan verb ending`);
  }
  const root = text.slice(0, -1);
  const [aKana, iKana, eKana, oKana, ...teEnding] = row;
  return {
    stem: root + iKana,
    negativeStem: `${root}${aKana}な`,
    te: root + teEnding.join(''),
    potential: `${root}${eKana}る`,
    volitional: `${root}${oKana}う`,
  };
}

/** `irrealisStem` differs from `stem` only in くる (き, こ). */
function getIchidanBases(stem: string, irrealisStem: string = stem): VerbBases {
  return {
    stem,
    negativeStem: `${irrealisStem}な`,
    te: `${stem}て`,
    potential: `${irrealisStem}られる`,
    volitional: `${irrealisStem}よう`,
  };
}

function getKuruBases(text: string): VerbBases {
  if (text.endsWith('来る')) {
    return getIchidanBases(removeEnding(text, 'る'));
  }
  const prefix = removeEnding(text, 'くる');
  return getIchidanBases(`${prefix}き`, `${prefix}こ`);
}

function getSuruBases(text: string): VerbBases {
  const noun = removeEnding(text, 'する');
  return { ...getIchidanBases(`${noun}し`), potential: `${noun}できる` };
}

/** `text` is a dictionary form, in kanji or in kana. */
export function getVerbBases(text: string, verbClass: VerbClass): VerbBases {
  switch (verbClass) {
    case 'godan':
      return getGodanBases(text);
    case 'iku':
      return { ...getGodanBases(text), te: `${text.slice(0, -1)}って` };
    case 'aru':
      return { ...getGodanBases(text), negativeStem: `${text.slice(0, -2)}な` };
    case 'honorific':
      return { ...getGodanBases(text), politeStem: `${text.slice(0, -1)}い` };
    case 'ichidan':
      return getIchidanBases(removeEnding(text, 'る'));
    case 'suru':
      return getSuruBases(text);
    case 'kuru':
      return getKuruBases(text);
  }
}
