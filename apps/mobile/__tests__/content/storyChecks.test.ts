import {
  addChat,
  CITY,
  editFixture,
  extendFixture,
  GRAMMAR,
  KANJI,
  listErrorMessages,
  PARK,
  WEST_FILES,
  WEST_WORDS,
  WORDS,
} from './fixtures';

const AFTER_QUESTS = 'after: quest second';
const FISH = '魚(さかな) noun: fish | food\n  example: 魚 です。| It is a fish.\n';
const OTHER_LOOK = 'boy fair round buzz black hoodie blue';

function expectError(files: Record<string, string>, expected: string) {
  expect(listErrorMessages(files)).toContainEqual(expect.stringContaining(expected));
}

function declarePerson(name: string, look: string) {
  return `person extra: ${name} | 9 | pupil\n  about: Waits.\n  look: ${look}\n`;
}

function addQuestion(...entries: string[]) {
  return addChat(AFTER_QUESTS, 'ken: 犬？| A dog?', ...entries.map(entry => `  ${entry}`));
}

test('the fixture has no errors', () => {
  expect(listErrorMessages(extendFixture())).toEqual([]);
});

describe('teaching order', () => {
  test('rejects grammar in a chat that can be heard before it is taught', () => {
    expectError(addChat('ken: 犬 です。| A dog.'), '"desu" is used before');
  });

  test('accepts that chat once it waits for the teaching step', () => {
    expect(listErrorMessages(addChat('after: talk meet', 'ken: 犬 です。| A dog.'))).toEqual([]);
  });

  test('rejects grammar that only a parallel quest teaches', () => {
    const files = editFixture(CITY, 'quest second: Second', '$&\n  needs: nothing');
    expectError(files, '"desu" is used before');
  });

  test('rejects a line that teaches grammar without using it', () => {
    expectError(addChat('ken: 犬！| A dog!', '  teach: desu'), 'does not use it');
  });

  test('rejects a word of a later city', () => {
    const files = extendFixture({ [WEST_WORDS]: FISH }, addChat('ken: 魚！| A fish!'));
    expectError(files, 'not taught until west');
  });

  test('rejects an answer whose word only a chat teaches', () => {
    expectError(editFixture(PARK, 'wrong: 猫', 'wrong: 馬'), 'uses 馬 before');
  });

  test("rejects an answer whose word only a wrong answer's reaction teaches", () => {
    const files = editFixture(PARK, 'surprised: 猫', 'surprised: 石');
    files[PARK] = files[PARK].replace('right: 犬', 'right: 石');
    expectError(files, 'uses 石 before');
  });

  test('rejects a listening line that introduces a word', () => {
    const files = addChat(
      AFTER_QUESTS,
      'ken: 石。| Stone.',
      '  listen: Write.',
      '  write: 石 | stone',
    );
    expectError(files, 'A listening line cannot introduce 石');
  });

  test('rejects a duel remark that introduces a word', () => {
    expectError(editFixture(CITY, 'ああ！', '馬！'), 'cannot introduce 馬');
  });

  test('rejects a letter with an optional word', () => {
    const files = extendFixture({ ...WEST_FILES, 'letter.txt': 'sentence: 石 です。| A stone.' });
    expectError(files, 'uses 石 before');
  });
});

describe('limits on new items', () => {
  test('rejects three new words in a line', () => {
    expectError(addChat('ken: 犬、猫、牛！| Animals!'), 'The line has 3 new words');
  });

  test('rejects six new words in a conversation', () => {
    const files = addChat('ken: 犬、猫！| A.', 'ken: 牛、馬！| B.', 'ken: 鹿、石！| C.');
    expectError(files, 'The conversation has 6 new words');
  });

  test('rejects two grammar points in a line', () => {
    expectError(editFixture(PARK, 'teach: desu', '$&\n    $&'), 'at most 1 "teach');
  });

  test('rejects six kana in a lesson', () => {
    expectError(editFixture(PARK, 'いぬねこう', 'いぬねこうし'), '6 characters. The limit is 5');
  });

  test('rejects four kanji in a lesson', () => {
    const kanji = [...'牛馬石'].map(glyph => `${glyph}: a | ア\n  mnemonic: A.\n`).join('');
    const files = editFixture(PARK, 'trace: 犬', 'trace: 犬牛馬石');
    expectError(extendFixture({ 'cities/east/kanji.txt': kanji }, files), 'The limit is 3');
  });

  test('rejects a derived kana whose base is untaught', () => {
    expectError(editFixture(PARK, 'derived: ご', 'derived: ごで'), 'で cannot be derived');
  });
});

