/** A small, valid two-city game that tests edit and compile in memory. */
import { compileFiles } from '../../scripts/content/compileFiles';
import type { ContentFiles } from '../../scripts/content/sources';

export const WORDS = 'cities/east/words.txt';
export const KANJI = 'cities/east/kanji.txt';
export const GRAMMAR = 'cities/east/grammar.txt';
export const CITY = 'cities/east/city.txt';
export const PARK = 'cities/east/districts/park.txt';
export const WEST_WORDS = 'cities/west/words.txt';

const FIXTURE_FILES: ContentFiles = {
  'cities.txt': `city east spaced: East | 東(ひがし) | East Castle | N5
  summary: The first city.
  kana: いぬねこうしごてすで
city west: West | 西(にし) | West Castle | N4
  summary: The last city.
`,
  'cast.txt': `person mia: Mia | 20 | traveller
  about: Collects stamps.
  look: young-woman light round bob black coat red
`,
  'names.txt': 'filler: ああ | ah\n',
  [WORDS]: `犬(いぬ) noun: dog | animals | dog
  example: 犬 です。| It is a dog.
猫(ねこ) noun: cat | animals
  example: 猫 です。| It is a cat.
牛(うし) noun: cow; ox | animals
  example: 牛 です。| It is a cow.
馬(うま) noun optional: horse | animals
  example: 馬 です。| It is a horse.
鹿(しか) noun optional: deer | animals
  example: 鹿 です。| It is a deer.
石(いし) noun optional: stone | nature
  example: 石 です。| It is a stone.
`,
  [KANJI]: `犬: dog | ケン | いぬ
  mnemonic: A big dog with one ear up.
`,
  [GRAMMAR]: `grammar desu: です | is
  match: です
  pattern: A です
  step: Name a thing.
  step: Add です.
  row: Statement | 猫 です | It is a cat.
  example: 犬 です。| It is a dog.
  example: 猫 です。| It is a cat.
  example: 牛 です。| It is a cow.
  gap: ああ、猫 [です]。| Ah, it is a cat. | 犬, 牛
`,
  [CITY]: `districts: park
person master: Master | 70 | painter
  about: Waits.
  look: older-man light sharp bald white master-robe navy
arrival: Arrival
  mia: ああ。| Ah.
quest first: First
  summary: The first quest.
  talk meet: Meet Ken.
  collect cow: Find the cow.
quest second: Second
  summary: The second quest.
  talk quiz: Answer Ken.
  write kennel: Repaint the sign.
  note: Dogs | They bark.
boss: master
  seal: 見(み) | to look
  challenge: Challenge
    master: 犬 です。| A dog.
  on-correct
    master: ああ！| Ah!
  on-wrong
    master: ああ……。| Ah…
  on-defeat
    master: ああ？| Ah?
  victory: Victory
    master: 牛 です。| A cow.
`,
  [PARK]: `district: Park
object cow: 牛 | run
sign kennel: The kennel | 犬 | Dogs
cast mia
person ken: Ken | 30 | keeper
  about: Likes dogs.
  look: man tan gentle short black overalls green cap
talk meet: Meeting
  narrate: A man waves.
  ken happy: 犬！猫！| A dog! A cat!
    lesson first-kana: First kana
      trace: いぬねこう
      derived: ご
      read: 鯉(こい) | carp
  ken: 猫 です。| It is a cat.
    teach: desu
    lesson more-kana: More kana
      trace: してす
      derived: で
      read: 牛 | cow
talk quiz: Quiz
  ken: ああ、犬 です。| Ah, it is a dog.
    lesson dog-kanji: A kanji
      trace: 犬
      read: 犬 | dog
  ken: 牛？| A cow?
    ask: Tell him that it is a dog.
    wrong: 猫 です。| It is a cat.
      ken surprised: 猫？| A cat?
      hint: That means cat.
    right: 犬 です。| It is a dog.
chat hello: Hello
  mia: ああ、馬！| Ah, a horse!
  mia: 鹿？石？| A deer? A stone?
`,
};

/** Gives the second city a script, in which Mia recurs. */
export const WEST_FILES: ContentFiles = {
  'cities/west/city.txt': 'districts: pier\n',
  'cities/west/districts/pier.txt':
    'district: Pier\ncast mia\nchat hello: Hello\n  mia: ああ、犬 です。馬 です。| A dog. A horse.\n',
};

/** Returns the fixture with `additions` appended to its files. */
export function extendFixture(additions: ContentFiles = {}, files = FIXTURE_FILES) {
  const entries = Object.entries(additions).map(([file, text]) => [
    file,
    (files[file] ?? '') + text,
  ]);
  return { ...files, ...Object.fromEntries(entries) } as ContentFiles;
}

/** Returns the fixture with the first `search` in `file` replaced. */
export function editFixture(file: string, search: string, replacement: string) {
  expect(FIXTURE_FILES[file]).toContain(search);
  return { ...FIXTURE_FILES, [file]: FIXTURE_FILES[file].replace(search, replacement) };
}

/** Returns the fixture with the chat `east.extra`, whose `body` is indented by two spaces. */
export function addChat(...body: string[]) {
  return extendFixture({ [PARK]: ['chat extra: Extra', ...body].join('\n  ') });
}

/** The stand-in font has every glyph except emoji. */
export function compileFixture(files: ContentFiles, cityId?: string) {
  return compileFiles(files, glyph => !/\p{Emoji_Presentation}/u.test(glyph), cityId);
}

export function listErrorMessages(files: ContentFiles, cityId?: string) {
  return compileFixture(files, cityId).errors.map(error => error.message);
}

export function compileValid(files: ContentFiles = FIXTURE_FILES) {
  const { errors, ...content } = compileFixture(files);
  expect(errors).toEqual([]);
  return content;
}

export function compileFirstCity(files?: ContentFiles) {
  return compileValid(files).cities[0].tables;
}
