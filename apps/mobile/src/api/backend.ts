/** The backend as the app sees it: accounts, the cloud save and the leaderboard. */
import type {
  LoginRequest,
  RegisterRequest,
  ResetConfirmRequest,
  Session,
} from '../../../server/src/contract/accounts';
import type { Game, Leaderboard, PostScoreRequest } from '../../../server/src/contract/leaderboard';
import type {
  CloudSave,
  PutSaveRequest,
  PutSaveResponse,
} from '../../../server/src/contract/saves';

export interface AccountApi {
  registerAccount(request: RegisterRequest): Promise<Session>;
  logIn(request: LoginRequest): Promise<Session>;
  logOut(token: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(request: ResetConfirmRequest): Promise<void>;
  renameAccount(token: string, displayName: string): Promise<void>;
  deleteAccount(token: string, password: string): Promise<void>;
}

export interface SaveApi {
  /** Resolves with null if the account has no save. */
  getSave(token: string): Promise<CloudSave | null>;
  putSave(token: string, request: PutSaveRequest): Promise<PutSaveResponse>;
  deleteSave(token: string): Promise<void>;
}

export interface LeaderboardApi {
  postScore(token: string, request: PostScoreRequest): Promise<void>;
  getLeaderboard(game: Game, token?: string): Promise<Leaderboard>;
}

/** A call that is refused or gets no response rejects with a BackendError. */
export type Backend = AccountApi & SaveApi & LeaderboardApi;
