// The app factory. Entry points hand in the settings and whatever differs between environments.
import { createGunzip } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerPasswordResetRoutes } from './accounts/passwordResetRoutes';
import { registerAccountRoutes } from './accounts/routes';
import { openDatabase } from './database/connection';
import { registerHealthRoutes } from './health/routes';
import { handleError, HttpError } from './http/errors';
import { closeDrainedConnections, disableCaching, ignoreEmptyBody } from './http/hooks';
import { registerLeaderboardRoutes } from './leaderboard/routes';
import type { Mailer } from './mail/mailer';
import { createRateLimiter, DEFAULT_RATE_LIMITS, type RateLimits } from './rateLimits/service';
import { registerSaveRoutes } from './saves/routes';
import type { Settings } from './settings';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_CACHE_SECONDS = 3600;

export interface AppOptions {
  settings: Settings;
  /** `null` disables password reset. */
  mailer: Mailer | null;
  rateLimits?: RateLimits;
  /** Browser origins that are allowed in addition to `CORS_ORIGINS`. */
  originPatterns?: RegExp[];
}

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { settings, mailer, rateLimits = DEFAULT_RATE_LIMITS, originPatterns = [] } = options;
  const app = fastify({
    logger: { level: settings.LOG_LEVEL },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });

  const database = openDatabase(settings.DATABASE_URL, app.log);
  app.addHook('onClose', () => database.$client.end());

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'No such route.');
  });
  app.decorateRequest('accountId', '');
  app.addHook('onRequest', ignoreEmptyBody);
  app.addHook('onRequest', disableCaching);
  app.addHook('onResponse', closeDrainedConnections);

  await app.register(cors, {
    origin: [...settings.CORS_ORIGINS, ...originPatterns],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
    // Each chunk is a round trip to the thread pool, and the default of 16 KiB makes a save take many.
    zlib: { createGunzip: () => createGunzip({ chunkSize: 256 * 1024 }) },
  });

  const context = { database, mailer, rateLimiter: createRateLimiter(database, rateLimits) };
  await app.register(registerHealthRoutes, context);
  await app.register(registerAccountRoutes, context);
  await app.register(registerPasswordResetRoutes, context);
  await app.register(registerSaveRoutes, context);
  await app.register(registerLeaderboardRoutes, context);
  return app;
}
