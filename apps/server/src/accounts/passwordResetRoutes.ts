// The routes of the forgotten-password flow.
import { resetConfirmRequestSchema, resetRequestSchema } from '../contract/accounts';
import type { RoutePlugin } from '../http/context';
import { HttpError } from '../http/errors';
import { createAddressLimitHook } from '../http/hooks';
import { confirmReset, createResetCode } from './passwordResetService';

export const registerPasswordResetRoutes: RoutePlugin = async (app, context) => {
  const { database, mailer, rateLimiter } = context;
  const pendingDeliveries = new Set<Promise<void>>();

  function trackDelivery(delivery: Promise<void>): void {
    const trackedDelivery = delivery
      // Only the code is logged, because an SMTP error's message can quote the recipient.
      .catch(({ code }: { code?: string }) => app.log.error({ code }, 'Reset mail was not sent'))
      .finally(() => pendingDeliveries.delete(trackedDelivery));
    pendingDeliveries.add(trackedDelivery);
  }

  app.addHook('onRequest', createAddressLimitHook(context));
  app.addHook('onClose', () => Promise.all(pendingDeliveries));

  app.post('/auth/reset', { schema: { body: resetRequestSchema } }, async (request, reply) => {
    if (mailer === null) {
      throw new HttpError(501, 'Password reset is unavailable on this server.');
    }
    await rateLimiter.countRequest('resetsPerEmail', request.body.email);
    const message = await createResetCode(database, request.body.email);
    if (message !== null) {
      // Not awaited: a slow or failed delivery would reveal that the account exists.
      trackDelivery(mailer.sendMail(message));
    }
    return reply.code(204).send();
  });

  app.post(
    '/auth/reset/confirm',
    { schema: { body: resetConfirmRequestSchema } },
    async (request, reply) => {
      await confirmReset(database, request.body);
      await rateLimiter.resetCount('loginsPerEmail', request.body.email);
      return reply.code(204).send();
    },
  );
};
