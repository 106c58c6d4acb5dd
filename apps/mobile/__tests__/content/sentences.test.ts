import fc from 'fast-check';
import { parseLexicon } from '../../scripts/content/lexicon/parseLexicon';
import { createVocabularies } from '../../scripts/content/lexicon/vocabulary';
import { parseOutline, type ContentError } from '../../scripts/content/outline/parseOutline';
import { renderSentence } from '../../scripts/content/sentences/renderSentence';
import { resolveSentence } from '../../scripts/content/sentences/resolveSentence';
import { PAUSE_TOKEN, type SpeechRequest } from '../../scripts/voice/speechRequest';
import { NARRATOR_VOICE } from '../../scripts/voice/voices';
import { readNumber } from '../../src/game/language';

const HEADWORDS = {
  noun: '母(はは) 花(はな) パン 食べ物(たべもの) 名前(なまえ) 日本(にほん) 人(ひと) 本(ほん) 休み(やすみ)',
  number:
    '一(いち) 二(に) 三(さん) 四(よん) 五(ご) 六(ろく) 七(なな) 八(はち) 九(きゅう) 十(じゅう) 百(ひゃく) 千(せん) 万(まん)',
  counter: '円(えん) 時(じ) 人(にん) 本(ほん) 軒(けん) 歳(さい)',
  suffix: '人(じん) さん',
  expression: 'ください',
  adverb: 'とても',
  'godan-verb':
    '行く(いく) 行う(おこなう) 読む(よむ) 思う(おもう) 休む(やすむ) ある なる かう かつ',
  'ichidan-verb': '食べる(たべる) くれる',
  'i-adjective': '辛い(からい) いい',
  'na-adjective': '好き(すき)',
};

const GRAMMAR_MATCHES = {
  desu: 'です',
  wa: 'は',
  wo: 'を',
  ga: 'が',
  mo: 'も',
  no: 'の',
  to: 'と',
  'no-one': 'の#one',
  'ni-time': 'に',
  'ni-place': 'に',
  'ga-suki': 'が 好き',
  kudasai: 'ください',
  counters: '本#counter',
  'te-kudasai': '~te ください',
  'te-mo-ii': '~te も いい',
  'te-kureru': '~te くれる',
  'to-omou': 'と 思う',
  kamoshirenai: 'かもしれない',
  nakereba: '~nakereba なる',
  'koto-ga-aru': '~past こと が ある',
  'hou-ga': 'の 方(ほう) が',
};

function createVocabulary() {
  const parseRows = (rows: string[]) => parseOutline('fixture.txt', rows.join('\n'), []);
  const lexicon = parseLexicon({
    id: 'east',
    node: parseRows([]),
    kanji: parseRows([]),
    script: null,
    names: parseRows([
      'name: 花(はな) | Hana',
      'filler: えっと | um',
      'filler: お | polite prefix',
    ]),
    words: parseRows([
      '何(なん) pronoun:\n  also: 何(なに)',
      ...Object.entries(HEADWORDS).flatMap(([partOfSpeech, words]) =>
        words.split(' ').map(word => `${word} ${partOfSpeech}:`),
      ),
    ]),
    grammar: parseRows([
      'grammar noun-clause:',
      'grammar potential:\n  forms: potential | verb',
      'grammar verbs:\n  forms: dictionary negative past polite polite-past te tai progressive | verb',
      'grammar adjectives:\n  forms: negative past | i-adjective',
      ...Object.entries(GRAMMAR_MATCHES).map(
        ([key, match]) => `grammar ${key}:\n  match: ${match}`,
      ),
    ]),
  });
  return { lexicon, vocabulary: createVocabularies([lexicon], [])[0] };
}

const { lexicon, vocabulary } = createVocabulary();

function listErrors(japanese: string) {
  const errors: ContentError[] = [];
  resolveSentence(parseOutline('fixture.txt', '', errors), japanese, vocabulary);
  return errors.map(error => error.message);
}

function compileSentence(japanese: string, { taughtKanji = '', isSpaced = false } = {}) {
  const node = parseOutline('fixture.txt', '', []);
  const taughtIds = new Set([...taughtKanji].map(kanji => `kanji:${kanji}`));
  const speechRequests: SpeechRequest[] = [];
  const city = {
    cityId: 'east',
    isSpaced,
    lexicon,
    vocabulary,
    speechRequests,
    initialTaughtIds: taughtIds,
    taughtIdsAtIntroduction: new Map(),
    dictionaryEntries: [],
  };
  const tokens = resolveSentence(node, japanese, vocabulary);
  const sentence = renderSentence(node.source, tokens, '', {
    city,
    taughtIds,
    voice: NARRATOR_VOICE,
  });
  expect(node.errors).toEqual([]);
  return { ...sentence, speechTokens: speechRequests[0].tokens };
}

describe('display', () => {
  test('shows a word in kana until all of its kanji are taught', () => {
    expect(compileSentence('食べ物 を 食べます', { taughtKanji: '食' }).jp).toBe(
      'たべものを食べます',
    );
  });

  test('puts furigana over each kanji and none over kana', () => {
    expect(compileSentence('食べ物', { taughtKanji: '食物' }).tokens[0].segments).toEqual([
      { text: '食', reading: 'た' },
      { text: 'べ', reading: null },
      { text: '物', reading: 'もの' },
    ]);
  });

  test.each([
    ['母 は パン を 食べました。', 'ははは パンを たべました。'],
    ['えっと、花 さん の お+名前 は？', 'えっと、 はなさんの おなまえは？'],
    ['母 は「パン」と 思いました', 'ははは 「パン」と おもいました'],
    ['パン は 三百円 です', 'パンは さんびゃくえんです'],
  ])('spaces the phrases of %s', (japanese, expected) => {
    expect(compileSentence(japanese, { isSpaced: true }).jp).toBe(expected);
  });

  test('converts ASCII punctuation', () => {
    expect(compileSentence('えっと... パン, です?').jp).toBe('えっと…パン、です？');
  });

  test('romanizes は as wa only when it is a particle', () => {
    const { tokens } = compileSentence('母 は 花 が 好き です');
    expect(tokens.map(token => token.romaji).join(' ')).toBe('haha wa hana ga suki desu');
  });
});

