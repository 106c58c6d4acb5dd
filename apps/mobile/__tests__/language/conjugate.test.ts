import fc from 'fast-check';
import { conjugate, listFormChains } from '../../src/game/language';

describe('conjugate', () => {
  test.each([
    ['行く', 'いく', 'godan-verb', 'te', '行って', 'いって'],
    ['持っていく', 'もっていく', 'godan-verb', 'past', '持っていった', 'もっていった'],
    ['いい', 'いい', 'i-adjective', 'past', 'よかった', 'よかった'],
    ['いい', 'いい', 'i-adjective', 'polite', 'いいです', 'いいです'],
    ['格好いい', 'かっこいい', 'i-adjective', 'te', '格好よくて', 'かっこよくて'],
    ['かわいい', 'かわいい', 'i-adjective', 'past', 'かわいかった', 'かわいかった'],
    ['来る', 'くる', 'kuru-verb', 'negative', '来ない', 'こない'],
    ['来る', 'くる', 'kuru-verb', 'polite', '来ます', 'きます'],
    ['持ってくる', 'もってくる', 'kuru-verb', 'volitional', '持ってこよう', 'もってこよう'],
    ['する', 'する', 'suru-verb', 'polite', 'します', 'します'],
    ['勉強する', 'べんきょうする', 'suru-verb', 'potential', '勉強できる', 'べんきょうできる'],
    ['ある', 'ある', 'godan-verb', 'negative', 'ない', 'ない'],
    ['ある', 'ある', 'godan-verb', 'polite-negative', 'ありません', 'ありません'],
    ['くださる', 'くださる', 'godan-verb', 'polite', 'くださいます', 'くださいます'],
    ['帰る', 'かえる', 'godan-verb', 'polite', '帰ります', 'かえります'],
    ['買う', 'かう', 'godan-verb', 'nakereba', '買わなければ', 'かわなければ'],
    ['食べる', 'たべる', 'ichidan-verb', 'potential', '食べられる', 'たべられる'],
    ['きれい', 'きれい', 'na-adjective', 'negative', 'きれいじゃない', 'きれいじゃない'],
    ['静か', 'しずか', 'na-adjective', 'attributive', '静かな', 'しずかな'],
  ] as const)(
    '%s (%s, %s) in the %s form is %s',
    (spelling, reading, partOfSpeech, form, expectedSpelling, expectedReading) => {
      expect(conjugate({ spelling, reading, partOfSpeech }, [form])).toEqual({
        spelling: expectedSpelling,
        reading: expectedReading,
      });
    },
  );

  test.each([
    ['かう', 'かった'],
    ['かく', 'かいた'],
    ['およぐ', 'およいだ'],
    ['はなす', 'はなした'],
    ['まつ', 'まった'],
    ['しぬ', 'しんだ'],
    ['あそぶ', 'あそんだ'],
    ['のむ', 'のんだ'],
    ['とる', 'とった'],
  ])('the past of the godan verb %s is %s', (verb, expected) => {
    expect(
      conjugate({ spelling: verb, reading: verb, partOfSpeech: 'godan-verb' }, ['past']).reading,
    ).toBe(expected);
  });

  const yomu = { spelling: '読む', reading: 'よむ', partOfSpeech: 'godan-verb' } as const;

  test.each([
    [['potential', 'polite'], '読めます'],
    [['tai', 'negative'], '読みたくない'],
    [['progressive', 'polite-past'], '読んでいました'],
    [['potential', 'negative', 'te'], '読めなくて'],
  ] as const)('the chain %j gives %s', (forms, expected) => {
    expect(conjugate(yomu, forms).spelling).toBe(expected);
  });

  test('rejects a form after a final form', () => {
    expect(() => conjugate(yomu, ['past', 'polite'])).toThrow('has no form past+polite');
  });

  test('rejects a word whose ending does not fit its class', () => {
    expect(() => conjugate({ ...yomu, partOfSpeech: 'ichidan-verb' }, ['te'])).toThrow(
      'expected the ending る',
    );
  });
});

describe('listFormChains', () => {
  test('lists nothing for a noun', () => {
    expect(listFormChains('noun')).toEqual([]);
  });

  test.each([
    ['godan-verb', 'む'],
    ['ichidan-verb', 'べる'],
    ['suru-verb', 'する'],
    ['kuru-verb', 'くる'],
    ['i-adjective', 'しい'],
    ['na-adjective', 'か'],
  ] as const)('every chain of a %s gives a different text', (partOfSpeech, ending) => {
    const chains = listFormChains(partOfSpeech);
    fc.assert(
      fc.property(fc.stringMatching(/^[か-も]{1,3}$/), root => {
        const word = { spelling: root + ending, reading: root + ending, partOfSpeech };
        expect(new Set(chains.map(forms => conjugate(word, forms).reading)).size).toBe(
          chains.length,
        );
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
