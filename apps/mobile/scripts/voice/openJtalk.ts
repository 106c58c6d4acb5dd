/** Runs the Open JTalk synthesizer. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { requireCommand, requireFile } from '../system/debianPackages';
import { AUDIO_SETTINGS } from './audioSettings';
import { runCommand, type ArgumentGroup } from './runCommand';
import { parseTrace, type Trace } from './trace';
import { ensureVoiceModels, getModelPath } from './voiceModels';
import type { Voice } from './voices';

const DICTIONARY_DIRECTORY = '/var/lib/mecab/dic/open-jtalk/naist-jdic';

/** A high speed yields the same phonemes from few audio frames, at a tenth of the CPU time. */
const ANALYSIS_SPEED = 10;

export function prepareOpenJtalk(): void {
  requireCommand('open_jtalk', 'open-jtalk');
  requireFile(DICTIONARY_DIRECTORY, 'open-jtalk-mecab-naist-jdic');
  ensureVoiceModels();
}

async function runOpenJtalk(
  text: string,
  workingDirectory: string,
  options: ArgumentGroup[],
): Promise<Trace> {
  const inputPath = path.join(workingDirectory, 'input.txt');
  const tracePath = path.join(workingDirectory, 'trace.txt');
  await writeFile(inputPath, text);
  await runCommand('open_jtalk', [
    ['-x', DICTIONARY_DIRECTORY],
    ['-ot', tracePath],
    ...options,
    [inputPath],
  ]);
  return parseTrace(await readFile(tracePath, 'utf8'));
}

/** Returns the phonemes of `text` without producing audio. */
export function analyzeText(text: string, workingDirectory: string): Promise<Trace> {
  return runOpenJtalk(text, workingDirectory, [
    ['-m', getModelPath('mei-normal')],
    ['-r', ANALYSIS_SPEED],
  ]);
}

export function synthesizeWav(text: string, voice: Voice, wavPath: string): Promise<Trace> {
  return runOpenJtalk(text, path.dirname(wavPath), [
    ['-m', getModelPath(voice.model)],
    ['-a', voice.allPassConstant],
    ['-fm', voice.pitchSemitones],
    ['-r', voice.speed],
    ['-g', AUDIO_SETTINGS.synthesisGainDb],
    ['-ow', wavPath],
  ]);
}
