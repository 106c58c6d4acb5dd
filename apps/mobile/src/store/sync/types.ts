/** What a sync works with, and how it can end. */
import type { CloudSave } from '../../../../server/src/contract/saves';
import type { Backend } from '../../api/backend';
import type { CrashReporter } from '../../services/crashReporter';
import type { SaveStore } from '../save/SaveStore';
import type { SaveSnapshot } from '../save/snapshot';

export interface SyncContext {
  save: SaveStore;
  backend: Backend;
  token: string;
  userId: string;
  crashReporter: CrashReporter;
  /** False while the player is in the middle of something, or once the session has ended. */
  canReplaceSave(): boolean;
}

export type SyncConflict = { kind: 'conflict'; cloudSave: CloudSave; snapshot: SaveSnapshot };

/** Sync stops until the player answers. */
export type SyncQuestion =
  | SyncConflict
  | { kind: 'cloud-damaged'; cloudSave: CloudSave }
  /** The save belongs to an account other than `userId`, which is signed in. */
  | { kind: 'other-owner'; userId: string };

export type SyncOutcome =
  | SyncQuestion
  | { kind: 'synced' | 'downloaded' | 'offline' | 'failed' | 'cloud-newer-format' }
  /** Neither the device nor the account has any progress. */
  | { kind: 'no-save' }
  /** The cloud save has changed, and sync resumes once the player is idle. */
  | { kind: 'deferred' }
  /** The player closed a question, which the next sync asks again. */
  | { kind: 'unanswered' };
