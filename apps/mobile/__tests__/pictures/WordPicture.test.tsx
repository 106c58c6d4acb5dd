import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { WordPicture } from '../../src/components/WordPicture';
import { PICTURE_SVGS } from '../../src/data/generated/pictures';
import { getPictureSvg } from '../../src/data/pictures';

test('react-native-svg renders every path of every built picture', () => {
  const names = Object.keys(PICTURE_SVGS);
  expect(names).not.toHaveLength(0);
  for (const name of names) {
    const expectedPathCount = getPictureSvg(name).match(/<(path|polygon|polyline)\b/g)?.length ?? 0;
    render(<WordPicture name={name} size={48} />);
    const pathCount = screen.UNSAFE_queryAllByType(Path).length;
    expect({ name, pathCount }).toEqual({ name, pathCount: expectedPathCount });
    screen.unmount();
  }
});

test('getPictureSvg throws for a picture that the content does not use', () => {
  expect(() => getPictureSvg('no-such-picture')).toThrow('no-such-picture');
});
