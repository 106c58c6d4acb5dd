import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requireCommand } from '../../scripts/system/debianPackages';
import { listInventoryErrors, readClipInventory } from '../../scripts/voice/clipInventory';
import { getClipPath, type SpeechRequest } from '../../scripts/voice/speechRequest';
import { getCharacterVoice } from '../../scripts/voice/voices';
import { parseTokens } from './fixtures';

const request: SpeechRequest = {
  directory: 'tokyo',
  voice: getCharacterVoice('woman', 'hana'),
  tokens: parseTokens('日本:にほん'),
  source: { file: 'content/words.txt', line: 7 },
};

describe('getClipPath', () => {
  test('gives a valid Android resource name in the directory of the city', () => {
    expect(getClipPath(request)).toMatch(
      /^apps\/mobile\/assets\/voice\/tokyo\/[a-z][a-z0-9]+\.mp3$/,
    );
  });

  test('does not depend on the source location', () => {
    expect(getClipPath({ ...request, source: { file: 'other.txt', line: 1 } })).toBe(
      getClipPath(request),
    );
  });

  test.each([
    ['pronunciation', { tokens: parseTokens('日本:にっぽん') }],
    ['spelling', { tokens: parseTokens('二本:にほん') }],
    ['speaker', { voice: getCharacterVoice('woman', 'yuki') }],
  ])('depends on the %s', (_, change) => {
    expect(getClipPath({ ...request, ...change })).not.toBe(getClipPath(request));
  });
});

describe('clip inventory', () => {
  let rootDirectory: string;

  beforeEach(() => {
    rootDirectory = mkdtempSync(path.join(tmpdir(), 'clips-'));
  });

  afterEach(() => {
    rmSync(rootDirectory, { recursive: true });
  });

  function writeClipFile(byteCount = 1) {
    const clipPath = path.join(rootDirectory, getClipPath(request));
    mkdirSync(path.dirname(clipPath), { recursive: true });
    writeFileSync(clipPath, Buffer.alloc(byteCount));
  }

  function listErrors(requests: SpeechRequest[], cityId?: string) {
    return listInventoryErrors(readClipInventory(rootDirectory, requests, cityId));
  }

  test('accepts a clip that two requests share', () => {
    writeClipFile();
    expect(listErrors([request, request])).toEqual([]);
  });

  test('reports a missing clip with its file and line', () => {
    expect(listErrors([request])).toEqual([
      'content/words.txt:7: The clip for "日本" is missing or stale',
    ]);
  });

  test('treats an empty file as missing', () => {
    writeClipFile(0);
    expect(listErrors([request])).toEqual([expect.stringContaining('missing or stale')]);
  });

  test('reports an orphaned clip', () => {
    writeClipFile();
    expect(listErrors([])).toEqual([`${getClipPath(request)}: No content uses this clip`]);
  });

  test('ignores other cities when it is limited to one', () => {
    writeClipFile();
    expect(listErrors([{ ...request, directory: 'kyoto' }], 'osaka')).toEqual([]);
  });

  test('reports clips that exceed the size limit', () => {
    writeClipFile(30e6);
    expect(listErrors([request])).toEqual([expect.stringContaining('the limit is 30 MB')]);
  });
});

test('a missing tool names its Debian package', () => {
  expect(() => requireCommand('fudemichi-absent-tool', 'open-jtalk')).toThrow(
    'fudemichi-absent-tool was not found. Install the Debian package open-jtalk.',
  );
});