describe('untaught characters', () => {
  test.each([
    ['narration', PARK, 'A man waves.'],
    ['a hint', PARK, 'That means cat.'],
    ['a step instruction', CITY, 'Meet Ken.'],
    ['a culture note', CITY, 'They bark.'],
    ['a grammar step', GRAMMAR, 'Name a thing.'],
  ])('rejects an untaught kanji in %s', (_label, file, text) => {
    expectError(editFixture(file, text, 'It is 猫.'), 'untaught kanji 猫');
  });

  test("rejects an untaught kanji in a kanji lesson's reading word", () => {
    expectError(editFixture(PARK, 'read: 犬', 'read: 子犬(こいぬ)'), 'untaught kanji 子');
  });

  test.each([
    ['a choice', ['ask: Which?', 'right: 犬 | Dog', 'wrong: A cat', '  hint: No.']],
    ['a written answer', ['write: 犬 | dog']],
    ['tiles', ['tiles: 犬、犬 | Dog, dog', '  hint: No.']],
    ['a set piece', ['comedy: mia', '  right: 犬 | Dog', '  wrong: 犬？| Dog?', '  hint: No.']],
  ])('rejects untaught kana in %s', (_label, entries) => {
    const files = addChat('ken: 犬！| A dog!', ...entries.map(entry => `  ${entry}`));
    expectError(files, 'untaught kana い, ぬ');
  });

  test("rejects untaught kana in a lesson's reading word", () => {
    expectError(editFixture(PARK, '鯉(こい)', '牛'), 'untaught kana し');
  });

  test('rejects a sign that is repainted before its characters are taught', () => {
    const files = editFixture(CITY, '  write kennel: Repaint the sign.\n', '');
    files[CITY] = files[CITY].replace('  talk meet', '  write kennel: Repaint it.\n$&');
    expectError(files, 'untaught kana い, ぬ');
  });

  test('rejects a glyph that the font lacks', () => {
    expectError(editFixture(PARK, 'A man waves.', 'A man waves 👋'), 'no glyph for 👋');
  });
});

describe('reachability', () => {
  test('rejects a boss word that only a chat teaches', () => {
    expectError(editFixture(WORDS, 'noun optional: horse', 'noun: horse'), 'The boss can ask 馬');
  });

  test('rejects a boss word whose object no quest collects', () => {
    const files = extendFixture({ [WORDS]: FISH, [PARK]: 'object fish: 魚' });
    expectError(files, 'The boss can ask 魚');
  });

  test('rejects a kana that no lesson teaches', () => {
    expectError(editFixture(PARK, '      derived: ご\n', ''), 'The boss can ask ご');
  });

  test('rejects an optional word that no line or object gives', () => {
    const files = extendFixture({ [WORDS]: FISH.replace('noun', 'noun optional') });
    expectError(files, '魚 is unreachable');
  });

  test('rejects a talk that is in no quest', () => {
    expectError(
      extendFixture({ [PARK]: 'talk lost: Lost\n  ken: 犬 | Dog' }),
      'talk is unreachable',
    );
  });

  test('rejects a sign that is in no quest', () => {
    expectError(
      editFixture(CITY, '  write kennel: Repaint the sign.\n', ''),
      'sign is unreachable',
    );
  });

  test('rejects narration with no line after it', () => {
    expectError(addChat('ken: 犬 | Dog', 'narrate: The end.'), 'narration is unreachable');
  });

  test("rejects a wrong answer's narration with no reaction after it", () => {
    const files = editFixture(PARK, 'ken surprised: 猫？| A cat?', 'narrate: He frowns.');
    expectError(files, 'narration is unreachable');
  });

  test('rejects a person who never speaks', () => {
    expectError(extendFixture({ [PARK]: declarePerson('Jun', OTHER_LOOK) }), 'Jun is unreachable');
  });

  test('rejects a chat with someone who stands in no district', () => {
    expectError(addChat('master: 犬 | Dog'), 'Master stands in no district');
  });

  test('rejects quests that need each other', () => {
    expectError(editFixture(CITY, 'quest first: First', '$&\n  needs: second'), 'form a cycle');
  });

  test('rejects a step whose object appears after it', () => {
    const files = editFixture(PARK, '牛 | run', '$&\n  after: quest second');
    expectError(files, 'its district or object opens later');
  });

  test('rejects a required quest that needs a secret', () => {
    const files = editFixture(CITY, 'quest first', 'secret first');
    files[CITY] = files[CITY].replace('quest second: Second', '$&\n  needs: first');
    expectError(files, 'cannot need the secret');
  });
});

