// The name check that the app and the server share.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { findDisplayNameProblem, normalizeDisplayName } from '../src/contract/displayName';

const ACCEPTED_NAMES = [
  ...['Yamashita', 'Cassandra', 'さくら', 'José', 'Fukuda', 'Matsushita', 'Dickson', 'Hancock'],
  ...['Shitara', 'Fuka', 'Analía', 'Cummings', "O'Brien", 'Jean-Luc', '山田\u3000太郎', 'Saputra'],
  ...['よしね', 'A', '007', 'a'.repeat(16), '👨‍👩‍👧‍👦'.repeat(16), 'e\u0301'.repeat(16)],
];

const REJECTED_NAMES = {
  empty: ['', '  ', '\u3000', '\u200b', '\u3164'],
  'too-long': ['a'.repeat(17), 'あ'.repeat(17), `a${'\u0301'.repeat(300)}`],
  'invalid-characters': ['a\0b', 'a\ud800', 'a\u202eb'],
  profane: ['shit', 'Sh1t', 'ｆｕｃｋ', 'BigDick', 'ass99', 'Merde', 'cabrón', 'クソ', '死ね'],
};

describe('findDisplayNameProblem', () => {
  for (const name of ACCEPTED_NAMES) {
    it(`accepts ${name}`, () => assert.equal(findDisplayNameProblem(name), null));
  }

  for (const [problem, names] of Object.entries(REJECTED_NAMES)) {
    it(`reports ${problem}`, () => {
      for (const name of names) {
        assert.equal(findDisplayNameProblem(name), problem, JSON.stringify(name));
      }
    });
  }
});

describe('normalizeDisplayName', () => {
  it('trims and collapses spaces, full-width ones too', () => {
    assert.equal(normalizeDisplayName('\u3000 山田\u3000 太郎 '), '山田 太郎');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), input => {
        const name = normalizeDisplayName(input);
        assert.equal(normalizeDisplayName(name), name);
      }),
      { seed: 1 },
    );
  });
});
