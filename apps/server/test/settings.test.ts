// Validation of the server's settings.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseSettings } from '../src/settings';

const DATABASE_URL = 'postgres:///fudemichi';

const INVALID_SETTINGS = [
  ['DATABASE_URL', 'mysql://user:secret@localhost/fudemichi'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['SMTP_URL', 'mail.example.org'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', 'https://example.org/path'],
  ['LOG_LEVEL', 'loud'],
] as const;

describe('parseSettings', () => {
  for (const [name, value] of INVALID_SETTINGS) {
    it(`rejects ${name}=${value} without quoting the value`, () => {
      assert.throws(
        () => parseSettings({ DATABASE_URL, [name]: value }),
        ({ message }: Error) => message.startsWith(`${name} must`) && !message.includes(value),
      );
    });
  }

  it('requires MAIL_FROM with SMTP_URL', () => {
    assert.throws(() => parseSettings({ DATABASE_URL, SMTP_URL: 'smtp://localhost' }), /MAIL_FROM/);
  });

  it('treats an empty variable as unset', () => {
    assert.equal(parseSettings({ DATABASE_URL, PORT: '' }).PORT, 3000);
  });

  it('splits a comma-separated list', () => {
    const settings = parseSettings({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
    assert.deepEqual(settings.TRUSTED_PROXIES, ['10.0.0.0/8', '::1']);
  });
});
