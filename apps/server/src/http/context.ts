// What the app factory gives to each domain's routes.
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/connection';
import type { Mailer } from '../mail/mailer';
import type { RateLimiter } from '../rateLimits/service';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the authentication hook. */
    accountId: string;
  }
}

export interface RouteContext {
  database: Database;
  mailer: Mailer | null;
  rateLimiter: RateLimiter;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteContext>;
