/** PersonFigure and Portrait under React Native's Jest preset. */
import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';
import { FIGURE_ASPECT_RATIO, PersonFigure, Portrait } from '../../src/components/people';
import { drawFigure, drawPortrait } from '../../src/components/people/drawing/figure';
import { OUTFITS } from '../../src/data/types/look';
import { BASE_LOOK } from './looks';

function listRenderedPaths() {
  return screen.UNSAFE_getAllByType(Path).map(path => path.props);
}

test.each(OUTFITS)('a figure in the %s outfit renders every path', outfit => {
  const look = { ...BASE_LOOK, outfit };
  render(<PersonFigure look={look} height={150} />);
  expect(listRenderedPaths()).toMatchObject(drawFigure(look).paths);
});

test("a figure's width follows its height", () => {
  render(<PersonFigure look={BASE_LOOK} height={200} />);
  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({
    width: 200 * FIGURE_ASPECT_RATIO,
    height: 200,
  });
});

test('a figure is redrawn when its pose changes', () => {
  render(<PersonFigure look={BASE_LOOK} height={150} facing="left" pose="walk-1" />);
  screen.rerender(<PersonFigure look={BASE_LOOK} height={150} facing="left" pose="walk-2" />);
  expect(listRenderedPaths()).toMatchObject(
    drawFigure(BASE_LOOK, 'neutral', 'left', 'walk-2').paths,
  );
});

test('a portrait is redrawn when its expression changes', () => {
  render(<Portrait look={BASE_LOOK} size={96} expression="neutral" />);
  screen.rerender(<Portrait look={BASE_LOOK} size={96} expression="happy" />);
  expect(listRenderedPaths()).toMatchObject(drawPortrait(BASE_LOOK, 'happy').paths);
});
