/** Starts the browser preview, and with DATABASE_URL the server too. Arguments go to Vite. */
import concurrently from 'concurrently';

const DEFAULT_SERVER_PORT = '3000';

function listCommands() {
  const preview = { name: 'app', command: 'npm run -s dev --prefix apps/mobile -- {@}' };
  if (!process.env.DATABASE_URL) {
    console.log(
      'DATABASE_URL is not set, so the preview uses an in-memory stand-in for the server.',
    );
    return [preview];
  }
  const port = process.env.PORT || DEFAULT_SERVER_PORT;
  return [
    { name: 'server', command: 'npm run -s dev --prefix apps/server', env: { PORT: port } },
    { ...preview, env: { VITE_API_URL: `http://127.0.0.1:${port}` } },
  ];
}

const { result } = concurrently(listCommands(), {
  additionalArguments: process.argv.slice(2),
  killOthersOn: ['failure', 'success'],
  raw: true,
});

// The command that failed has printed its own error.
result.catch(() => {
  process.exitCode = 1;
});
