import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { inspect } from 'node:util';
import { createClient } from '../../src/api/client';
import { isConnectionError } from '../../src/api/errors';
import { createHttpBackend } from '../../src/api/httpBackend';

const TOKEN = 'secret-token';

/** Resolves with the error of GET /save against a loopback server that runs `handleRequest`. */
async function captureError(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const backend = createHttpBackend(`http://127.0.0.1:${server.address().port}`);
  const error = await backend.getSave(TOKEN).catch(reason => reason);
  server.close().closeAllConnections();
  return error;
}

test('requests time out after 10 s', () => {
  expect(createClient('/').defaults.timeout).toBe(10_000);
});

test('a dropped connection counts as offline', async () => {
  expect(isConnectionError(await captureError(request => request.destroy()))).toBe(true);
});

test('a response that is cut off counts as offline', async () => {
  const error = await captureError((request, response) => {
    response.writeHead(200, { 'Content-Length': 100 }).write('{"ver', () => request.destroy());
  });
  expect(isConnectionError(error)).toBe(true);
});

test('a body that breaks the contract is rejected', async () => {
  const error = await captureError((_, response) => response.end('<html>Wi-Fi login</html>'));
  expect(error.name).toBe('ZodError');
});

test('an error holds the status but not the token', async () => {
  const error = await captureError((_, response) => response.writeHead(500).end());
  expect(error.message).toBe('GET /save failed with status 500');
  expect(inspect(error, { depth: null })).not.toContain(TOKEN);
});
