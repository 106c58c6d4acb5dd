/** Who is signed in. It is kept outside the save, so that it survives a damaged one. */
import { z } from 'zod';
import { createStore } from 'zustand';
import { sessionSchema } from '../../../../server/src/contract/accounts';
import type { Backend } from '../../api/backend';
import { hasStatus, HTTP_STATUS } from '../../api/errors';
import type { Services } from '../../services';
import type { KeyValueStorage } from '../../services/storage';
import { readJson } from '../save/layout';

const SESSION_KEY = 'session';
const storedSessionSchema = sessionSchema.extend({ email: z.string() });

export type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionState {
  session: StoredSession | null;
  /** The server, not the player, ended the last session. */
  hasExpired: boolean;
}

type SessionServices = Pick<Services, 'backend' | 'openSecureStorage' | 'crashReporter'>;

export class SessionStore {
  readonly state = createStore<SessionState>(() => ({ session: null, hasExpired: false }));
  private storagePromise: Promise<KeyValueStorage | null> | null = null;
  private isLoaded = false;

  constructor(private readonly services: SessionServices) {}

  getSession(): StoredSession | null {
    return this.state.getState().session;
  }

  getBackend(): Backend {
    if (!this.services.backend) {
      throw new Error('getBackend: API_URL is not set');
    }
    return this.services.backend;
  }

  /** Resolves with false while the keychain is locked. A later call tries again. */
  async loadSession(): Promise<boolean> {
    if (this.isLoaded || !this.services.backend) {
      return true;
    }
    const storage = await this.openStorage();
    if (storage && !this.isLoaded) {
      this.publishState({ session: this.readSession(storage), hasExpired: false });
    }
    return this.isLoaded;
  }

  /** Takes effect at once. If it cannot be stored, it lasts until the app closes. */
  async setSession(session: StoredSession | null, { hasExpired = false } = {}): Promise<void> {
    this.publishState({ session, hasExpired });
    const storage = await this.openStorage();
    try {
      if (session) {
        storage?.set(SESSION_KEY, JSON.stringify(session));
      } else {
        storage?.remove(SESSION_KEY);
      }
    } catch (error) {
      this.services.crashReporter.reportError(error, 'session');
    }
  }

  /** Runs requests that need the token. A 401 signs the player out, and is rethrown. */
  async runAuthenticated<Result>(
    sendRequests: (backend: Backend, session: StoredSession) => Promise<Result>,
  ): Promise<Result> {
    const session = this.getSession();
    if (!session) {
      throw new Error('runAuthenticated: there is no session');
    }
    try {
      return await sendRequests(this.getBackend(), session);
    } catch (error) {
      if (hasStatus(error, HTTP_STATUS.unauthorized) && this.getSession() === session) {
        await this.setSession(null, { hasExpired: true });
      }
      throw error;
    }
  }

  private publishState(state: SessionState): void {
    this.isLoaded = true;
    this.services.crashReporter.setUserId(state.session?.userId ?? null);
    this.state.setState(state);
  }

  /** Concurrent callers share one attempt, or each could create its own encryption key. */
  private openStorage(): Promise<KeyValueStorage | null> {
    this.storagePromise ??= this.services.openSecureStorage().catch(error => {
      this.storagePromise = null;
      this.services.crashReporter.reportError(error, 'session');
      return null;
    });
    return this.storagePromise;
  }

  private readSession(storage: KeyValueStorage): StoredSession | null {
    if (storage.getString(SESSION_KEY) === undefined) {
      return null;
    }
    try {
      return storedSessionSchema.parse(readJson(storage, SESSION_KEY));
    } catch (error) {
      this.services.crashReporter.reportError(error, 'session');
      return null;
    }
  }
}