describe('speech', () => {
  test('uses the kanji spelling even when kana are shown', () => {
    expect(compileSentence('母').speechTokens).toEqual([{ spelling: '母', pronunciation: 'はは' }]);
  });

  test('uses kana for a word marked with an asterisk', () => {
    expect(compileSentence('辛い*').speechTokens[0].spelling).toBe('からい');
  });

  test("pauses for the player's name", () => {
    expect(compileSentence('{name} です').speechTokens[0]).toBe(PAUSE_TOKEN);
  });
});

describe('words', () => {
  test.each([
    ['食べました', '食べる', ['polite-past']],
    ['読めます', '読む', ['potential', 'polite']],
    ['食べていました', '食べる', ['progressive', 'polite-past']],
    ['行きたくない', '行く', ['tai', 'negative']],
    ['よかった', 'いい', ['past']],
    ['休み', '休み', []],
    ['行った(おこなった)', '行う', ['past']],
    ['かった#かつ', 'かつ', ['past']],
    ['いい 人', '人', []],
    ['日本 人(じん)', '人-suffix', []],
    ['母 の 本', '本', []],
    ['三本', '本-counter', []],
  ])('resolves the last word of %s to %s', (japanese, word, forms) => {
    expect(compileSentence(japanese).tokens.at(-1)).toMatchObject({
      itemId: `word:${word}`,
      forms,
    });
  });

  test('reads a homograph before さん as a name', () => {
    expect(compileSentence('花 さん').tokens[0]).toMatchObject({ kind: 'name', gloss: 'Hana' });
  });
});

describe('numbers', () => {
  test.each([
    ['三百円', 'さんびゃくえん'],
    ['1,800円', 'せんはっぴゃくえん'],
    ['四時', 'よじ'],
    ['一人', 'ひとり'],
    ['何本', 'なんぼん'],
    ['三軒(さんげん)', 'さんげん'],
  ])('reads %s as %s', (japanese, expected) => {
    expect(compileSentence(japanese).furigana).toBe(expected);
  });

  test.each([
    ['三百円', '三百', '三百えん'],
    ['三百円', '三円', 'さんびゃくえん'],
    ['一本', '一', '一ぽん'],
    ['二十歳', '二十', 'はたち'],
  ])('shows %s, with the kanji %s taught, as %s', (japanese, taughtKanji, expected) => {
    expect(compileSentence(japanese, { taughtKanji }).jp).toBe(expected);
  });

  test('uses the items of its numerals', () => {
    expect(compileSentence('三百円').itemIds).toEqual(['word:三', 'word:百', 'word:円-counter']);
  });

  test('gives the same result for digits and kanji numerals', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999 }), value => {
        expect(compileSentence(readNumber(value, '円').spelling)).toEqual(
          compileSentence(`${value}円`),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('grammar', () => {
  test.each([
    ['パン を ください', ['wo', 'kudasai']],
    ['食べて ください', ['verbs', 'te-kudasai']],
    ['食べて も いい です', ['verbs', 'te-mo-ii', 'desu']],
    ['いい と 思います', ['to-omou', 'verbs']],
    ['辛い かもしれない', ['kamoshirenai']],
    ['行かなければ ならない', ['nakereba', 'verbs']],
    ['食べた こと が あります', ['verbs', 'koto-ga-aru']],
    ['読んで くれました', ['verbs', 'te-kureru']],
    ['パン の 方 が 好き', ['hou-ga']],
    ['読めます', ['potential', 'verbs']],
    ['四時 に#time', ['ni-time']],
    ['辛い の', ['no']],
    ['辛い の#no', ['no']],
    ['辛い の#one', ['no-one']],
    ['花 が#suki とても 好き', ['ga-suki']],
    ['読んだ#clause 本', ['verbs', 'noun-clause']],
    ['三本', ['counters']],
  ])('%s uses %j', (japanese, keys) => {
    const grammarIds = compileSentence(japanese).itemIds.filter(id => id.startsWith('grammar:'));
    expect(grammarIds).toEqual(keys.map(key => `grammar:${key}`));
  });
});

describe('errors', () => {
  test.each([
    ['パンを', 'Did you mean "パン を"?'],
    ['辛くないです', 'Did you mean "辛くない です"?'],
    ['たべます', 'If it is 食べます'],
    ['食べまず', '"食べます"'],
    ['猫', 'Add it to words.txt'],
    ['母(ぼ)', 'is read はは, not ぼ'],
    ['何', 'Write 何(なに) or 何(なん)'],
    ['行った', 'Write 行った(おこなった) or 行った(いった)'],
    ['かった', 'Write かった#かつ or かった#かう'],
    ['日本 人', 'Write 人(じん) or 人(ひと)'],
    ['四時 に', 'Write に#ni-time or に#ni-place'],
    ['パン#missing', 'fits 0 grammar points'],
    ['食べたら', 'needs "forms: tara | ichidan-verb"'],
    ['三軒', 'needs its whole reading'],
    ['三枚', 'needs 枚 as a counter'],
  ])('%s reports %s', (japanese, expected) => {
    expect(listErrors(japanese)).toEqual([expect.stringContaining(expected)]);
  });

  test('reports every unknown word of a sentence', () => {
    expect(listErrors('猫 と 犬')).toHaveLength(2);
  });
});
