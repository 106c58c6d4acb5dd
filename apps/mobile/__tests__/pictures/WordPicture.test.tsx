import { render, screen } from '@testing-library/react-native';
import { Circle, Svg } from 'react-native-svg';
import { WordPicture } from '../../src/components/WordPicture';
import { getPictureSvg } from '../../src/data/pictures';

jest.mock('../../src/data/generated/pictures', () => ({
  PICTURE_SVGS: { ball: '<svg viewBox="0 0 32 32"><circle r="14" fill="#F8312F"/></svg>' },
}));

test('WordPicture renders the elements of the named picture', () => {
  render(<WordPicture name="ball" size={48} />);
  expect(screen.UNSAFE_getByType(Circle).props.fill).toBe('#F8312F');
});

test('WordPicture renders a square of the given size', () => {
  render(<WordPicture name="ball" size={48} />);
  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 48, height: 48 });
});

test('getPictureSvg throws for a picture that the content does not use', () => {
  expect(() => getPictureSvg('no-such-picture')).toThrow('no-such-picture');
});
