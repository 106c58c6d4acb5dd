/** Runs one sync at a time, and holds what the screens show of it. */
import { createStore } from 'zustand';
import { isConnectionError } from '../../api/errors';
import { TaskQueue } from '../../lib/TaskQueue';
import type { Services } from '../../services';
import type { SessionStore } from '../account/SessionStore';
import type { SaveStore } from '../save/SaveStore';
import { keepCloudSave, keepDeviceSave } from './choices';
import { reportSyncFailure } from './failures';
import { syncAccount } from './syncAccount';
import type { SyncOutcome, SyncQuestion } from './types';

export interface SyncState {
  isSyncing: boolean;
  /** Of the current session's last sync. Null while a sync is running or queued. */
  outcome: SyncOutcome | null;
  /** How many syncs have replaced the local save since the app opened. */
  downloadCount: number;
  /** No conversation, fight, review or other activity is open. */
  isPlayerIdle: boolean;
}

export class SyncController {
  readonly state = createStore<SyncState>(() => ({
    isSyncing: false,
    outcome: null,
    downloadCount: 0,
    isPlayerIdle: true,
  }));
  private readonly queue = new TaskQueue();
  /** A sync that has not started yet, which further requests join. */
  private queuedSync: Promise<void> | null = null;

  constructor(
    private readonly save: SaveStore,
    private readonly sessions: SessionStore,
    private readonly services: Pick<Services, 'storage' | 'crashReporter'>,
  ) {
    sessions.state.subscribe(() => this.state.setState({ outcome: null }));
  }

  /** Never rejects. Does nothing while signed out. */
  requestSync(): Promise<void> {
    if (!this.sessions.getSession()) {
      return Promise.resolve();
    }
    this.state.setState({ isSyncing: true, outcome: null });
    this.queuedSync ??= this.queue.addTask(async () => {
      this.queuedSync = null;
      const session = this.sessions.getSession();
      const outcome = session && (await this.runSync());
      if (outcome?.kind === 'downloaded') {
        this.state.setState(({ downloadCount }) => ({ downloadCount: downloadCount + 1 }));
      }
      if (!this.queuedSync) {
        const isSameSession = this.sessions.getSession() === session;
        this.state.setState({ isSyncing: false, outcome: isSameSession ? outcome : null });
      }
    });
    return this.queuedSync;
  }

  /** Runs `task` while no sync is in flight, and then discards the last outcome. */
  runExclusively(task: () => Promise<void>): Promise<void> {
    return this.queue.addTask(async () => {
      await task();
      this.state.setState({ outcome: null });
    });
  }

  setPlayerIdle(isPlayerIdle: boolean): void {
    this.state.setState({ isPlayerIdle });
    if (isPlayerIdle && this.state.getState().outcome?.kind === 'deferred') {
      this.requestSync();
    }
  }

  /** Ignores a question that is no longer open, as after a double tap. Never rejects. */
  async answerQuestion(question: SyncQuestion, keptSide: 'device' | 'cloud'): Promise<void> {
    if (this.state.getState().outcome !== question) {
      return;
    }
    const applyChoice = keptSide === 'device' ? keepDeviceSave : keepCloudSave;
    try {
      applyChoice(this.save, this.services.storage, question);
    } catch (error) {
      this.reportFailure(error);
      this.state.setState({ outcome: { kind: 'failed' } });
      return;
    }
    await this.requestSync();
  }

  dismissQuestion(): void {
    this.state.setState({ outcome: { kind: 'unanswered' } });
  }

  reportFailure(error: unknown): void {
    reportSyncFailure(this.services.crashReporter, error);
  }

  private async runSync(): Promise<SyncOutcome> {
    try {
      return await this.sessions.runAuthenticated((backend, session) =>
        syncAccount({
          save: this.save,
          backend,
          token: session.token,
          userId: session.userId,
          crashReporter: this.services.crashReporter,
          canReplaceSave: () =>
            this.state.getState().isPlayerIdle && this.sessions.getSession() === session,
        }),
      );
    } catch (error) {
      this.reportFailure(error);
      return { kind: isConnectionError(error) ? 'offline' : 'failed' };
    }
  }
}
