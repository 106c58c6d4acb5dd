// Gives a test file its own server and scratch database, emptied before each test.
import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';
import type { FastifyInstance } from 'fastify';
import type { MailMessage } from '../../src/mail/mailer';
import { createClient, registerPlayer } from './client';
import { type InstanceOptions, startInstance } from './instance';
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';

/** Call inside `describe`. */
export function setUpServer(options: InstanceOptions = {}) {
  const sentMessages: MailMessage[] = [];
  const mailer = {
    async sendMail(message: MailMessage) {
      sentMessages.push(message);
    },
  };
  const instances: FastifyInstance[] = [];
  let database: ScratchDatabase;
  let origin: string;

  /** Starts another instance on the same database and returns its origin. */
  async function addInstance(overrides: InstanceOptions = {}) {
    const instance = await startInstance(database.url, { mailer, ...options, ...overrides });
    instances.push(instance);
    return instance.listeningOrigin;
  }

  before(async () => {
    database = await createScratchDatabase();
    origin = await addInstance();
  });
  beforeEach(async () => {
    sentMessages.length = 0;
    await database.query('delete from accounts; delete from rate_limit_counters');
  });
  after(async () => {
    await Promise.all(instances.map(instance => instance.close()));
    await database.drop();
  });

  return {
    get database() {
      return database;
    },
    get origin() {
      return origin;
    },
    get guest() {
      return createClient(origin);
    },
    sentMessages,
    addInstance,
    registerPlayer: (displayName?: string) => registerPlayer(origin, displayName),
    async requestResetCode(email: string) {
      await createClient(origin).requestReset(email);
      const code = sentMessages.findLast(message => message.to === email)?.text.match(/\d{8}/)?.[0];
      assert.ok(code, `no reset code was sent to ${email}`);
      return code;
    },
  };
}
