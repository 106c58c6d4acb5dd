/** Tours of onboarding, the empty tabs, Profile, the account screens and save recovery. */
import { populateSave as populateReviewsDue } from '../../../dev/sampleSaves/reviewsDue';
import { getButton, tapButton } from '../../support/controls';
import { finishRound, locateSound, openGame, playKanaRush } from '../../support/games';
import { openAppWithSave } from '../../support/save';
import { tapTab } from '../../support/taps';
import { closeSheet, freezeDate, locateText, type Tour } from './tour';

export const SHELL_TOURS: Record<string, Tour> = {
  'onboarding and empty states': async (page, inspectScreen) => {
    await page.goto('/');
    await inspectScreen('welcome', getButton(page, 'Begin the journey'));
    await page.getByLabel('Difficulty').tap();
    await inspectScreen('difficulty menu', locateText(page, /^Hard$/));
    await locateText(page, /^Normal$/).tap();
    await tapButton(page, 'Begin the journey');
    await tapButton(page, 'Save and set off');
    await inspectScreen('avatar without a name', page.getByRole('alert'));
    await page.getByLabel('Name').fill('Robin');
    await tapTab(page, 'Outfit');
    await inspectScreen('avatar outfits', page.getByLabel('Outfit 1'));
    await tapButton(page, 'Save and set off');
    await inspectScreen('new map', page.getByTestId('world-map'));
    await tapButton(page, 'Writing');
    await tapButton(page, 'Notebook');
    await inspectScreen('empty notebook', locateText(page, 'Your notebook is blank'));
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');

    await tapTab(page, 'Dictionary');
    await inspectScreen('empty dictionary', locateText(page, 'Your dictionary is empty'));
    await tapTab(page, 'Kanjidex');
    await inspectScreen('empty kanjidex', locateText(page, 'No kanji yet'));
    await tapTab(page, 'Review');
    await inspectScreen('empty review', locateText(page, 'Nothing to review yet'));
    await tapTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Daily reminder' }).tap();
    await inspectScreen('enabled reminder', getButton(page, /^Reminder time/));
    await tapButton(page, /^Progress/);
    await inspectScreen('empty progress', locateText(page, 'No progress to show yet'));
  },

  'collection and settings': async (page, inspectScreen) => {
    await openAppWithSave(page, populateReviewsDue, '/?notifications=denied');
    await inspectScreen('map', page.getByTestId('world-map'));
    await tapTab(page, 'Dictionary');
    await inspectScreen('dictionary', page.getByTestId(/^entry-/));
    await page.getByRole('searchbox').fill('qqq');
    await inspectScreen('dictionary without a match', locateText(page, 'No match'));
    await page.getByRole('searchbox').fill('densha');
    await page.getByTestId('entry-word:電車').tap();
    await inspectScreen('entry', page.getByTestId('headword'));
    await tapButton(page, 'Back');
    await tapTab(page, 'Kanjidex');
    await inspectScreen('kanjidex', page.getByTestId('glyph-日'));
    await tapTab(page, 'Review');
    await inspectScreen('review tab', getButton(page, 'Start review'));

    await tapTab(page, 'Profile');
    await inspectScreen('profile', getButton(page, 'Edit avatar and name'));
    await tapButton(page, 'Edit avatar and name');
    await inspectScreen('avatar editor', getButton(page, 'Save'));
    await tapButton(page, 'Back');
    await tapButton(page, /^Progress/);
    await inspectScreen('progress', locateText(page, 'Learned by type'));
    await tapButton(page, 'Back');
    await page.getByRole('switch', { name: 'Daily reminder' }).tap();
    await inspectScreen('denied reminder', getButton(page, 'Open settings'));
    await tapButton(page, 'Credits');
    await inspectScreen('credits', locateText(page, 'Speech synthesis'));
    await tapButton(page, 'Back');
    await tapButton(page, 'Reset progress');
    await inspectScreen('reset', getButton(page, 'Erase my progress'));
  },

  minigames: async (page, inspectScreen) => {
    await freezeDate(page);
    await openAppWithSave(page);
    await tapTab(page, 'Minigames');
    await inspectScreen('minigames', getButton(page, 'Play Kana Rush'));
    await openGame(page, 'Kanji Match');
    await inspectScreen('game rules', getButton(page, 'Start'));
    await tapButton(page, 'Start');
    await inspectScreen('kanji match', page.getByTestId('kanji-tile'));
    await tapButton(page, 'Close');
    await inspectScreen('paused game', getButton(page, 'Resume'));
    await tapButton(page, 'Quit round');

    await openGame(page, 'Kana Rush');
    await tapButton(page, 'Start');
    await locateSound(page, 'correct').tap();
    await inspectScreen('kana rush', locateSound(page, 'correct'));
    await finishRound(page);
    await inspectScreen('game results', page.getByTestId('final-score'));
    await tapButton(page, 'Post Score');
    await inspectScreen('sign-in prompt', page.getByRole('dialog'));
    await closeSheet(page);
    await tapButton(page, 'Leaderboard');
    await inspectScreen('empty leaderboard', locateText(page, 'No scores yet'));
  },

  'no server address': async (page, inspectScreen) => {
    await openAppWithSave(page, undefined, '/?api=none');
    await playKanaRush(page);
    await tapButton(page, 'Post Score');
    await inspectScreen('unavailable sign-in prompt', page.getByRole('dialog'));
    await closeSheet(page);
    await tapButton(page, 'Leaderboard');
    await inspectScreen('unavailable accounts', locateText(page, 'Accounts are unavailable'));
  },

  'save recovery': async (page, inspectScreen) => {
    await openAppWithSave(page);
    await page.getByTestId('world-map').waitFor();
    await page.evaluate(() => localStorage.setItem('save\\record/profile/current', '{'));
    await page.reload();
    await inspectScreen('damaged save', getButton(page, 'Start again'));
    await page.evaluate(() => localStorage.setItem('save\\header', '{"format":999}'));
    await page.reload();
    await inspectScreen('update needed', locateText(page, 'Please update Fudemichi'));

    // A journal that storage refuses to replay makes the first render throw.
    await page.evaluate(() => localStorage.setItem('save\\journal', '[["header","{}"]]'));
    await page.addInitScript(() => {
      Storage.prototype.setItem = key => {
        if (key.startsWith('save')) {
          throw new Error('No space left');
        }
      };
    });
    await page.reload();
    await inspectScreen('crash', getButton(page, 'Back to the game'));
  },
};
