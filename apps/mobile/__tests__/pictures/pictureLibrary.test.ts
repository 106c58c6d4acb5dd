import { hasPicture, readPictureSvg } from '../../scripts/pictures/pictureLibrary';

const ICON_WITH_FILTER = 'teacher';

describe('hasPicture', () => {
  test.each([
    ['a Fluent Emoji icon', true, 'red-apple'],
    ['a file of content/pictures', true, 'apron'],
    ['an unknown name', false, 'no-such-picture'],
    ['an icon that uses a filter', false, ICON_WITH_FILTER],
  ])('for %s returns %s', (_description, expected, name) => {
    expect(hasPicture(name)).toBe(expected);
  });
});

describe('readPictureSvg', () => {
  test.each(['red-apple', 'apron'])('returns %s as a 32 by 32 document', name => {
    expect(readPictureSvg(name)).toMatch(/^<svg [^>]*viewBox="0 0 32 32">.+<\/svg>$/);
  });

  test('mirrors an icon that is a flipped alias of another', () => {
    expect(readPictureSvg('backhand-index-pointing-right')).toContain('scale(-1 1)');
  });

  test('names the missing file of an unknown picture', () => {
    expect(() => readPictureSvg('no-such-picture')).toThrow('content/pictures/no-such-picture.svg');
  });

  test('names the unsupported element', () => {
    expect(() => readPictureSvg(ICON_WITH_FILTER)).toThrow('<filter>');
  });
});
