/** The look-alike groups, and how the grader uses them. */
import { listItems } from '../../src/data/items';
import { findLookAlikeTip, listLookAlikeGroups, listLookAlikes } from '../../src/data/lookAlikes';
import {
  getReferencePoints,
  gradeGuidedWriting,
  gradeWritingFromMemory,
} from '../../src/game/strokes';

const REQUIRED_GROUPS =
  'シツ ソンリ ぬめ われね るろ いり コユ スヌ クワ アマ チテ 土士 未末 人入八 千干 刀力 午牛 失矢 右石 待持';
const members = listLookAlikeGroups().flatMap(group => group.members);
const pairs = members.flatMap(({ character }) =>
  listLookAlikes(character).map(other => [character, other]),
);

test.each(REQUIRED_GROUPS.split(' '))('%s are look-alikes', group => {
  const [first, ...others] = group;
  expect(listLookAlikes(first)).toEqual(expect.arrayContaining(others));
});

// 一 resembles only ー, which handwriting cannot tell from it.
test('every story kanji except 一 has a look-alike', () => {
  const storyKanji = listItems().flatMap(item => (item.kind === 'kanji' ? item.jp : []));
  expect(storyKanji.filter(kanji => listLookAlikes(kanji).length === 0)).toEqual(['一']);
});

test('the relation is symmetric', () => {
  expect(pairs.filter(([a, b]) => !listLookAlikes(b).includes(a))).toEqual([]);
});

test('each tip names its own character', () => {
  expect(members.filter(({ character, tip }) => !tip.includes(character))).toEqual([]);
});

test('a character in two groups has a tip for each', () => {
  const tips = ['士', '工'].map(other => findLookAlikeTip('土', other));
  expect(tips).toEqual([expect.any(String), expect.any(String)]);
  expect(tips[0]).not.toBe(tips[1]);
});

test.each([
  ['guided', gradeGuidedWriting],
  ['from memory', gradeWritingFromMemory],
])('%s, every look-alike is refused and named', (_mode, gradeWriting) => {
  for (const [expected, written] of pairs) {
    const { clean, lookAlike, tip } = gradeWriting(expected, getReferencePoints(written));
    expect([expected, clean, lookAlike, tip?.kind]).toEqual([
      expected,
      false,
      written,
      'look-alike',
    ]);
  }
});

test.each(['へヘ', 'ー一', 'っつ', 'ャヤ', 'カ力', 'ロ口', 'ニ二', 'エ工', 'タ夕'])(
  'either of %s is clean for the other',
  ([a, b]) => {
    expect(gradeWritingFromMemory(a, getReferencePoints(b)).clean).toBe(true);
    expect(gradeWritingFromMemory(b, getReferencePoints(a)).clean).toBe(true);
  },
);
