import { createAudioController } from '../../src/store/audio';

function createAudio(volume = 1) {
  const crashReporter = { reportError: jest.fn(), setUserId: jest.fn() };
  const audio = createAudioController(crashReporter, () => volume);
  return { audio, crashReporter, getVoice: () => audio.state.getState().voice };
}

test('a new clip interrupts the one that is playing', async () => {
  const { audio } = createAudio();
  const first = audio.playClip('first.mp3');
  audio.playClip('second.mp3');
  expect(await first).toBe('interrupted');
});

test('a late end event of an interrupted clip does not stop the next one', () => {
  const { audio, getVoice } = createAudio();
  audio.playClip('first.mp3');
  const firstPlayback = getVoice();
  audio.playClip('second.mp3');
  firstPlayback.finish('ended');
  expect(getVoice().path).toBe('second.mp3');
});

test('an interface sound does not interrupt the voice', () => {
  const { audio, getVoice } = createAudio();
  audio.playClip('line.mp3');
  audio.playSound('correct');
  expect(getVoice().path).toBe('line.mp3');
});

test('a failed clip is reported', async () => {
  const { audio, crashReporter, getVoice } = createAudio();
  const error = new Error('decoder error');
  const outcome = audio.playClip('line.mp3');
  getVoice().finish('failed', error);
  expect(await outcome).toBe('failed');
  expect(crashReporter.reportError).toHaveBeenCalledWith(error, 'audio');
});

test('a failed clip counts as working again once it has played', () => {
  const { audio, getVoice } = createAudio();
  audio.playClip('line.mp3');
  getVoice().finish('failed');
  audio.playClip('line.mp3');
  getVoice().finish('ended');
  expect(audio.state.getState().failedPaths).toEqual([]);
});

test('nothing plays at volume zero', async () => {
  const { audio, getVoice } = createAudio(0);
  expect(await audio.playClip('line.mp3')).toBe('muted');
  expect(getVoice()).toBeNull();
});
