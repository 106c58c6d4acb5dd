/** `npm run grade` and the sample format that it reads. */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createGradeReport } from '../../scripts/strokes/gradeReport';
import { parseSampleLines } from '../../scripts/strokes/sampleFile';
import { getReferencePoints } from '../../src/game/strokes';

const PASSED = { pass: true, note: null };

function formatLine(char, strokes = getReferencePoints(char), scale = 1) {
  return JSON.stringify({
    char,
    strokes: strokes.map(stroke => stroke.map(({ x, y }) => [x * scale, y * scale])),
  });
}

function gradeLine(line) {
  return createGradeReport(parseSampleLines(line)[0].sample);
}

test('the command grades a relative path, and continues past a malformed line', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'grade-'));
  writeFileSync(path.join(directory, 'samples.jsonl'), `{broken\n${formatLine('一')}\n`);
  const result = spawnSync(
    'npm',
    ['run', '-s', 'grade', '--prefix', path.join(__dirname, '../../../..'), '--', 'samples.jsonl'],
    { cwd: directory, encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  expect(result).toMatchObject({
    stdout: '{"char":"一","clean":true,"strokes":[{"pass":true,"note":null}]}\n',
    stderr: expect.stringContaining('samples.jsonl: line 1: invalid JSON'),
    status: 1,
  });
});

test.each([
  'null',
  '{"char":"一"}',
  '{"char":"A","strokes":[]}',
  '{"char":"一","strokes":[[]]}',
  '{"char":"一","strokes":[[[1,"2"]]]}',
])('%s gets an error with its line number', line => {
  expect(parseSampleLines(`\r\n\r\n${line}\r\n`)).toEqual([
    { error: expect.stringMatching(/^line 3: /) },
  ]);
});

test.each([1, 50, 320, 4000])('writing on a canvas of side %i is clean', side => {
  expect(gradeLine(formatLine('あ', getReferencePoints('あ'), side / 109)).clean).toBe(true);
});

test('a tap is not counted as a stroke', () => {
  const strokes = [[{ x: 9, y: 9 }], ...getReferencePoints('一')];
  expect(gradeLine(formatLine('一', strokes)).strokes).toEqual([PASSED]);
});

test('a missing stroke gets a failed entry that names it', () => {
  expect(gradeLine(formatLine('山', getReferencePoints('山').slice(0, 2))).strokes).toEqual([
    PASSED,
    PASSED,
    { pass: false, note: 'stroke 3 is missing' },
  ]);
});
