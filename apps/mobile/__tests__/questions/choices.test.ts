import { getItem } from '../../src/data/items';
import { buildBasicQuestion, buildQuestion } from '../../src/game/questions/buildQuestion';
import { isCorrectResponse } from '../../src/game/questions/grading';
import { getMeaningLabel } from '../../src/game/questions/meanings';
import { createWord } from '../support/items';
import { createConfusion, createContext, FILLER_WORDS, KANA_IDS, sampleChoices } from './fixtures';

describe('wrong choices are never also right', () => {
  test.each([
    ['ぢ', 'じ'],
    ['じ', 'ぢ'],
  ])('"ji" appears once for %s, even after confusing it with %s', (glyph, otherGlyph) => {
    const context = createContext(KANA_IDS, createConfusion(`kana:${glyph}`, `kana:${otherGlyph}`));
    for (const texts of sampleChoices(getItem(`kana:${glyph}`), 'kana-sound', context)) {
      expect(texts.filter(text => text === 'ji')).toHaveLength(1);
    }
  });

  test('the spellings offered for じぃじ leave out じいじ, which sounds the same', () => {
    expect(
      sampleChoices(getItem('kana:ぃ'), 'kana-spelling', createContext(KANA_IDS)).flat(),
    ).not.toContain('じいじ');
  });

  test('listening to を does not offer お', () => {
    const context = createContext(KANA_IDS, createConfusion('kana:を', 'kana:お'));
    expect(sampleChoices(getItem('kana:を'), 'kana-listening', context).flat()).not.toContain('お');
  });

  test.each([
    [createWord('橋', 'はし', 'bridge'), createWord('箸', 'はし', 'chopsticks')],
    [createWord('暑い', 'あつい', 'hot'), createWord('厚い', 'あつい', 'thick')],
  ])('listening offers no homophone (%#)', (word, homophone) => {
    const context = createContext([], { catalog: [word, homophone, ...FILLER_WORDS] });
    expect(sampleChoices(word, 'word-listening', context).flat()).not.toContain(
      homophone.meanings[0],
    );
  });

  test('nothing else among the meanings for 青 says "blue"', () => {
    const blue = createWord('青', 'あお', 'blue');
    const catalog = [
      blue,
      createWord('青い', 'あおい', 'blue (describing something)'),
      ...FILLER_WORDS,
    ];
    for (const texts of sampleChoices(blue, 'word-meaning', createContext([], { catalog }))) {
      expect(texts.filter(text => text.includes('blue'))).toEqual(['blue']);
    }
  });

  test('a synonym in other words is not offered', () => {
    const say = createWord('言う', 'いう', 'to say');
    const catalog = [say, createWord('話す', 'はなす', 'to speak'), ...FILLER_WORDS];
    const texts = sampleChoices(say, 'word-meaning', createContext([], { catalog })).flat();
    expect(texts).not.toContain('to speak');
  });

  test.each([
    ['おじいちゃん', 'おじいさん'],
    ['学生', '生徒'],
    ['また', 'もう一度'],
    ['きっと', '必ず'],
    ['心', '気持ち'],
  ])('%s is not offered with %s, even after confusing them', (spelling, otherSpelling) => {
    const [word, synonym] = [getItem(`word:${spelling}`), getItem(`word:${otherSpelling}`)];
    const context = createContext([], createConfusion(word.id, synonym.id));
    const { choices } = buildBasicQuestion(word, context);
    expect(choices.map(choice => choice.itemId)).not.toContain(synonym.id);
  });

  test('another reading of the same spelling is not offered', () => {
    const person = createWord('人', 'ひと', 'person');
    const catalog = [person, createWord('陣', 'じん', 'camp'), ...FILLER_WORDS];
    const context = createContext([...KANA_IDS, 'kanji:人'], { catalog });
    expect(sampleChoices(person, 'word-reading', context).flat()).not.toContain('じん');
  });
});

describe('wrong choices are plausible', () => {
  test('the readings offered for 高い all end in い', () => {
    const word = createWord('高い', 'たかい', 'tall', 'i-adjective');
    const context = createContext([...KANA_IDS, 'kanji:高'], { catalog: [word, ...FILLER_WORDS] });
    const texts = sampleChoices(word, 'word-reading', context).flat();
    expect(texts.filter(text => !text.endsWith('い'))).toEqual([]);
  });

  test('a kana is offered with its look-alike', () => {
    for (const texts of sampleChoices(getItem('kana:ぬ'), 'kana-sound', createContext(KANA_IDS))) {
      expect(texts).toContain('me');
    }
  });

  test('a verb is offered with other verbs', () => {
    const verbs = [
      createWord('飲む', 'のむ', 'to drink', 'godan-verb'),
      createWord('買う', 'かう', 'to buy', 'godan-verb'),
      createWord('待つ', 'まつ', 'to wait', 'godan-verb'),
      createWord('書く', 'かく', 'to write', 'godan-verb'),
    ];
    const context = createContext([], { catalog: [...FILLER_WORDS, ...verbs] });
    const texts = sampleChoices(verbs[0], 'word-meaning', context).flat();
    expect(texts.filter(text => !text.startsWith('to '))).toEqual([]);
  });

  test.each([
    ['kana:あ', 'po'],
    ['kana:ぽ', 'a'],
  ])('both sides of a confusion are offered with each other (%s)', (itemId, expected) => {
    const context = createContext(KANA_IDS, createConfusion('kana:あ', 'kana:ぽ'));
    for (const texts of sampleChoices(getItem(itemId), 'kana-sound', context)) {
      expect(texts).toContain(expected);
    }
  });

  test.each(['kana:あ', 'kana:っ', 'word:駅', 'kanji:日', 'grammar:desu'])(
    'there are four different choices when only %s is collected',
    itemId => {
      const { choices } = buildBasicQuestion(getItem(itemId), createContext([itemId]));
      expect(new Set(choices.map(choice => choice.text)).size).toBe(4);
    },
  );
});

describe('a card does not give its answer away', () => {
  test('a meaning is shown without the Japanese that it quotes', () => {
    expect(getMeaningLabel({ meanings: ['yes (softer than はい)'] })).toBe('yes');
  });

  test('a word whose meaning spells its sound is not typed', () => {
    const word = createWord('豆腐', 'とうふ', 'tofu');
    expect(buildQuestion(word, ['word-typing'], createContext(KANA_IDS))).toBeNull();
  });
});

test('a word is not typed from a meaning that another collected word shares', () => {
  const context = createContext([...KANA_IDS, 'word:はい', 'word:ええ']);
  expect(buildQuestion(getItem('word:ええ'), ['word-typing'], context)).toBeNull();
});

test.each([
  ['ohayou', 'おはようございます'],
  ['otera', '寺'],
])('"%s" is right when only the meaning of %s is shown', (text, spelling) => {
  const word = getItem(`word:${spelling}`);
  const question = buildQuestion(word, ['word-typing'], createContext(KANA_IDS));
  expect(question && isCorrectResponse(question, { format: 'typing', text })).toBe(true);
});

test('a grammar drill waits until its words are collected', () => {
  const context = createContext(['grammar:wa']);
  expect(
    buildQuestion(getItem('grammar:wa'), ['grammar-gap', 'grammar-tiles'], context),
  ).toBeNull();
});
