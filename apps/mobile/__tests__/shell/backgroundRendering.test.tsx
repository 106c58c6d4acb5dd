import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { Deferred } from '../../src/components/Deferred';
import { GlyphGrid } from '../../src/components/glyph/GlyphGrid';
import { Incremental } from '../../src/components/Incremental';
import { ViewSwitcher } from '../../src/components/ViewSwitcher';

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

test.each([
  ['both', ['urgent 1', 'deferred 1', 'urgent 2', 'deferred 2']],
  ['mount', ['urgent 1', 'deferred 1', 'deferred 2', 'urgent 2']],
  ['update', ['deferred 1', 'urgent 1', 'urgent 2', 'deferred 2']],
] as const)('Deferred with phase "%s" commits in the order %j', (phase, expectedNames) => {
  const renderVersion = (version: number) => (
    <>
      <Deferred phase={phase}>
        <Probe name={`deferred ${version}`} />
      </Deferred>
      <Probe name={`urgent ${version}`} />
    </>
  );
  render(renderVersion(1));
  screen.rerender(renderVersion(2));
  expect(committedNames).toEqual(expectedNames);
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

describe('a view switcher', () => {
  function UnmountProbe() {
    useLayoutEffect(
      () => () => {
        committedNames.push('unmounted');
      },
      [],
    );
    return null;
  }

  beforeEach(() => {
    render(
      <ViewSwitcher>
        <UnmountProbe key="first" />
      </ViewSwitcher>,
    );
  });

  test('mounts a new view before it unmounts the previous one', () => {
    screen.rerender(
      <ViewSwitcher>
        <Probe key="second" name="mounted" />
      </ViewSwitcher>,
    );
    expect(committedNames).toEqual(['mounted', 'unmounted']);
  });

  test('keeps a view whose key is unchanged', () => {
    screen.rerender(
      <ViewSwitcher>
        <UnmountProbe key="first" />
      </ViewSwitcher>,
    );
    expect(committedNames).toEqual([]);
  });
});

describe('a long character grid', () => {
  const CELL_COUNT = 1000;
  const sections = [
    {
      title: 'Cells',
      cells: Array.from({ length: CELL_COUNT }, (_, index) => `cell ${index + 1}`),
    },
  ];

  const handleCellMount = jest.fn();

  function Cell({ glyph }: { glyph: string }) {
    useLayoutEffect(handleCellMount, []);
    return <Text>{glyph}</Text>;
  }

  beforeEach(() => {
    render(<GlyphGrid sections={sections} columnCount={5} Cell={Cell} />);
  });

  function scrollToOffset(y: number) {
    fireEvent.scroll(screen.getByTestId('glyph-grid'), { nativeEvent: { contentOffset: { y } } });
  }

  function scrollToEnd() {
    scrollToOffset(screen.getByTestId('grid-rows').props.style.height - 500);
  }

  test('leaves its last cell unrendered at the top', () => {
    expect(screen.queryByText(`cell ${CELL_COUNT}`)).toBeNull();
  });

  test('renders its last cell at the end', () => {
    scrollToEnd();
    expect(screen.getByText(`cell ${CELL_COUNT}`)).toBeOnTheScreen();
  });

  test('reuses its cells for the rows that scroll into view', () => {
    scrollToOffset(1000);
    handleCellMount.mockClear();
    scrollToOffset(1500);
    expect(handleCellMount).not.toHaveBeenCalled();
  });

  test.each([500, 1500, 7777])('renders an unbroken range of cells at offset %i', offset => {
    scrollToOffset(offset);
    const numbers = screen
      .getAllByText(/^cell/)
      .map(cell => Number(cell.props.children.split(' ')[1]));
    expect(new Set(numbers).size).toBe(Math.max(...numbers) - Math.min(...numbers) + 1);
  });

  test('unmounts its first cell at the end', () => {
    scrollToEnd();
    expect(screen.queryByText('cell 1')).toBeNull();
  });
});
