/** Stands in for the server: accounts, one save for each, and a score list, all in memory. */
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import {
  loginRequestSchema,
  registerRequestSchema,
  renameRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  type LoginRequest,
  type RegisterRequest,
  type ResetConfirmRequest,
  type Session,
} from '../../../server/src/contract/accounts';
import {
  LEADERBOARD_SIZE,
  postScoreRequestSchema,
  type Game,
  type Leaderboard,
  type PostScoreRequest,
} from '../../../server/src/contract/leaderboard';
import {
  MAX_EARLIER_VERSION_COUNT,
  putSaveRequestSchema,
  type CloudSave,
  type PutSaveRequest,
  type PutSaveResponse,
} from '../../../server/src/contract/saves';
import type { Backend } from '../../src/api/backend';
import { BackendError } from '../../src/api/errors';
import { ResetCodes } from './ResetCodes';

interface Account extends RegisterRequest {
  userId: string;
  saveJson: string | null;
  saveVersion: number;
  /** Newest first. */
  saveVersionIds: string[];
}

function refuseRequest(status: number | null): never {
  throw new BackendError('MemoryBackend request', status);
}

export class MemoryBackend implements Backend {
  /** Fails every call, except that 409 fails only uploads. */
  failure: 'timeout' | 401 | 409 | 500 | null = null;
  /** In the order in which they arrived. */
  scores: (PostScoreRequest & { account: Account })[] = [];
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();
  private readonly resetCodes = new ResetCodes();

  constructor(private readonly sendResetCode?: (email: string, code: string) => void) {}

  addAccount(request: RegisterRequest, userId: string = createUuid()): Account {
    const account = { ...request, userId, saveJson: null, saveVersion: 0, saveVersionIds: [] };
    this.accountsByEmail.set(request.email, account);
    return account;
  }

  /** Returns a function that rolls every save back to now, as restoring a database backup does. */
  backUpSaves(): () => void {
    const copies = [...this.accountsByEmail.values()].map(account => ({
      account,
      copy: { ...account },
    }));
    return () => copies.forEach(({ account, copy }) => Object.assign(account, copy));
  }

  async registerAccount(request: RegisterRequest): Promise<Session> {
    const fields = this.acceptBody(registerRequestSchema, request);
    const isEmailTaken = this.accountsByEmail.has(fields.email);
    return isEmailTaken ? refuseRequest(409) : this.startSession(this.addAccount(fields));
  }

  async logIn(request: LoginRequest): Promise<Session> {
    const { email, password } = this.acceptBody(loginRequestSchema, request);
    const account = this.accountsByEmail.get(email);
    return account?.password === password ? this.startSession(account) : refuseRequest(401);
  }

  async logOut(token: string): Promise<void> {
    this.acceptToken(token);
    this.accountsByToken.delete(token);
  }

  async requestPasswordReset(typedEmail: string): Promise<void> {
    const { email } = this.acceptBody(resetRequestSchema, { email: typedEmail });
    const sendResetCode = this.sendResetCode ?? refuseRequest(501);
    if (this.accountsByEmail.has(email)) {
      sendResetCode(email, this.resetCodes.issueCode(email));
    }
  }

  async confirmPasswordReset(request: ResetConfirmRequest): Promise<void> {
    const { email, code, password } = this.acceptBody(resetConfirmRequestSchema, request);
    const account = this.accountsByEmail.get(email);
    if (!account || !this.resetCodes.redeemCode(email, code)) {
      refuseRequest(400);
    }
    account.password = password;
    this.endSessions(account);
  }

  async renameAccount(token: string, displayName: string): Promise<void> {
    Object.assign(this.acceptToken(token), this.acceptBody(renameRequestSchema, { displayName }));
  }

  async deleteAccount(token: string, password: string): Promise<void> {
    const account = this.acceptToken(token);
    if (account.password !== password) {
      refuseRequest(403);
    }
    this.endSessions(account);
    this.accountsByEmail.delete(account.email);
    this.scores = this.scores.filter(score => score.account !== account);
  }

  async getSave(token: string): Promise<CloudSave | null> {
    const { saveJson } = this.acceptToken(token);
    return saveJson === null ? null : JSON.parse(saveJson);
  }

  async putSave(token: string, request: PutSaveRequest): Promise<PutSaveResponse> {
    const account = this.acceptToken(token);
    const { data, meta } = this.acceptBody(putSaveRequestSchema, request);
    const isBaseVersion =
      account.saveVersion === meta.version &&
      (!meta.versionId || account.saveVersionIds[0] === meta.versionId);
    const isStale = account.saveJson !== null && !isBaseVersion;
    if (isStale || this.failure === 409) {
      refuseRequest(409);
    }
    account.saveVersion = Math.max(account.saveVersion, meta.version) + 1;
    const earlierVersionIds = account.saveVersionIds.slice(0, MAX_EARLIER_VERSION_COUNT);
    const versionId = createUuid();
    account.saveVersionIds = [versionId, ...earlierVersionIds];
    const response = {
      version: account.saveVersion,
      versionId,
      updatedAt: new Date().toISOString(),
    };
    account.saveJson = JSON.stringify({
      ...response,
      earlierVersionIds,
      deviceId: meta.deviceId,
      data,
    });
    return response;
  }

  async deleteSave(token: string): Promise<void> {
    this.acceptToken(token).saveJson = null;
  }

  async postScore(token: string, request: PostScoreRequest): Promise<void> {
    const account = this.acceptToken(token);
    const score = this.acceptBody(postScoreRequestSchema, request);
    if (!this.scores.some(stored => stored.account === account && stored.id === score.id)) {
      this.scores.push({ ...score, account });
    }
  }

  async getLeaderboard(game: Game, token?: string): Promise<Leaderboard> {
    this.applyFailure();
    const caller = token === undefined ? null : this.acceptToken(token);
    const entries = this.scores
      .filter(entry => entry.game === game)
      .sort((first, second) => second.score - first.score)
      .filter((entry, _, sorted) => sorted.find(best => best.account === entry.account) === entry)
      .map(({ account, score }, index) => ({ account, score, rank: index + 1 }));
    const own = entries.find(entry => entry.account === caller);
    return {
      top: entries
        .slice(0, LEADERBOARD_SIZE)
        .map(({ account, rank, score }) => ({ rank, score, displayName: account.displayName })),
      me: own ? { rank: own.rank, score: own.score } : null,
    };
  }

  private applyFailure(): void {
    if (this.failure !== null && this.failure !== 409) {
      refuseRequest(this.failure === 'timeout' ? null : this.failure);
    }
  }

  private acceptBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
    this.applyFailure();
    return schema.safeParse(body).data ?? refuseRequest(400);
  }

  private acceptToken(token: string): Account {
    this.applyFailure();
    return this.accountsByToken.get(token) ?? refuseRequest(401);
  }

  private startSession(account: Account): Session {
    const token = createUuid();
    this.accountsByToken.set(token, account);
    return { token, userId: account.userId };
  }

  private endSessions(account: Account): void {
    for (const [token, owner] of this.accountsByToken) {
      if (owner === account) {
        this.accountsByToken.delete(token);
      }
    }
  }
}
