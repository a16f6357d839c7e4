// Synthesizes the round timer's sounds: `npx tsx scripts/generate-sounds.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { range, sumBy } from 'es-toolkit';

import { MOBILE_DIRECTORY } from './paths';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 31_000;
const ATTACK_SEC = 0.001;
const FADE_OUT_SEC = 0.15;

type Overtone = [frequencyHz: number, amplitude: number, decaySec: number];

// Inharmonic overtones sound like metal, and each close pair beats as a struck bell does.
const BELL: Overtone[] = [
  [1046, 1, 0.7],
  [1051, 0.5, 0.8],
  [2423, 0.7, 0.45],
  [2431, 0.3, 0.45],
  [4027, 0.45, 0.25],
  [5858, 0.25, 0.12],
  [7910, 0.15, 0.05],
];
const CLAPPER: Overtone[] = [
  [820, 0.8, 0.03],
  [1370, 1, 0.025],
  [2210, 0.8, 0.015],
  [3480, 0.5, 0.008],
];

function computeStrikeSample(overtones: Overtone[], timeSec: number): number {
  if (timeSec < 0) return 0;
  const sample = sumBy(
    overtones,
    ([frequencyHz, amplitude, decaySec]) =>
      amplitude * Math.exp(-timeSec / decaySec) * Math.sin(2 * Math.PI * frequencyHz * timeSec),
  );
  return sample * Math.min(1, timeSec / ATTACK_SEC);
}

function synthesize(overtones: Overtone[], strikeTimesSec: number[], lengthSec: number): number[] {
  return range(Math.round(lengthSec * SAMPLE_RATE_HZ)).map((index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, (lengthSec - timeSec) / FADE_OUT_SEC);
    return gain * sumBy(strikeTimesSec, (start) => computeStrikeSample(overtones, timeSec - start));
  });
}

/** Writes 16-bit mono PCM, which both platforms accept as a notification sound. */
function writeWavFile(fileName: string, samples: number[]): void {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.byteLength, 40);
  const filePath = path.join(MOBILE_DIRECTORY, 'assets/sounds', fileName);
  writeFileSync(filePath, Buffer.concat([header, Buffer.from(data.buffer)]));
}

writeWavFile('round_start.wav', synthesize(BELL, [0], 2));
writeWavFile('round_warning.wav', synthesize(CLAPPER, [0, 0.16, 0.32], 0.7));
writeWavFile('round_end.wav', synthesize(BELL, [0, 0.26, 0.52], 2.5));
