// Reads and validates the server's settings. Each one is described in .env.example.
import { existsSync } from 'node:fs';
import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(list => list.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

function isOrigin(value: string): boolean {
  return URL.canParse(value) && new URL(value).origin === value;
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to a URL such as postgres://user:password@localhost:5432/fudemichi',
    }),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(3000),
    HOST: z.string().default('0.0.0.0'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.email('must be an email address').optional(),
    TRUSTED_PROXIES: createListSchema(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or CIDR ranges',
      ),
    ),
    CORS_ORIGINS: createListSchema(
      z.string().refine(isOrigin, 'must list origins such as https://example.com'),
    ),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .refine(settings => settings.SMTP_URL === undefined || settings.MAIL_FROM !== undefined, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is set',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws a one-line error that names each invalid variable but not its value, which may be secret. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
    throw new Error(problems.join('; '));
  }
  return result.data;
}

/** Returns the process environment, with unset variables filled from ./.env. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}
