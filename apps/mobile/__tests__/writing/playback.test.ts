import { createPlayback, reducePlayback } from '../../src/game/writing/playback';

const PLAYING = createPlayback(2, true);
const ENDED = { type: 'stroke-ended' } as const;
const TOGGLE = { type: 'toggle' } as const;

test('playing stops after the last stroke', () => {
  const playback = [ENDED, ENDED].reduce(reducePlayback, PLAYING);
  expect(playback).toMatchObject({ strokeIndex: 1, status: 'idle' });
});

test('pausing and playing resumes the same stroke without restarting it', () => {
  expect([TOGGLE, TOGGLE].reduce(reducePlayback, PLAYING)).toEqual(PLAYING);
});

test('a step draws one stroke and stops', () => {
  const stepping = reducePlayback(PLAYING, { type: 'step', strokeIndex: 0 });
  expect(reducePlayback(stepping, ENDED)).toMatchObject({ strokeIndex: 0, status: 'idle' });
});

test('playing a finished character starts from its first stroke', () => {
  const playback = reducePlayback(createPlayback(2, false), TOGGLE);
  expect(playback).toMatchObject({ strokeIndex: 0, status: 'playing' });
});