describe('questions', () => {
  const createWrongAnswers = (...texts: string[]) =>
    texts.flatMap(text => [`wrong: ${text}`, '  hint: No.']);

  test.each([
    ['no right answer', createWrongAnswers('A', 'B'), 'found 0'],
    ['two right answers', ['right: A', 'right: B'], '"right" answer, found 2'],
    ['one answer', ['right: A'], '2 to 4 answers, found 1'],
    ['five answers', ['right: A', ...createWrongAnswers('B', 'C', 'D', 'E')], 'found 5'],
    ['equal answers', ['right: A', ...createWrongAnswers('A')], 'the same text'],
    ['no hint', ['right: A', 'wrong: B'], 'at least 1 "hint'],
    ['an untranslated answer', ['right: 犬', ...createWrongAnswers('B')], 'needs its translation'],
  ])('rejects a choice with %s', (_label, answers, expected) => {
    expectError(addQuestion('ask: Which?', ...answers), expected);
  });

  test('rejects two activities on one line', () => {
    expectError(addQuestion('write: 犬 | dog', 'receive: brush'), 'only one question');
  });

  test('rejects an alternative order that uses other tiles', () => {
    const files = addQuestion('tiles: 犬 です | A dog', '  also: 猫 です', '  hint: No.');
    expectError(files, 'not an order of the tiles');
  });

  test('rejects a distractor tile that equals an answer tile', () => {
    const files = addQuestion('tiles: 犬 です | A dog', '  extra: 犬', '  hint: No.');
    expectError(files, 'is also a tile of the answer');
  });

  test('rejects a menu without the expected dish', () => {
    const files = addQuestion(
      'menu: 牛',
      '  dish: 犬 | 犬 | A',
      '  dish: 猫 | 猫 | B',
      '  hint: No.',
    );
    expectError(files, 'not among the options');
  });

  test('rejects a gap whose distractor is the answer', () => {
    expectError(editFixture(GRAMMAR, '犬, 牛', '犬, です'), 'distinct distractors');
  });
});

describe('people and words', () => {
  test('rejects two people with one name', () => {
    expectError(extendFixture({ [PARK]: declarePerson('Mia', OTHER_LOOK) }), 'The name "Mia"');
  });

  test('rejects two people with one look', () => {
    const person = declarePerson('Jun', 'man tan gentle short black overalls green cap');
    expectError(extendFixture({ [PARK]: person }), 'The look');
  });

  test('accepts a kanji example that displays its kanji', () => {
    const files = extendFixture({ [KANJI]: '  example: 犬 です。| It is a dog.\n' });
    expect(listErrorMessages(files)).toEqual([]);
  });

  test('rejects a kanji example that displays its word in kana', () => {
    const example = '  example: 子犬 です。| It is a puppy.\n';
    const files = extendFixture({
      [WORDS]: `子犬(こいぬ) noun optional: puppy | animals\n${example}`,
      [KANJI]: example,
    });
    expectError(files, 'does not show 犬');
  });

  test('rejects a word that two cities define', () => {
    expectError(extendFixture({ [WORDS]: FISH, [WEST_WORDS]: FISH }), 'The id "word:魚"');
  });

  test.each([
    ['no example', '  example: 猫 です。| It is a cat.\n', '', 'at least 1 "example'],
    ['an example without it', 'example: 猫', 'example: 牛', 'does not use 猫'],
    ['no tags', 'cat | animals', 'cat', 'meanings | tags'],
    ['an unknown tag', 'cat | animals', 'cat | animal', 'Did you mean "animals"?'],
    ['an unknown picture', 'animals | dog', 'animals | dgo', 'Unknown picture'],
    ['no reading', '猫(ねこ)', '猫', 'needs its whole reading'],
    ['a wrong verb class', '猫(ねこ) noun', '猫(ねこ) ichidan-verb', 'does not conjugate'],
  ])('rejects a word with %s', (_label, search, replacement, expected) => {
    expectError(editFixture(WORDS, search, replacement), expected);
  });
});
