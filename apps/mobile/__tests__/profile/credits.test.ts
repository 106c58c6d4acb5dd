import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CREDITS } from '../../src/screens/profile/credits';

const noticeLines = readFileSync(path.join(__dirname, '../../../../NOTICE.md'), 'utf8').split('\n');

test.each(CREDITS)('NOTICE.md credits $name as the app does', ({ name, url, owner, license }) => {
  const row = noticeLines.find(line => line.includes(`[${name}](${url})`));
  expect(row).toContain(owner);
  expect(row).toContain(license);
});

test('NOTICE.md lists no source that the app leaves out', () => {
  expect(noticeLines.filter(line => line.startsWith('| ['))).toHaveLength(CREDITS.length);
});
