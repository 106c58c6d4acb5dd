/** The entries that each content file may hold. docs/writing-content.md explains them. */
import type { EntryFormat } from './outline/validateOutline';

type FormatFactory = (usage: string, children?: EntryFormat[]) => EntryFormat;

function allowCountRange(minCount: number, maxCount: number): FormatFactory {
  return (usage, children = []) => ({ usage, minCount, maxCount, children });
}

const requireOne = allowCountRange(1, 1);
const requireSome = allowCountRange(1, Infinity);
const allowOne = allowCountRange(0, 1);
const allowMany = allowCountRange(0, Infinity);

const HINT = requireOne('hint: text');
const CONDITION = allowOne('after: step');
const TILE_OPTIONS = [allowMany('also: japanese'), allowOne('extra: tiles')];
const LINE_USAGE = '<speaker> expression?: japanese | english';
const EXAMPLE_USAGE = 'example: japanese | english';

const LINE_CHILDREN = [
  allowOne('teach: grammar-key'),
  allowOne('ask: prompt'),
  allowOne('listen: prompt'),
  allowMany('right: answer | english?'),
  allowMany('wrong: answer | english?', [allowOne('narrate: text'), allowOne(LINE_USAGE), HINT]),
  allowOne('tiles: japanese | english', [...TILE_OPTIONS, HINT]),
  allowOne('write: japanese | english'),
  allowOne('receive: keepsake'),
  allowOne('lesson key: title', [
    allowMany('explain: text'),
    allowOne('trace: glyphs'),
    allowOne('derived: kana'),
    requireSome('read unlisted?: japanese | english'),
  ]),
  allowOne('coins: word | price', [HINT]),
  allowOne('menu: expected-word', [allowCountRange(2, 6)('dish: word | japanese | english'), HINT]),
  allowOne('room: word | location', [HINT]),
  allowOne('streets: word | moves', [HINT]),
  allowOne('comedy: partner', [
    requireOne('right: japanese | english'),
    allowCountRange(1, 3)('wrong: japanese | english'),
    HINT,
  ]),
  allowOne('clinic: patient | expected-part', [
    allowCountRange(2, 8)('complaint: part | japanese | english'),
    HINT,
  ]),
  allowOne('gifts: expected-word | expected-person', [
    requireOne('words: words'),
    requireOne('people: keys'),
    HINT,
  ]),
];

const CONVERSATION_CHILDREN = [allowMany('narrate: text'), requireSome(LINE_USAGE, LINE_CHILDREN)];

const PEOPLE = [
  allowMany('person key: name | age | job', [requireOne('about: text'), requireOne('look: parts')]),
  allowMany('cast key: cast-key?', [allowOne('about: text')]),
];

export const CITIES_FORMAT = [
  requireSome('city key spacing?: name | japanese-name | castle | level', [
    requireOne('summary: text'),
    allowMany('kana: glyphs'),
  ]),
];

export const CAST_FORMAT = [PEOPLE[0]];

export const NAMES_FORMAT = [
  allowMany('name: japanese | tooltip'),
  allowMany('filler: japanese | tooltip'),
];

export const LETTER_FORMAT = [allowMany('sentence: japanese | english')];

export const WORDS_FORMAT = [
  allowMany('<word> part-of-speech flags...: meanings | tags | picture?', [
    allowMany('also: japanese'),
    requireSome(EXAMPLE_USAGE),
  ]),
];

export const KANJI_FORMAT = [
  allowMany('<kanji>: meanings | on-readings? | kun-readings? | picture?', [
    requireOne('mnemonic: text'),
    allowMany(EXAMPLE_USAGE),
  ]),
];

export const GRAMMAR_FORMAT = [
  allowMany('grammar key level?: japanese | meanings', [
    allowMany('match: words'),
    allowMany('forms: forms | parts-of-speech'),
    requireOne('pattern: text'),
    allowCountRange(2, 5)('step: text'),
    allowMany('row: label | japanese | english'),
    allowCountRange(3, 3)(EXAMPLE_USAGE),
    requireSome('gap: japanese | english | distractors'),
    allowMany('tiles: japanese | english', TILE_OPTIONS),
  ]),
];

const QUEST_CHILDREN = [
  requireOne('summary: text'),
  allowOne('needs: quest-keys'),
  allowMany('talk key: instruction'),
  allowMany('collect object: instruction'),
  allowMany('write sign: instruction'),
  allowOne('note: title | text'),
];

const REMARK_CHILDREN = [requireSome(LINE_USAGE)];

export const CITY_FORMAT = [
  requireOne('districts: keys'),
  ...PEOPLE,
  allowOne('arrival: title', CONVERSATION_CHILDREN),
  allowMany('quest key: title', QUEST_CHILDREN),
  allowMany('secret key: title', QUEST_CHILDREN),
  allowOne('boss: person', [
    requireOne('seal: japanese | meaning'),
    requireOne('challenge: title', CONVERSATION_CHILDREN),
    requireOne('on-correct', REMARK_CHILDREN),
    requireOne('on-wrong', REMARK_CHILDREN),
    requireOne('on-defeat', REMARK_CHILDREN),
    requireOne('victory: title', CONVERSATION_CHILDREN),
  ]),
  allowOne('ending', [
    requireSome('reply: japanese | english'),
    requireOne('ceremony: title', CONVERSATION_CHILDREN),
  ]),
];

export const DISTRICT_FORMAT = [
  requireOne('district: name'),
  CONDITION,
  allowMany('object sprite: word | reaction?', [CONDITION]),
  allowOne('sign key: title | japanese | english'),
  ...PEOPLE,
  allowMany('talk key person?: title', CONVERSATION_CHILDREN),
  allowMany('chat key person?: title', [CONDITION, ...CONVERSATION_CHILDREN]),
];
