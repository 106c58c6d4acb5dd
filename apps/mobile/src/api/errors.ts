/** How a backend call fails. */
export const HTTP_STATUS = {
  badRequest: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooManyRequests: 429,
  notImplemented: 501,
} as const;

/** Holds no header or body, because it is sent in crash reports. */
export class BackendError extends Error {
  /** `status` is null when no response arrived, in which case the request may still take effect. */
  constructor(
    requestName: string,
    readonly status: number | null,
  ) {
    super(`${requestName} failed with ${status === null ? 'no response' : `status ${status}`}`);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof BackendError && error.status === status;
}

/** A network failure or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof BackendError && error.status === null;
}
