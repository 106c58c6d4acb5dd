/** Makes one clip: synthesizes it, verifies its phonemes, then trims, levels and encodes it. */
import { copyFile, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AUDIO_SETTINGS } from './audioSettings';
import { resolveInputText } from './inputText';
import { analyzeText, synthesizeWav } from './openJtalk';
import { assertPronunciation } from './phonemes';
import { adjustProsody, listQuestionEndings, type Utterance } from './prosody';
import { applyQuestionRise } from './questionRise';
import { runCommand } from './runCommand';
import { buildSoxEffects } from './soxEffects';
import type { SpokenMora } from './trace';
import { getTypicalPitchHz, type Voice } from './voices';

const WAV_HEADER_BYTES = 44;

async function raiseQuestionEndings(
  wavPath: string,
  endings: SpokenMora[],
  voice: Voice,
): Promise<void> {
  const wav = new Uint8Array(await readFile(wavPath));
  const samples = new Int16Array(wav.buffer, WAV_HEADER_BYTES);
  for (const { vowelStartSec } of endings) {
    const startSec = vowelStartSec + AUDIO_SETTINGS.questionRiseDelaySec;
    applyQuestionRise(samples, startSec, getTypicalPitchHz(voice));
  }
  await writeFile(wavPath, wav);
}

/** Returns the gain that brings `wavPath` to the target loudness without exceeding the peak limit. */
async function measureGainDb(wavPath: string): Promise<number> {
  const statistics = await runCommand('sox', [[wavPath, '--null', 'stats']]);
  const rmsDb = Number(/RMS lev dB +(\S+)/.exec(statistics)?.[1]);
  const peakDb = Number(/Pk lev dB +(\S+)/.exec(statistics)?.[1]);
  return Math.min(AUDIO_SETTINGS.targetRmsDb - rmsDb, AUDIO_SETTINGS.maxPeakDb - peakDb);
}

/** Returns the path of the MP3, inside `workingDirectory`. */
async function renderMp3({ tokens, voice }: Utterance, workingDirectory: string): Promise<string> {
  const { sampleRateHz, lowpassHz, wordBitrateKbps, sentenceBitrateKbps } = AUDIO_SETTINGS;
  const rawPath = path.join(workingDirectory, 'raw.wav');
  const trimmedPath = path.join(workingDirectory, 'trimmed.wav');
  const mp3Path = path.join(workingDirectory, 'clip.mp3');

  const inputText = await resolveInputText(tokens, text => analyzeText(text, workingDirectory));
  const trace = await synthesizeWav(inputText, voice, rawPath);
  assertPronunciation(tokens, trace);
  await raiseQuestionEndings(rawPath, listQuestionEndings(tokens, trace.moras), voice);
  await runCommand('sox', [
    ['--no-dither', rawPath, trimmedPath],
    ...buildSoxEffects(tokens, trace.moras),
  ]);
  await runCommand('lame', [
    ['--quiet', '--noreplaygain'],
    ['--scale', 10 ** ((await measureGainDb(trimmedPath)) / 20)],
    ['--abr', tokens.length === 1 ? wordBitrateKbps : sentenceBitrateKbps],
    ['--resample', sampleRateHz / 1000],
    ['--lowpass', lowpassHz / 1000],
    [trimmedPath, mp3Path],
  ]);
  return mp3Path;
}

/** Throws, and leaves `outputPath` unwritten, if the phonemes differ from the authored reading. */
export async function writeClip(utterance: Utterance, outputPath: string): Promise<void> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'fudemichi-voice-'));
  try {
    const mp3Path = await renderMp3(adjustProsody(utterance), workingDirectory);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await copyFile(mp3Path, outputPath);
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}
