// A loopback TCP proxy in front of PostgreSQL, with which a test simulates an outage.
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { applyLibpqDefaults, getSocketPath } from '../../src/database/url';

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(applyLibpqDefaults(databaseUrl));
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    const upstream = host.startsWith('/')
      ? connect(getSocketPath(host, port))
      : connect(port, host);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));

  return {
    url: url.href,
    /** Cuts the open connections and refuses new ones. */
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
    restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    /** Keeps the open connections but discards their queries. */
    discardTraffic: () => sockets.forEach(socket => socket.unpipe().resume()),
    /** Cuts an open connection when it sends a query that contains `text`. */
    disconnectOnQuery(text: string) {
      for (const socket of sockets) {
        socket.on('data', chunk => chunk.includes(text) && socket.destroy());
      }
    },
  };
}
