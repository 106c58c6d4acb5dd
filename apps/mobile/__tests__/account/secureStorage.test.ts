import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { openSecureStorage } from '../../src/services/phone/secureStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const listUsedKeys = () => createMMKV.mock.calls.map(([options]) => options.encryptionKey);

beforeEach(() => {
  jest.resetAllMocks();
  getGenericPassword.mockResolvedValue(false);
  setGenericPassword.mockResolvedValue({ storage: 'keychain' });
});

test('the key in the keychain opens the existing store', async () => {
  getGenericPassword.mockResolvedValue({ password: 'stored key' });
  await openSecureStorage();
  expect(listUsedKeys()).toEqual(['stored key']);
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('a store whose key is gone is replaced, under a key that is in the keychain', async () => {
  await openSecureStorage();
  expect(deleteMMKV).toHaveBeenCalledWith('session');
  expect(listUsedKeys()).toEqual([setGenericPassword.mock.calls[0][1]]);
});

test('each install gets its own 32-byte key', async () => {
  await openSecureStorage();
  await openSecureStorage();
  const [firstKey, secondKey] = listUsedKeys();
  expect(firstKey).toHaveLength(32);
  expect(firstKey).not.toBe(secondKey);
});

test('a locked keychain leaves the key and the store alone', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(openSecureStorage()).rejects.toThrow('not allowed');
  expect(setGenericPassword).not.toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});
