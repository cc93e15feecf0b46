// Writes the timer's sounds to assets/sounds. They differ in rhythm and in direction as well as in pitch, and sit at
// 1 to 3 kHz, where hearing is keenest, a phone's speaker is loudest and gym music is thinnest.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';

const SAMPLE_RATE_HZ = 22_050;
const FADE_SEC = 0.006;
const PEAK = 0.95;

const tone = (hertz, sec, level = 1) => ({ hertz, sec, level });
const gap = (sec) => tone(0, sec, 0);

const SOUNDS = {
  countdown: [tone(1319, 0.13)],
  work: [tone(1760, 0.08), tone(2637, 0.37)],
  rest: [tone(1568, 0.16), gap(0.05), tone(1047, 0.24)],
  finish: [tone(2093, 0.14), gap(0.06), tone(2093, 0.14), gap(0.06), tone(2093, 0.14), gap(0.06), tone(2794, 0.55)],
  tap: [tone(1976, 0.05, 0.6)],
  // Looped to keep a locked phone's audio, and so its cues, alive.
  silence: [gap(2)],
};

function samplesOf({ hertz, sec, level }) {
  return Array.from({ length: Math.round(sec * SAMPLE_RATE_HZ) }, (_, index) => {
    const atSec = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * hertz * atSec;
    // A third harmonic squares the wave, which is louder at the same peak. The fades keep it from clicking.
    const wave = (Math.sin(phase) + Math.sin(3 * phase) / 3) / 0.943;
    return wave * level * PEAK * Math.min(1, atSec / FADE_SEC, (sec - atSec) / FADE_SEC);
  });
}

/** 16-bit mono PCM, which both phones also accept as a notification's sound. */
function wavOf(samples) {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2));
  return wav;
}

const folder = join(ROOT, 'assets', 'sounds');
mkdirSync(folder, { recursive: true });
for (const [name, tones] of Object.entries(SOUNDS))
  writeFileSync(join(folder, `${name}.wav`), wavOf(tones.flatMap(samplesOf)));
