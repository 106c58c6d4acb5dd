/** Counters, with the sound changes that they cause. */

export const COUNTERS = [
  '円',
  '時',
  '時間',
  '分',
  '人',
  'つ',
  '本',
  '枚',
  '個',
  '匹',
  '杯',
  '歳',
  '日',
  '月',
  '年',
  '番',
  '回',
  '階',
  '冊',
  '台',
  '週間',
  'か月',
  '度',
] as const;

export type Counter = (typeof COUNTERS)[number];

interface CounterRule {
  reading: string;
  /** Maps the end of a number's reading to its replacement, counter included. */
  endings?: Record<string, string>;
  /** Readings that apply to one value only: 二人 is ふたり, but 十二人 is regular. */
  irregularReadings?: Record<number, string | undefined>;
  maxValue?: number;
}

/** Before s, 1, 8 and 10 geminate: いっさつ. */
function buildSibilantEndings(reading: string): Record<string, string> {
  return { いち: `いっ${reading}`, はち: `はっ${reading}`, じゅう: `じゅっ${reading}` };
}

/** Before k and p, 6 and 100 geminate too: ろっこ. `ゃく` ends ひゃく, びゃく and ぴゃく. */
function buildPlosiveEndings(reading: string): Record<string, string> {
  return { ...buildSibilantEndings(reading), ろく: `ろっ${reading}`, ゃく: `ゃっ${reading}` };
}

/** The counter changes to `reading` after 3, 1,000 and 10,000: さんぼん. */
function buildNasalEndings(reading: string): Record<string, string> {
  return Object.fromEntries(
    ['さん', 'せん', 'ぜん', 'まん'].map(ending => [ending, ending + reading]),
  );
}

export const COUNTER_RULES: Record<Counter, CounterRule> = {
  円: { reading: 'えん', endings: { よん: 'よえん' } },
  時: {
    reading: 'じ',
    endings: { よん: 'よじ', なな: 'しちじ', きゅう: 'くじ' },
    maxValue: 24,
  },
  時間: { reading: 'じかん', endings: { よん: 'よじかん', きゅう: 'くじかん' } },
  分: {
    reading: 'ふん',
    endings: { ...buildPlosiveEndings('ぷん'), ...buildNasalEndings('ぷん'), よん: 'よんぷん' },
  },
  人: {
    reading: 'にん',
    endings: { よん: 'よにん' },
    irregularReadings: { 1: 'ひとり', 2: 'ふたり' },
  },
  つ: {
    reading: 'つ',
    irregularReadings: {
      1: 'ひとつ',
      2: 'ふたつ',
      3: 'みっつ',
      4: 'よっつ',
      5: 'いつつ',
      6: 'むっつ',
      8: 'やっつ',
      9: 'ここのつ',
    },
    maxValue: 9,
  },
  本: {
    reading: 'ほん',
    endings: { ...buildPlosiveEndings('ぽん'), ...buildNasalEndings('ぼん') },
  },
  枚: { reading: 'まい' },
  個: { reading: 'こ', endings: buildPlosiveEndings('こ') },
  匹: {
    reading: 'ひき',
    endings: { ...buildPlosiveEndings('ぴき'), ...buildNasalEndings('びき') },
  },
  杯: {
    reading: 'はい',
    endings: { ...buildPlosiveEndings('ぱい'), ...buildNasalEndings('ばい') },
  },
  歳: {
    reading: 'さい',
    endings: buildSibilantEndings('さい'),
    irregularReadings: { 20: 'はたち' },
  },
  日: {
    reading: 'にち',
    endings: { よん: 'よっか', なな: 'しちにち', きゅう: 'くにち' },
    irregularReadings: {
      1: 'ついたち',
      2: 'ふつか',
      3: 'みっか',
      5: 'いつか',
      6: 'むいか',
      7: 'なのか',
      8: 'ようか',
      9: 'ここのか',
      10: 'とおか',
      20: 'はつか',
    },
  },
  月: {
    reading: 'がつ',
    endings: { よん: 'しがつ', なな: 'しちがつ', きゅう: 'くがつ' },
    maxValue: 12,
  },
  年: { reading: 'ねん', endings: { よん: 'よねん' } },
  番: { reading: 'ばん' },
  回: { reading: 'かい', endings: buildPlosiveEndings('かい') },
  階: { reading: 'かい', endings: { ...buildPlosiveEndings('かい'), さん: 'さんがい' } },
  冊: { reading: 'さつ', endings: buildSibilantEndings('さつ') },
  台: { reading: 'だい' },
  週間: { reading: 'しゅうかん', endings: buildSibilantEndings('しゅうかん') },
  か月: { reading: 'かげつ', endings: buildPlosiveEndings('かげつ') },
  度: { reading: 'ど' },
};
