/** Synthesizes the scan sounds into assets/sounds. Requires `lame` on PATH. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
// Leaves headroom for the overshoot that MP3 encoding adds.
const PEAK_AMPLITUDE = 0.9 * 32_767;
// A tone that starts or ends abruptly clicks.
const FADE_DURATION_MS = 8;
const SILENCE_HZ = 0;

// Relative amplitudes of the harmonics, starting with the fundamental.
const CHIME_HARMONICS = [1, 0.2, 0.15];
const BUZZER_HARMONICS = [1, 0, 0.5, 0, 0.35, 0, 0.25, 0, 0.15];

type Tone = [frequencyHz: number, durationMs: number];

interface SoundDefinition {
  fileName: string;
  harmonics: number[];
  tones: Tone[];
}

// Every sound has energy at 1-4 kHz, above engine noise and within the range
// of a phone speaker.
const SOUND_DEFINITIONS: SoundDefinition[] = [
  {
    fileName: 'scan_success.mp3',
    harmonics: CHIME_HARMONICS,
    tones: [
      [1319, 70],
      [1976, 150],
    ],
  },
  {
    fileName: 'scan_queued.mp3',
    harmonics: CHIME_HARMONICS,
    tones: [
      [1175, 90],
      [SILENCE_HZ, 90],
      [1175, 90],
    ],
  },
  {
    fileName: 'scan_duplicate.mp3',
    harmonics: CHIME_HARMONICS,
    tones: [[880, 130]],
  },
  {
    fileName: 'scan_unknown_card.mp3',
    harmonics: BUZZER_HARMONICS,
    tones: [
      [988, 130],
      [SILENCE_HZ, 50],
      [784, 130],
      [SILENCE_HZ, 50],
      [587, 200],
    ],
  },
  {
    fileName: 'scan_rejected.mp3',
    harmonics: BUZZER_HARMONICS,
    tones: [[392, 560]],
  },
  {
    fileName: 'scan_other_bus.mp3',
    harmonics: CHIME_HARMONICS,
    tones: [
      [2093, 80],
      [1480, 80],
      [2093, 80],
      [1480, 80],
      [2093, 80],
      [1480, 120],
    ],
  },
];

function countSamples(durationMs: number): number {
  return Math.round((SAMPLE_RATE_HZ * durationMs) / 1000);
}

function synthesizeTone(
  [frequencyHz, durationMs]: Tone,
  harmonics: number[],
): number[] {
  const sampleCount = countSamples(durationMs);
  const fadeSampleCount = countSamples(FADE_DURATION_MS);

  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const phase = (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
    const edgeDistance = Math.min(sampleIndex, sampleCount - sampleIndex);
    const gain = Math.min(1, edgeDistance / fadeSampleCount);
    const sample = harmonics.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin((index + 1) * phase),
      0,
    );
    return gain * sample;
  });
}

/** Returns signed 16-bit little-endian PCM, normalized to PEAK_AMPLITUDE. */
function encodePcm(samples: number[]): Buffer {
  const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  const pcm = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    pcm.writeInt16LE(Math.round(sample * scale), index * BYTES_PER_SAMPLE),
  );
  return pcm;
}

function writeMp3(pcm: Buffer, outputPath: string): void {
  const rawMonoInput = ['-r', '-s', `${SAMPLE_RATE_HZ / 1000}`, '-m', 'm'];
  execFileSync(
    'lame',
    ['--quiet', ...rawMonoInput, '-b', '96', '-', outputPath],
    {
      input: pcm,
      stdio: 'pipe',
    },
  );
}

for (const { fileName, harmonics, tones } of SOUND_DEFINITIONS) {
  const samples = tones.flatMap(tone => synthesizeTone(tone, harmonics));
  writeMp3(encodePcm(samples), path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote ${fileName}`);
}
