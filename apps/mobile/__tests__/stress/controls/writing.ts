/** The controls of Calligraphy Practice, and those that open it, which stores the position. */
import { screen } from '@testing-library/react-native';
import { FIRST_CITY } from '../../../dev/storyFixtures';
import { collectItems } from '../../../src/store/collection';
import { recordWritingAttempt } from '../../../src/store/writing';
import { writeGlyph } from '../../writing/drawOnCanvas';
import { createAttempt, pickStrokes } from '../../writing/fixtures';
import {
  createDeviceFactory,
  createLabelQuery,
  createTextQuery,
  pressElement,
  pressText,
  type Control,
  type ElementQuery,
} from './control';

const PRACTICE_ROUTE: Control['route'] = ['Practice', { glyphs: ['十', '一'] }];
const WORD = {
  segments: [{ text: '十', reading: 'じゅう' }],
  romaji: 'juu',
  meaning: 'ten',
  illustration: null,
  audio: null,
};
const getSkipButton = createLabelQuery('Skip this character');

function createWritingControl(
  route: Control['route'],
  getElement: ElementQuery,
  prepareScreen?: Control['prepareScreen'],
): Control {
  const createDevice = createDeviceFactory(save => collectItems(save, ['kanji:十']));
  return { createDevice, route, prepareScreen, getElement };
}

export const WRITING_CONTROLS: Record<string, Control> = {
  'Practice: Check': createWritingControl(PRACTICE_ROUTE, createTextQuery('Check'), async () => {
    await pressText('Memory');
    await writeGlyph('一');
  }),
  'Practice: Skip': createWritingControl(PRACTICE_ROUTE, getSkipButton),
  'Practice: Next character': createWritingControl(
    PRACTICE_ROUTE,
    createTextQuery('Next character'),
    async () => {
      await pressText('Trace');
      await writeGlyph('十');
    },
  ),
  'Practice: Polish': createWritingControl(PRACTICE_ROUTE, createTextQuery(/^Polish/), async () => {
    await pressText('Trace');
    await writeGlyph('十');
    await pressText('Next character');
    await pressElement(getSkipButton);
  }),
  'word practice: Check': createWritingControl(
    ['WordPractice', { words: [WORD] }],
    createTextQuery('Check'),
    async () => {
      await pressText('Memory');
      await writeGlyph('一');
    },
  ),
  'Writing: Start': createWritingControl(['WritingHub'], createTextQuery(/^Start/)),
  'Writing: a kana row': createWritingControl(['WritingHub'], createLabelQuery(/^Practise the/)),
  'Writing: a set': createWritingControl(['WritingHub'], createTextQuery(FIRST_CITY.name), () =>
    pressText('Sets'),
  ),
  'Writing: My weakest': {
    createDevice: createDeviceFactory(save =>
      recordWritingAttempt(save, createAttempt('あ', 'memory', pickStrokes('あ', [0]))),
    ),
    route: ['WritingHub'],
    prepareScreen: () => pressText('Sets'),
    getElement: createTextQuery('My weakest'),
  },
  'Look-alikes: a set': createWritingControl(['LookAlikeSets'], createTextQuery(/written$/)),
  'Stroke order: Practise': createWritingControl(
    ['StrokeRules'],
    createTextQuery('Try the rules'),
    async () => {
      while (screen.queryByText('Next')) {
        await pressText('Next');
      }
    },
  ),
  'character: Practise': createWritingControl(
    ['Glyph', { glyph: '十' }],
    createTextQuery('Practise'),
  ),
  'Dictionary entry: Practise': createWritingControl(
    ['Entry', { itemId: 'kanji:十' }],
    createTextQuery('Practise'),
  ),
};
