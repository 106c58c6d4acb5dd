// Request hooks. Authentication runs in `onRequest`, so a rejected upload is never parsed.
import type { FastifyReply, FastifyRequest } from 'fastify';
import { authenticateToken } from '../accounts/sessions';
import { getAddressKey } from '../rateLimits/service';
import type { RouteContext } from './context';
import { createSignInRequiredError } from './errors';

type RequestHook = (request: FastifyRequest) => Promise<void>;

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) {
    throw createSignInRequiredError();
  }
  return token;
}

export function createAuthenticationHook({ database }: RouteContext): RequestHook {
  return async request => {
    request.accountId = await authenticateToken(database, getBearerToken(request));
  };
}

/** Authenticates the request, then counts it against the account's write limit. */
export function createWriteHook(context: RouteContext): RequestHook {
  const authenticateRequest = createAuthenticationHook(context);
  return async request => {
    await authenticateRequest(request);
    await context.rateLimiter.countRequest('writesPerAccount', request.accountId);
  };
}

export function createAddressLimitHook({ rateLimiter }: RouteContext): RequestHook {
  return request => rateLimiter.countRequest('authPerAddress', getAddressKey(request.ip));
}

/** HTTP clients such as axios set Content-Type on a request with no body, which Fastify rejects. */
export async function ignoreEmptyBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
}

/** Keeps tokens and saves out of the phone's HTTP cache and out of proxies. */
export async function disableCaching(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header('Cache-Control', 'no-store');
}

/** During shutdown, a keep-alive connection would otherwise stay open after its last response. */
export async function closeDrainedConnections({ server: app }: FastifyRequest): Promise<void> {
  if (!app.server.listening) {
    app.server.closeIdleConnections();
  }
}
