/** The controls of accounts, sync, reset and save recovery. */
import { signIn } from '../../../src/store/account/actions';
import {
  createOutdatedDevice,
  createSyncedDevice,
  LOGIN,
  OTHER_LOGIN,
  overwriteCloudData,
  type TestDevice,
} from '../../account/TestDevice';
import {
  createDeviceFactory,
  createTextQuery,
  fillFields,
  pressText,
  type Control,
} from './control';
import { PROFILE_ROUTE } from './profile';

export function createSyncedDeviceFactory(changeDevice?: (device: TestDevice) => unknown) {
  return async () => {
    const { device } = await createSyncedDevice();
    await changeDevice?.(device);
    return device;
  };
}

async function createConflictingDevice() {
  const { device } = await createOutdatedDevice();
  device.collectItem('kana:う');
  return device;
}

const createOtherOwnerDevice = createSyncedDeviceFactory(device => {
  device.collectItem('kana:い');
  return signIn(device, OTHER_LOGIN);
});

const createDamagedDevice = createSyncedDeviceFactory(({ services }) => {
  services.storage.set('header', '{"trunc');
  services.backend.failure = 'timeout';
});

export const ACCOUNT_CONTROLS: Record<string, Control> = {
  'account: Sign in': {
    createDevice: createDeviceFactory(),
    route: ['SignIn'],
    prepareScreen: () => fillFields({ Email: LOGIN.email, Password: LOGIN.password }),
    getElement: createTextQuery('Sign in'),
  },
  'account: Create account': {
    createDevice: createDeviceFactory(),
    route: ['Register'],
    prepareScreen: () =>
      fillFields({ Email: 'kim@example.com', 'Choose a password': LOGIN.password }),
    getElement: createTextQuery('Create account'),
  },
  'account: Set password and sign in': {
    createDevice: createDeviceFactory(),
    route: ['ResetPassword', { email: LOGIN.email }],
    prepareScreen: ({ services }) => {
      jest.spyOn(services.backend, 'confirmPasswordReset').mockResolvedValue();
      return fillFields({ Code: '12345678', 'Choose a password': LOGIN.password });
    },
    getElement: createTextQuery('Set password and sign in'),
  },
  'account: Delete my account': {
    createDevice: createSyncedDeviceFactory(),
    route: ['DeleteAccount'],
    prepareScreen: () => fillFields({ Password: LOGIN.password }),
    getElement: createTextQuery('Delete my account'),
  },
  'sync: Sync now': {
    createDevice: createSyncedDeviceFactory(),
    route: PROFILE_ROUTE,
    prepareScreen: () => pressText('Furigana'),
    getElement: createTextQuery('Sync now'),
  },
  'sync: Keep this device': {
    createDevice: createConflictingDevice,
    getElement: createTextQuery('Keep this device'),
  },
  'sync: Use cloud': {
    createDevice: createConflictingDevice,
    getElement: createTextQuery('Use cloud'),
  },
  'sync: Replace the cloud save': {
    createDevice: createSyncedDeviceFactory(({ services }) =>
      overwriteCloudData(services.backend, {}),
    ),
    getElement: createTextQuery('Replace the cloud save'),
  },
  'sync: Use with this account': {
    createDevice: createOtherOwnerDevice,
    getElement: createTextQuery('Use with this account'),
  },
  'sync: Remove from this device': {
    createDevice: createOtherOwnerDevice,
    getElement: createTextQuery('Remove from this device'),
  },
  'reset: Erase my progress': {
    createDevice: createSyncedDeviceFactory(),
    route: ['ResetProgress'],
    prepareScreen: () => fillFields({ 'Type RESET to confirm': 'RESET' }),
    getElement: createTextQuery('Erase my progress'),
  },
  'reset with the cloud save: Erase my progress': {
    createDevice: createSyncedDeviceFactory(),
    route: ['ResetProgress'],
    prepareScreen: async () => {
      await fillFields({ 'Type RESET to confirm': 'RESET' });
      await pressText('Also delete my cloud save');
    },
    getElement: createTextQuery('Erase my progress'),
  },
  'damaged save: Start again': {
    createDevice: createDamagedDevice,
    getElement: createTextQuery('Start again'),
  },
  'damaged save: Retry': {
    createDevice: createDamagedDevice,
    prepareScreen: ({ services }) => {
      services.backend.failure = null;
    },
    getElement: createTextQuery('Retry'),
  },
};
