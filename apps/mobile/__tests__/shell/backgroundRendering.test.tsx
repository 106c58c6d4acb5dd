import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { Deferred } from '../../src/components/Deferred';
import { GlyphGrid } from '../../src/components/glyph/GlyphGrid';
import { Incremental } from '../../src/components/Incremental';

let committedNames: string[] = [];

beforeEach(() => {
  committedNames = [];
});

function Probe({ name }: { name: string }) {
  useLayoutEffect(() => {
    committedNames.push(name);
  });
  return null;
}

test('deferred children mount after their siblings', () => {
  render(
    <>
      <Deferred>
        <Probe name="deferred" />
      </Deferred>
      <Probe name="urgent" />
    </>,
  );
  expect(committedNames).toEqual(['urgent', 'deferred']);
});

test('with isUpdateOnly, children mount with their siblings and update after them', () => {
  const renderVersion = (version: number) => (
    <>
      <Deferred isUpdateOnly>
        <Probe name={`deferred ${version}`} />
      </Deferred>
      <Probe name={`urgent ${version}`} />
    </>
  );
  render(renderVersion(1));
  screen.rerender(renderVersion(2));
  expect(committedNames).toEqual(['deferred 1', 'urgent 1', 'urgent 2', 'deferred 2']);
});

test('incremental children mount in order, each once', () => {
  render(
    <>
      <Incremental>
        <Probe name="first" />
        <Probe name="second" />
        <Probe name="third" />
      </Incremental>
      <Probe name="urgent" />
    </>,
  );
  expect(committedNames).toEqual(['first', 'urgent', 'second', 'third']);
});

describe('a long character grid', () => {
  const CELL_COUNT = 1000;
  const sections = [
    {
      title: 'Cells',
      cells: Array.from({ length: CELL_COUNT }, (_, index) => `cell ${index + 1}`),
    },
  ];

  function Cell({ glyph }: { glyph: string }) {
    return <Text>{glyph}</Text>;
  }

  beforeEach(() => {
    render(<GlyphGrid sections={sections} columnCount={5} Cell={Cell} />);
  });

  function scrollToEnd() {
    const { height } = screen.getByTestId('grid-rows').props.style;
    fireEvent.scroll(screen.getByTestId('glyph-grid'), {
      nativeEvent: { contentOffset: { y: height - 500 } },
    });
  }

  test('leaves its last cell unrendered at the top', () => {
    expect(screen.queryByText(`cell ${CELL_COUNT}`)).toBeNull();
  });

  test('renders its last cell at the end', () => {
    scrollToEnd();
    expect(screen.getByText(`cell ${CELL_COUNT}`)).toBeOnTheScreen();
  });

  test('unmounts its first cell at the end', () => {
    scrollToEnd();
    expect(screen.queryByText('cell 1')).toBeNull();
  });
});
