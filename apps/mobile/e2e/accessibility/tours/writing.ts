/** Tours of the Writing hub and Calligraphy Practice. */
import { writeGlyphs } from '../../../dev/finishedGame';
import { setPracticePosition } from '../../../src/store/writing';
import { getButton, tapButton } from '../../support/controls';
import { tapTab } from '../../support/taps';
import { writeGlyph, writeStrokes } from '../../support/writing';
import { openWritingHub, searchGlyph, tapGlyph } from '../../support/writingHub';
import { locateText, type Tour } from './tour';

const BACK_OR_CLOSE = /^(Back|Close)$/;

export const WRITING_TOURS: Record<string, Tour> = {
  'writing hub': async (page, inspectScreen) => {
    await openWritingHub(page, save => writeGlyphs(save, [...'あいうえおかき水']));
    await inspectScreen('kana chart', page.getByTestId('glyph-あ'));
    await tapButton(page, 'Notebook');
    await inspectScreen('notebook', page.getByTestId('notebook-あ'));
    await tapButton(page, BACK_OR_CLOSE);
    await tapButton(page, 'Stroke order');
    await inspectScreen('stroke rules', getButton(page, 'Next'));
    await tapButton(page, BACK_OR_CLOSE);
    await tapTab(page, 'Kanji');
    await inspectScreen('kanji chart', page.getByTestId('glyph-grid'));
    await tapTab(page, 'Sets');
    await inspectScreen('practice sets', getButton(page, /^Look-alikes/));
    await tapButton(page, /^Look-alikes/);
    await inspectScreen('look-alike sets', page.getByRole('heading', { name: 'Look-alikes' }));
    await tapButton(page, BACK_OR_CLOSE);
    await tapButton(page, /^Hiragana words/);
    await inspectScreen('word practice', page.getByTestId('writing-canvas'));
    await tapButton(page, BACK_OR_CLOSE);
    await searchGlyph(page, 'mizu');
    await inspectScreen('character search', page.getByTestId('glyph-水'));
    await tapGlyph(page, '水');
    await inspectScreen('character', getButton(page, 'Practise'));
  },

  'calligraphy practice': async (page, inspectScreen) => {
    await openWritingHub(page, save =>
      setPracticePosition(save, { glyphs: ['き', 'く'], startIndex: 0 }),
    );
    await tapButton(page, /^Continue/);
    await inspectScreen('watch', getButton(page, 'Play the strokes'));
    await tapTab(page, 'Trace');
    await writeStrokes(page, 'き', [0, 2]);
    await inspectScreen('failed stroke', page.getByLabel('Stroke 2: failed'));
    await tapTab(page, 'Memory');
    await writeGlyph(page, 'さ');
    await tapButton(page, 'Check');
    await inspectScreen('look-alike correction', page.getByTestId('teacher-note'));
    await tapTab(page, 'Outline');
    await writeGlyph(page, 'き');
    await inspectScreen('three stars', page.getByTestId('hanamaru'));
    await tapButton(page, 'Next character');
    await tapButton(page, 'Skip this character');
    await inspectScreen('practice summary', locateText(page, 'Written cleanly'));
  },
};
