/** The controls of onboarding and Profile. */
import { updateProfile } from '../../../src/store/profile';
import { createBackend, TestDevice } from '../../account/TestDevice';
import { openDropdown } from '../../support/controls';
import {
  createDeviceFactory,
  createTextQuery,
  fillFields,
  pressText,
  type Control,
} from './control';

export const PROFILE_ROUTE: Control['route'] = ['Tabs', { screen: 'Profile' }];

function createSetting(text: string, prepareScreen?: Control['prepareScreen']): Control {
  return {
    createDevice: createDeviceFactory(save => updateProfile(save, { reminderTime: '19:00' })),
    route: PROFILE_ROUTE,
    prepareScreen,
    getElement: createTextQuery(text),
  };
}

export const SWITCHES: Record<string, Control> = {
  Furigana: createSetting('Furigana'),
  'Writing questions': createSetting('Writing questions'),
  'Daily reminder': createSetting('Daily reminder'),
};

export const PROFILE_CONTROLS: Record<string, Control> = {
  'Avatar Creator: Save and set off': {
    createDevice: () => new TestDevice(createBackend()),
    route: ['AvatarCreator', { difficulty: 'easy', locale: 'en' }],
    prepareScreen: () => fillFields({ Name: 'Sam' }),
    getElement: createTextQuery('Save and set off'),
  },
  'avatar editor: Save': {
    createDevice: createDeviceFactory(),
    route: ['EditAvatar'],
    prepareScreen: () => fillFields({ Name: 'Sam' }),
    getElement: createTextQuery('Save'),
  },
  'Profile: a volume': createSetting('50'),
  'Profile: a difficulty': createSetting('Hard', () => openDropdown(/^Difficulty/)),
  'Profile: a language': createSetting('Français', () => openDropdown(/^Language/)),
  'Profile: Done in the time picker': createSetting('Done', async () => {
    await pressText('Reminder time');
    await fillFields({ 'HH:MM': '08:15' });
  }),
};
