/** An encrypted MMKV store, whose key is random for each install and kept in the keychain. */
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../storage';

const STORE_ID = 'session';
const KEYCHAIN_SERVICE = 'com.fudemichi.app.session';

async function createEncryptionKey(): Promise<string> {
  // A restored phone backup can hold the store without its key, and then cannot be decrypted.
  deleteMMKV(STORE_ID);
  // Without its hyphens a UUID is 32 bytes, the longest key that MMKV accepts.
  const encryptionKey = createUuid().replaceAll('-', '');
  const result = await setGenericPassword(STORE_ID, encryptionKey, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`The keychain refused a write to service "${KEYCHAIN_SERVICE}"`);
  }
  return encryptionKey;
}

export async function openSecureStorage(): Promise<KeyValueStorage> {
  // A missing key resolves with false. A locked keychain rejects, which leaves the store as it is.
  const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  const encryptionKey = entry ? entry.password : await createEncryptionKey();
  return createMMKV({ id: STORE_ID, encryptionKey, encryptionType: 'AES-256' });
}
