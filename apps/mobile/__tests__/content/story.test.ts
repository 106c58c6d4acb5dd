import { PLAYER_VOICE } from '../../scripts/voice/voices';
import { getClipPath } from '../../scripts/voice/speechRequest';
import {
  addChat,
  CITY,
  compileFirstCity,
  compileValid,
  editFixture,
  extendFixture,
  PARK,
  WEST_FILES,
} from './fixtures';

function compileActivity(...entries: string[]) {
  const indentedEntries = entries.map((entry, index) => (index === 0 ? '  ' : '    ') + entry);
  const files = addChat('after: quest second', 'ken: 犬？| A dog?', ...indentedEntries);
  return compileFirstCity(files).lines.find(line => line.conversationId === 'east.extra')?.activity;
}

function listLines(conversationId: string, files?: Record<string, string>) {
  return compileFirstCity(files).lines.filter(line => line.conversationId === conversationId);
}

describe('lines', () => {
  test('introduce each item at its first use', () => {
    expect(listLines('east.meet').map(line => line.newItemIds)).toEqual([
      ['word:犬', 'word:猫'],
      ['grammar:desu'],
    ]);
  });

  test('show a kanji only after its lesson', () => {
    const [beforeLesson, question] = listLines('east.quiz');
    expect([beforeLesson.jp, question.choices?.[1].text]).toEqual([
      'ああ、 いぬです。',
      '犬です。',
    ]);
  });

  test('keep a reaction out of the main sequence', () => {
    const [first, question, reaction] = listLines('east.quiz');
    expect(question.choices?.[0].reactionLineId).toBe(reaction.id);
    expect([first.next, question.next]).toEqual([question.id, null]);
  });

  test('keep their ids when a line is inserted', () => {
    const files = editFixture(PARK, '  narrate: A man', '  ken: ああ。| Ah.\n$&');
    const [, ...movedIds] = listLines('east.meet', files).map(line => line.id);
    expect(movedIds).toEqual(listLines('east.meet').map(line => line.id));
  });

  test('get distinct ids when repeated', () => {
    const [first, second] = listLines('east.extra', addChat('ken: 犬 | Dog', 'ken: 犬 | Dog'));
    expect(first.id).not.toBe(second.id);
  });

  test("voice a Japanese answer in the player's voice", () => {
    const audio = listLines('east.quiz')[1].choices?.[1].sentence?.audio;
    const request = compileValid().speechRequests.find(other => getClipPath(other) === audio);
    expect(request?.voice).toBe(PLAYER_VOICE);
  });
});

describe('activities', () => {
  test('tiles accept an alternative order and exclude distractors', () => {
    const activity = compileActivity(
      'tiles: 犬 です / 牛 です | A',
      'also: 牛 です。犬 です。',
      'extra: 猫',
      'hint: No.',
    );
    expect(activity).toMatchObject({
      puzzle: {
        tiles: { length: 3 },
        acceptedOrders: [
          [0, 1],
          [1, 0],
        ],
      },
    });
  });

  test('an alternative order of a tile answer is a sentence of its own', () => {
    expect(compileActivity('tiles: 犬、猫 | A', 'also: 猫、犬', 'hint: No.')).toMatchObject({
      alternatives: [{ jp: expect.stringMatching(/^(猫|ねこ)/), en: 'A' }],
    });
  });

  test('identical tiles are interchangeable', () => {
    expect(compileActivity('tiles: 犬、猫、犬 | A', 'hint: No.')).toMatchObject({
      puzzle: {
        acceptedOrders: [
          [0, 1, 2],
          [2, 1, 0],
        ],
      },
    });
  });

  test('a written answer lists its glyphs without punctuation', () => {
    expect(compileActivity('write: 犬 です。| A')).toMatchObject({ glyphs: ['犬', 'で', 'す'] });
  });

  test.each([
    [['coins: 牛 | 1,200'], { stage: 'coins', itemId: 'word:牛', priceYen: 1200 }],
    [['room: 猫 | in-box'], { stage: 'room', expectedLocation: 'in-box' }],
    [['streets: 犬 | left, right'], { stage: 'streets', expectedMoves: ['left', 'right'] }],
    [
      ['menu: 牛', 'dish: 猫 | 猫 です | A', 'dish: 牛 | 牛 です | B'],
      { expectedItemId: 'word:牛', dishes: [{ itemId: 'word:猫' }, { order: { jp: 'うしです' } }] },
    ],
    [
      ['comedy: mia', 'wrong: 猫 | A', 'right: 牛 | B'],
      { stage: 'comedy', partnerId: 'east.mia', expectedCardIndex: 1 },
    ],
    [
      ['clinic: mia | ear', 'complaint: eye | 猫 | A', 'complaint: ear | 牛 | B'],
      {
        patientId: 'east.mia',
        expectedPart: 'ear',
        complaints: [{ part: 'eye' }, { part: 'ear' }],
      },
    ],
    [
      ['gifts: 猫 | mia', 'words: 犬, 猫', 'people: ken, mia'],
      {
        itemIds: ['word:犬', 'word:猫'],
        expectedItemId: 'word:猫',
        expectedRecipientId: 'east.mia',
      },
    ],
  ])('compiles the set piece %j', (entries, round) => {
    expect(compileActivity(...entries, 'hint: No.')).toMatchObject({ round, hint: 'No.' });
  });
});

