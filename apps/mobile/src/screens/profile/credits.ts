/** The third-party assets that ship in the app. NOTICE.md lists the same ones. */
export interface Credit {
  /** Selects the sentence that says what the asset is used for. */
  usage:
    | 'strokes'
    | 'kanji'
    | 'readings'
    | 'levels'
    | 'synthesizer'
    | 'voiceModel'
    | 'pictures'
    | 'icons'
    | 'map'
    | 'japaneseFont'
    | 'interfaceFont';
  name: string;
  owner: string;
  license: string;
  url: string;
}

const EDRDG = '© Electronic Dictionary Research and Development Group';

export const CREDITS: readonly Credit[] = [
  {
    usage: 'synthesizer',
    name: 'Open JTalk',
    owner: '© Nagoya Institute of Technology',
    license: 'BSD 3-Clause',
    url: 'https://open-jtalk.sourceforge.net',
  },
  {
    usage: 'voiceModel',
    name: 'HTS Voice “Mei”',
    owner: '© 2009–2013 Nagoya Institute of Technology (MMDAgent Project Team)',
    license: 'CC BY 3.0',
    url: 'https://www.mmdagent.jp',
  },
  {
    usage: 'voiceModel',
    name: 'HTS Voice “NIT ATR503 M001”',
    owner: '© 2003–2012 Nagoya Institute of Technology, 2003–2008 Tokyo Institute of Technology',
    license: 'CC BY 3.0',
    url: 'https://open-jtalk.sourceforge.net',
  },
  {
    usage: 'strokes',
    name: 'KanjiVG',
    owner: '© Ulrich Apel',
    license: 'CC BY-SA 3.0',
    url: 'https://kanjivg.tagaini.net',
  },
  {
    usage: 'kanji',
    name: 'KANJIDIC2',
    owner: EDRDG,
    license: 'CC BY-SA 4.0',
    url: 'https://www.edrdg.org/edrdg/licence.html',
  },
  {
    usage: 'readings',
    name: 'EDICT',
    owner: EDRDG,
    license: 'CC BY-SA 4.0',
    url: 'https://www.edrdg.org/edrdg/licence.html',
  },
  {
    usage: 'levels',
    name: 'The “kanji” project',
    owner: '© its contributors',
    license: 'MPL 2.0',
    url: 'https://www.npmjs.com/package/kanji',
  },
  {
    usage: 'pictures',
    name: 'Fluent Emoji',
    owner: '© Microsoft Corporation',
    license: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    usage: 'icons',
    name: 'Lucide',
    owner: '© Lucide Icons and Contributors, © Cole Bemis (Feather)',
    license: 'ISC, MIT',
    url: 'https://lucide.dev',
  },
  {
    usage: 'map',
    name: 'Natural Earth',
    owner: 'Natural Earth contributors',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    usage: 'japaneseFont',
    name: 'Klee One',
    owner: '© 2020 The Klee Project Authors',
    license: 'OFL 1.1',
    url: 'https://github.com/fontworks-fonts/Klee',
  },
  {
    usage: 'interfaceFont',
    name: 'Pretendard',
    owner: '© 2021 Kil Hyung-jin',
    license: 'OFL 1.1',
    url: 'https://github.com/orioncactus/pretendard',
  },
];
