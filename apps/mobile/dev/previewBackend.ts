/**
 * Picks the preview's backend: the server at `?api=<url>` or VITE_API_URL, none for `?api=none`,
 * and otherwise the stand-in.
 */
import { createMMKV } from 'react-native-mmkv';
import { createHttpBackend } from '../src/api/httpBackend';
import type { Services } from '../src/services';
import { MemoryBackend } from './standIns/MemoryBackend';
import { MemoryStorage } from './standIns/MemoryStorage';

const TEST_ACCOUNT = { email: 'robin@example.com', password: 'brush-road', displayName: 'Robin' };

declare global {
  /** For the browser's console, as in `standInBackend.failure = 500`. */
  var standInBackend: MemoryBackend;
}

function createStandIn(): MemoryBackend {
  const backend = new MemoryBackend((email, code) =>
    console.info(`Mail to ${email}: the password reset code is ${code}`),
  );
  // A fixed user id keeps the save's owner the same after a reload.
  backend.addAccount(TEST_ACCOUNT, 'test-account');
  globalThis.standInBackend = backend;
  return backend;
}

export function createPreviewBackend(
  parameters: URLSearchParams,
): Pick<Services, 'backend' | 'openSecureStorage'> {
  const apiUrl: string | undefined = parameters.get('api') ?? import.meta.env.VITE_API_URL;
  if (!apiUrl) {
    // The stand-in forgets its tokens on a reload, so the session is kept in memory too.
    const sessionStorage = new MemoryStorage();
    return { backend: createStandIn(), openSecureStorage: async () => sessionStorage };
  }
  return {
    backend: apiUrl === 'none' ? null : createHttpBackend(apiUrl),
    // MMKV's web build has no encryption.
    openSecureStorage: async () => createMMKV({ id: 'session' }),
  };
}
