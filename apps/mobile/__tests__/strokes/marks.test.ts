/** Rules that hold both with a guide and from memory. */
import { createZigzag, straightenStroke, swapStrokes } from '../../bench/strokes/faults';
import { KANA_CHARACTERS } from '../../scripts/strokes/kanaStrokes';
import { listGlyphCharacters } from '../../src/data/glyphs';
import { getReferencePoints } from '../../src/game/strokes';
import { editReference, markFromMemory, markGuided, shiftStroke } from './support';

describe.each([
  ['guided', markGuided],
  ['from memory', markFromMemory],
])('%s', (_mode, markWriting) => {
  const markEdited = (character, index, editStroke) =>
    markWriting(character, editReference(character, index, editStroke))[index];
  const markSwapped = (character, first, second) =>
    markWriting(character, swapStrokes(getReferencePoints(character), first, second));

  test('every shipped character is clean when written as its reference', () => {
    const rejected = listGlyphCharacters().filter(character =>
      markWriting(character, getReferencePoints(character)).some(mark => !mark.clean),
    );
    expect(rejected).toEqual([]);
  });

  test('every swap of two strokes of every kana fails on exactly those strokes', () => {
    for (const character of KANA_CHARACTERS) {
      const indices = [...getReferencePoints(character).keys()];
      for (const [first, second] of indices.flatMap(a => indices.slice(a + 1).map(b => [a, b]))) {
        const failures = markSwapped(character, first, second).flatMap((mark, index) =>
          mark.pass ? [] : [{ character, index, ...mark.fault }],
        );
        expect(failures).toEqual([
          {
            character,
            index: first,
            kind: 'out-of-order',
            actualIndex: second,
            expectedIndex: first,
          },
          {
            character,
            index: second,
            kind: 'out-of-order',
            actualIndex: first,
            expectedIndex: second,
          },
        ]);
      }
    }
  });

  test('月 with stroke 4 drawn third fails there as out of order', () => {
    expect(markSwapped('月', 2, 3)[2]).toMatchObject({
      pass: false,
      fault: { kind: 'out-of-order', actualIndex: 3, expectedIndex: 2 },
    });
  });

  test.each(['ぐ', 'じ', 'で'])(
    '%s with its ゛ strokes swapped fails on the early one',
    character => {
      expect(markSwapped(character, 1, 2)[1]).toMatchObject({
        pass: false,
        fault: { kind: 'out-of-order' },
      });
    },
  );

  test('十 with a ruler-straight second stroke is clean', () => {
    expect(markEdited('十', 1, straightenStroke).clean).toBe(true);
  });

  test('月 with stroke 3 drawn 5 % low passes', () => {
    expect(markEdited('月', 2, stroke => shiftStroke(stroke, 0, 5.45)).pass).toBe(true);
  });

  test.each([
    ['一', 0],
    ['シ', 0],
    ['シ', 1],
    ['う', 0],
    ['ネ', 0],
  ])('%s with stroke index %i reversed fails as backwards', (character, index) => {
    expect(markEdited(character, index, stroke => stroke.toReversed())).toMatchObject({
      pass: false,
      fault: { kind: 'backwards' },
    });
  });

  test('the ring of ぱ may be drawn in the other direction', () => {
    expect(markEdited('ぱ', 3, stroke => stroke.toReversed()).clean).toBe(true);
  });

  test('の as a straight line between its ends gets a form note', () => {
    expect(markEdited('の', 0, straightenStroke)).toEqual({
      pass: true,
      clean: false,
      fault: { kind: 'should-curve' },
    });
  });

  test('a zig-zag between the right ends passes with a scribble note', () => {
    expect(markEdited('三', 2, stroke => createZigzag(stroke, 5, 6))).toEqual({
      pass: true,
      clean: false,
      fault: { kind: 'scribble' },
    });
  });

  test('a bar drawn as an arch should be straight', () => {
    const createArch = stroke => [stroke[0], { x: 54, y: 68 }, stroke.at(-1)];
    expect(markEdited('三', 2, createArch).fault).toEqual({ kind: 'should-be-straight' });
  });

  test('the rising stroke of 冷 is clean with a short downward entry', () => {
    const createTick = stroke => [{ x: 9, y: 69 }, { x: 19, y: 85 }, stroke.at(-1)];
    expect(markEdited('冷', 1, createTick).clean).toBe(true);
  });

  test('the rising stroke of 冷 drawn as an arch should be straight', () => {
    const createArch = stroke => [stroke[0], { x: 6, y: 61 }, stroke.at(-1)];
    expect(markEdited('冷', 1, createArch).fault).toEqual({ kind: 'should-be-straight' });
  });

  test('a level bar with a short downward entry should be straight', () => {
    const createTick = stroke => [
      stroke[0],
      { x: stroke[0].x + 6, y: stroke[0].y + 17 },
      stroke.at(-1),
    ];
    expect(markEdited('三', 2, createTick).fault).toEqual({ kind: 'should-be-straight' });
  });

  test('the corner of the box in 名 drawn down and then across has the wrong shape', () => {
    const invertCorner = stroke => [
      stroke[0],
      { x: stroke[0].x, y: stroke.at(-1).y },
      stroke.at(-1),
    ];
    expect(markEdited('名', 4, invertCorner).fault).toEqual({ kind: 'wrong-shape' });
  });

  test('す without its loop is not clean', () => {
    const removeLoop = stroke => [...stroke.slice(0, 40), ...stroke.slice(-25)];
    expect(markEdited('す', 1, removeLoop)).toMatchObject({ pass: true, clean: false });
  });

  test.each([
    ['小', 0],
    ['は', 0],
    ['こ', 0],
  ])('%s is clean without the hook of stroke index %i', (character, index) => {
    const removeHook = stroke => straightenStroke(stroke.slice(0, -12));
    expect(markEdited(character, index, removeHook).clean).toBe(true);
  });
});
