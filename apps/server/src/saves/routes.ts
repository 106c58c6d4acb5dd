// The routes of the cloud save. The account always comes from the token.
import {
  cloudSaveSchema,
  MAX_SAVE_BYTES,
  putSaveRequestSchema,
  putSaveResponseSchema,
} from '../contract/saves';
import type { RoutePlugin } from '../http/context';
import { createAuthenticationHook, createWriteHook } from '../http/hooks';
import { deleteSave, getSave, putSave } from './service';

const MAX_META_BYTES = 4096;

export const registerSaveRoutes: RoutePlugin = async (app, context) => {
  const { database } = context;
  const authenticateRequest = createAuthenticationHook(context);
  const authorizeWrite = createWriteHook(context);

  app.get(
    '/save',
    { onRequest: authenticateRequest, schema: { response: { 200: cloudSaveSchema } } },
    request => getSave(database, request.accountId),
  );

  app.put(
    '/save',
    {
      onRequest: authorizeWrite,
      // Fastify applies this limit to the decompressed stream.
      bodyLimit: MAX_SAVE_BYTES + MAX_META_BYTES,
      schema: { body: putSaveRequestSchema, response: { 200: putSaveResponseSchema } },
    },
    request => putSave(database, request.accountId, request.body),
  );

  app.delete('/save', { onRequest: authorizeWrite }, async (request, reply) => {
    await deleteSave(database, request.accountId);
    return reply.code(204).send();
  });
};
