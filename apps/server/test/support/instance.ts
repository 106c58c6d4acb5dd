// Starts the real server in this process, on loopback and with generous rate limits.
import { PREVIEW_ORIGIN } from '../../dev/previewOrigin';
import { startServer } from '../../src/lifecycle';
import type { Mailer } from '../../src/mail/mailer';
import type { RateLimits } from '../../src/rateLimits/service';
import { parseSettings } from '../../src/settings';

const GENEROUS_LIMIT = { maxRequests: 1_000_000, windowSeconds: 60 };

export interface InstanceOptions {
  environment?: NodeJS.ProcessEnv;
  mailer?: Mailer | null;
  rateLimits?: Partial<RateLimits>;
}

export function startInstance(databaseUrl: string, options: InstanceOptions = {}) {
  return startServer({
    settings: parseSettings({
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      ...options.environment,
    }),
    mailer: options.mailer ?? null,
    originPatterns: [PREVIEW_ORIGIN],
    rateLimits: {
      authPerAddress: GENEROUS_LIMIT,
      loginsPerEmail: GENEROUS_LIMIT,
      resetsPerEmail: GENEROUS_LIMIT,
      deletionsPerAccount: GENEROUS_LIMIT,
      writesPerAccount: GENEROUS_LIMIT,
      ...options.rateLimits,
    },
  });
}