describe('quests', () => {
  test('type each step by its target', () => {
    const steps = compileFirstCity().quests.flatMap(quest => quest.steps);
    expect(steps.map(step => [step.type, step.targetId])).toEqual([
      ['talk', 'east.meet'],
      ['collect', 'word:牛'],
      ['answer', 'east.quiz'],
      ['write', 'east.kennel'],
    ]);
  });

  test('follow the quest above them', () => {
    expect(compileFirstCity().quests.map(quest => quest.afterQuestIds)).toEqual([
      [],
      ['east.first'],
    ]);
  });

  test('open a sign at its own step', () => {
    expect(compileFirstCity().signs[0].condition).toEqual({ questId: 'east.second', stepCount: 1 });
  });

  test("reveal a secret's object after its clue", () => {
    const files = extendFixture({
      [CITY]: 'secret deer: Deer\n  summary: A deer.\n  talk clue: Listen.\n  collect deer: Look.',
      [PARK]: 'object deer: 鹿\n  after: talk clue\ntalk clue: Clue\n  mia: 鹿！| A deer!',
    });
    const [, secretObject] = compileFirstCity(files).districts[0].objects;
    expect(secretObject.condition).toEqual({ questId: 'east.deer', stepCount: 1 });
  });
});

test('the boss pool leaves out optional words', () => {
  const [{ itemPool }] = compileFirstCity().bosses;
  expect(itemPool.filter(id => id.startsWith('word:'))).toEqual(['word:犬', 'word:猫', 'word:牛']);
});

test('items are listed in teaching order, with optional words last', () => {
  const spellings = compileFirstCity().items.map(item => item.jp);
  expect(spellings.join(' ')).toBe('犬 猫 い ぬ ね こ う ご です し て す で 牛 犬 馬 鹿 石');
});

test('a gap drill points at the bracketed token', () => {
  const grammar = compileFirstCity().items.find(item => item.kind === 'grammar');
  expect(grammar?.gapDrills).toMatchObject([{ gapTokenIndex: 3, distractors: ['いぬ', 'うし'] }]);
});

describe('a later city', () => {
  test('relies on required words, and introduces optional ones again', () => {
    const [line] = compileValid(extendFixture(WEST_FILES)).cities[1].tables.lines;
    expect(line).toMatchObject({ jp: 'ああ、犬です。うまです。', newItemIds: ['word:馬'] });
  });

  test('links a traveller to their first appearance', () => {
    const [east, west] = compileValid(extendFixture(WEST_FILES)).cities;
    const [{ id, name, look }] = east.tables.characters;
    expect(west.tables.characters).toMatchObject([{ sameAsId: id, name, look }]);
  });

  test('compiles the letter with all taught kanji', () => {
    const files = extendFixture({ ...WEST_FILES, 'letter.txt': 'sentence: 犬 です。| A dog.' });
    expect(compileValid(files).letter.sentences).toMatchObject([{ jp: '犬です。' }]);
  });

  test('compiles the ending', () => {
    const ending = 'ending\n  reply: 猫。| A cat.\n  ceremony: End\n    mia: ああ。| Ah.';
    const files = extendFixture({ 'cities/west/city.txt': ending }, extendFixture(WEST_FILES));
    expect(compileValid(files).cities[1].ending).toMatchObject({
      replies: [{ glyphs: ['ね', 'こ'] }],
      ceremonyConversationId: 'west.scene.ceremony',
    });
  });
});
