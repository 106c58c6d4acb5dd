/** `npm run sounds`: writes the interface sounds, each a mix of decaying sine partials, with sox. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { requireCommand } from '../system/debianPackages';
import { APP_DIRECTORY } from '../system/paths';
import { runScript } from '../system/runScript';

/** `frequencyRatio` and `decayRatio` are relative to the note's frequency and duration. */
interface Overtone {
  frequencyRatio: number;
  amplitude: number;
  decayRatio: number;
}

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

interface Sound {
  timbre: Overtone[];
  notes: Note[];
  peakDb: number;
}

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/sounds');

const FUNDAMENTAL: Overtone = { frequencyRatio: 1, amplitude: 1, decayRatio: 1 };

const MARIMBA: Overtone[] = [
  FUNDAMENTAL,
  { frequencyRatio: 2, amplitude: 0.15, decayRatio: 0.6 },
  { frequencyRatio: 4, amplitude: 0.15, decayRatio: 0.3 },
];

const CHIME: Overtone[] = [
  FUNDAMENTAL,
  { frequencyRatio: 1.004, amplitude: 0.4, decayRatio: 1 },
  { frequencyRatio: 2.76, amplitude: 0.2, decayRatio: 0.55 },
  { frequencyRatio: 5.4, amplitude: 0.05, decayRatio: 0.25 },
];

/** The upper partials carry the knock on phone speakers, which reproduce little below 400 Hz. */
const WOOD_BLOCK: Overtone[] = [
  FUNDAMENTAL,
  { frequencyRatio: 2.57, amplitude: 0.8, decayRatio: 0.6 },
  { frequencyRatio: 4.2, amplitude: 0.6, decayRatio: 0.4 },
  { frequencyRatio: 7.1, amplitude: 0.3, decayRatio: 0.2 },
];

const SOUNDS: Record<string, Sound> = {
  correct: {
    timbre: MARIMBA,
    peakDb: -8,
    notes: [
      { frequencyHz: 784, startSec: 0, durationSec: 0.6 },
      { frequencyHz: 1175, startSec: 0.09, durationSec: 0.8 },
    ],
  },
  wrong: {
    timbre: MARIMBA,
    peakDb: -9,
    notes: [
      { frequencyHz: 392, startSec: 0, durationSec: 0.5 },
      { frequencyHz: 311, startSec: 0.13, durationSec: 0.7 },
    ],
  },
  collect: {
    timbre: CHIME,
    peakDb: -11,
    notes: [
      { frequencyHz: 988, startSec: 0, durationSec: 0.6 },
      { frequencyHz: 1175, startSec: 0.06, durationSec: 0.6 },
      { frequencyHz: 1568, startSec: 0.12, durationSec: 0.8 },
    ],
  },
  seal: {
    timbre: WOOD_BLOCK,
    peakDb: -4,
    notes: [
      { frequencyHz: 210, startSec: 0, durationSec: 0.25 },
      { frequencyHz: 150, startSec: 0.03, durationSec: 0.7 },
    ],
  },
  bell: { timbre: CHIME, peakDb: -8, notes: [{ frequencyHz: 587, startSec: 0, durationSec: 3.5 }] },
};

/** Returns a sox pipe input. The linear 3 ms attack prevents a click; the decay is logarithmic. */
function buildPartialInput(note: Note, overtone: Overtone): string {
  const durationSec = note.durationSec * overtone.decayRatio;
  return [
    '|sox -n -p',
    `synth ${durationSec} sine ${note.frequencyHz * overtone.frequencyRatio}`,
    `vol ${overtone.amplitude / 2}`,
    `fade t 0.003 fade l 0 ${durationSec} ${durationSec}`,
    `pad ${note.startSec}`,
  ].join(' ');
}

function writeSound(name: string, { timbre, notes, peakDb }: Sound): void {
  const inputs = notes.flatMap(note => timbre.map(overtone => buildPartialInput(note, overtone)));
  const outputArguments = `-t raw -r 44100 -b 16 -e signed - norm ${peakDb}`.split(' ');
  const samples = execFileSync('sox', ['-R', '-m', ...inputs, ...outputArguments]);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.mp3`);
  execFileSync('lame', [...'--quiet -r -s 44.1 -m m -b 64 -'.split(' '), outputPath], {
    input: samples,
  });
}

runScript(() => {
  requireCommand('sox', 'sox');
  requireCommand('lame', 'lame');
  for (const [name, sound] of Object.entries(SOUNDS)) {
    writeSound(name, sound);
  }
});
