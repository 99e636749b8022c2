import { execFileSync } from 'node:child_process';

import { prepareOutputPath } from './assetFiles';

const SAMPLE_RATE = 44_100;
const PEAK_AMPLITUDE = 0.6;
const ATTACK_SECONDS = 0.004;
/** The envelope falls to e^-7, which is inaudible, by the end of a note. */
const DECAY_EXPONENT = 7;
const PITCHES = { E4: 329.63, G4: 392, C5: 523.25, E5: 659.25, G5: 783.99, C6: 1046.5, E6: 1318.5 };

/** Times are in seconds; `frequency` is in hertz, and `glide` in hertz per second. */
interface Note {
  start: number;
  duration: number;
  frequency: number;
  glide?: number;
}

const SOUNDS: Record<string, Note[]> = {
  correct: [
    { start: 0, duration: 0.4, frequency: PITCHES.G5 },
    { start: 0.1, duration: 0.65, frequency: PITCHES.C6 },
  ],
  // A soft falling third, since a buzzer discourages a young child.
  wrong: [
    { start: 0, duration: 0.35, frequency: PITCHES.G4 },
    { start: 0.15, duration: 0.5, frequency: PITCHES.E4 },
  ],
  pop: [{ start: 0, duration: 0.14, frequency: 380, glide: 9000 }],
  celebrate: [
    { start: 0, duration: 0.45, frequency: PITCHES.C5 },
    { start: 0.1, duration: 0.45, frequency: PITCHES.E5 },
    { start: 0.2, duration: 0.45, frequency: PITCHES.G5 },
    { start: 0.3, duration: 0.5, frequency: PITCHES.C6 },
    { start: 0.48, duration: 1.1, frequency: PITCHES.G5 },
    { start: 0.5, duration: 1.1, frequency: PITCHES.C6 },
    { start: 0.52, duration: 1.1, frequency: PITCHES.E6 },
  ],
};

/** Models a marimba bar: a fundamental, and a fourth harmonic that decays faster. */
function getAmplitude({ start, duration, frequency, glide = 0 }: Note, time: number): number {
  const elapsed = time - start;
  if (elapsed < 0) return 0;
  const angle = 2 * Math.PI * (frequency + (glide * elapsed) / 2) * elapsed;
  const decay = Math.exp((-DECAY_EXPONENT * elapsed) / duration);
  const attack = Math.min(1, elapsed / ATTACK_SECONDS);
  return attack * decay * (Math.sin(angle) + 0.15 * decay * Math.sin(4 * angle));
}

function synthesizeSamples(notes: Note[]): Float32Array {
  const duration = Math.max(...notes.map((note) => note.start + note.duration));
  const samples = Float32Array.from({ length: Math.ceil(duration * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + getAmplitude(note, index / SAMPLE_RATE), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Writes the sound effects to assets/sfx. Requires `ffmpeg` on the PATH. */
export function generateSounds(): void {
  const inputOptions = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', 'pipe:0'];
  const outputOptions = ['-c:a', 'aac', '-b:a', '64k', '-bitexact', '-movflags', '+faststart'];
  for (const [name, notes] of Object.entries(SOUNDS)) {
    const outputPath = prepareOutputPath(`sfx/${name}.m4a`);
    execFileSync('ffmpeg', ['-y', '-v', 'error', ...inputOptions, ...outputOptions, outputPath], {
      input: synthesizeSamples(notes),
    });
  }
}
