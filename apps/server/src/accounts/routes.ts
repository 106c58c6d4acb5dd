// The routes for signing in and out, and for changing an account.
import {
  deleteAccountRequestSchema,
  loginRequestSchema,
  registerRequestSchema,
  renameRequestSchema,
  sessionSchema,
} from '../contract/accounts';
import type { RoutePlugin } from '../http/context';
import {
  createAddressLimitHook,
  createAuthenticationHook,
  createWriteHook,
  getBearerToken,
} from '../http/hooks';
import { createAccount, deleteAccount, logIn, renameAccount } from './service';
import { deleteSession } from './sessions';

export const registerAccountRoutes: RoutePlugin = async (app, context) => {
  const { database, rateLimiter } = context;
  const limitAddress = createAddressLimitHook(context);
  const authenticateRequest = createAuthenticationHook(context);
  const authorizeWrite = createWriteHook(context);
  const response = { 200: sessionSchema };

  app.post(
    '/auth/register',
    { onRequest: limitAddress, schema: { body: registerRequestSchema, response } },
    request => createAccount(database, request.body),
  );

  app.post(
    '/auth/login',
    { onRequest: limitAddress, schema: { body: loginRequestSchema, response } },
    async request => {
      await rateLimiter.countRequest('loginsPerEmail', request.body.email);
      const session = await logIn(database, request.body);
      await rateLimiter.resetCount('loginsPerEmail', request.body.email);
      return session;
    },
  );

  app.post('/auth/logout', { onRequest: authenticateRequest }, async (request, reply) => {
    await deleteSession(database, getBearerToken(request));
    return reply.code(204).send();
  });

  app.patch(
    '/account',
    { onRequest: authorizeWrite, schema: { body: renameRequestSchema } },
    async (request, reply) => {
      await renameAccount(database, request.accountId, request.body.displayName);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    { onRequest: authenticateRequest, schema: { body: deleteAccountRequestSchema } },
    async (request, reply) => {
      await rateLimiter.countRequest('deletionsPerAccount', request.accountId);
      await deleteAccount(database, request.accountId, request.body.password);
      return reply.code(204).send();
    },
  );
};
