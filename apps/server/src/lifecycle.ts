// Start-up and shutdown, shared by every entry point.
import type { FastifyInstance } from 'fastify';
import { type AppOptions, createApp } from './app';
import { describeError } from './database/errors';
import { applyMigrations } from './database/migrate';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Applies pending migrations, then listens. */
export async function startServer(options: AppOptions): Promise<FastifyInstance> {
  const { DATABASE_URL, HOST, PORT } = options.settings;
  await applyMigrations(DATABASE_URL).catch((error: unknown) => {
    throw new Error(`the database at DATABASE_URL is not usable: ${describeError(error)}`);
  });
  const app = await createApp(options);
  await app.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    throw new Error(`HOST and PORT are not usable: ${describeError(error)}`);
  });
  if (options.mailer === null) {
    app.log.warn('SMTP_URL is not set, so password reset is unavailable');
  }
  return app;
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

// The listeners stay installed, because under npm one Ctrl-C delivers SIGINT twice.
function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Exits with one line if `start` fails. On SIGINT or SIGTERM, finishes open requests and exits. */
export async function runServerProcess(
  start: () => Promise<{ close(): Promise<unknown> }>,
): Promise<void> {
  const stopSignal = waitForStopSignal();
  void stopSignal.then(() =>
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
  );
  const server = await start().catch((error: unknown) =>
    exitWithError(`Cannot start the server: ${describeError(error)}`),
  );
  await stopSignal;
  await server.close();
  process.exit(0);
}
