// Makes a URL without a host or user, such as postgres:///fudemichi, mean what it means to psql.
// node-postgres alone would use TCP and $USER, which a default Debian installation rejects.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DEFAULT_PORT = '5432';

export function getSocketPath(directory: string, port: number | string): string {
  return join(directory, `.s.PGSQL.${port}`);
}

export function applyLibpqDefaults(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const { PGHOST, PGPORT, PGUSER } = process.env;
  if (url.hostname === '' && !url.searchParams.has('host')) {
    const port = url.searchParams.get('port') ?? PGPORT ?? DEFAULT_PORT;
    const directory = SOCKET_DIRECTORIES.find(path => existsSync(getSocketPath(path, port)));
    url.searchParams.set('host', PGHOST ?? directory ?? 'localhost');
  }
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  return url.href;
}
