import { fireEvent, screen, within } from '@testing-library/react-native';
import { putInBox } from '../../dev/putInBox';
import { getItem } from '../../src/data/items';
import { formatLocalDate } from '../../src/lib/time';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';

jest.useFakeTimers();

const ITEM_IDS = ['word:食べる', 'kana:あ', 'kanji:日', 'grammar:desu'];

async function openTab(name: string) {
  const { save, storage, clock } = createTestSave();
  ITEM_IDS.forEach(itemId =>
    putInBox(save, itemId, 2, { lastResults: [false, false, false, true] }),
  );
  save.putRecord('dailyTotals', formatLocalDate(clock.getNow()), { correct: 3, wrong: 1 });
  renderApp({ storage, clock });
  fireEvent.press(await screen.findByText(name));
}

test.each(ITEM_IDS)('the row of %s opens its entry', async itemId => {
  await openTab('Dictionary');
  fireEvent.press(within(await screen.findByTestId(`entry-${itemId}`)).getByRole('button'));
  expect(await screen.findByTestId('headword')).toHaveTextContent(
    getItem(itemId).meanings.join('; '),
    { exact: false },
  );
});

test('Progress shows the accuracy', async () => {
  await openTab('Profile');
  fireEvent.press(await screen.findByText('Progress'));
  expect(await screen.findByLabelText('Accuracy: 75%')).toBeOnTheScreen();
});
