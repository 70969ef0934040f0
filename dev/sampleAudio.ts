const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const NOTE_DURATION_MS = 420;
const NOTE_FREQUENCIES = [262, 330, 392, 330, 294, 392, 440, 392, 330, 294, 262];
const NOTE_AMPLITUDES = [0.5, 0.9, 0.2, 0.04, 0.7, 0.3, 1, 0.1, 0.6, 0.01, 0.35, 0.8, 0.15];

function selectForNote(values: number[], positionMs: number): number {
  return values[Math.floor(positionMs / NOTE_DURATION_MS) % values.length] ?? 0;
}

/** The envelope of the sample melody, in 0..1. Each note decays exponentially. */
export function getSampleAmplitude(positionMs: number): number {
  const noteProgress = (positionMs % NOTE_DURATION_MS) / NOTE_DURATION_MS;
  return 0.5 * selectForNote(NOTE_AMPLITUDES, positionMs) * Math.exp(-4 * noteProgress);
}

/** Synthesizes a melody as an 8-bit mono PCM WAV file. */
export function createSampleAudio(durationMs: number): Uint8Array<ArrayBuffer> {
  const sampleCount = Math.round((durationMs * SAMPLE_RATE) / 1000);
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    [...tag].forEach((character, index) =>
      header.setUint8(offset + index, character.charCodeAt(0)),
    );

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  writeTag(36, 'data');
  header.setUint32(40, sampleCount, true);

  const noteSampleCount = (NOTE_DURATION_MS * SAMPLE_RATE) / 1000;
  const melodySampleCount = noteSampleCount * NOTE_FREQUENCIES.length * NOTE_AMPLITUDES.length;
  const samples = bytes.subarray(HEADER_BYTE_COUNT);
  const { PI, sin } = Math;
  for (let index = 0; index < Math.min(sampleCount, melodySampleCount); index++) {
    const positionMs = (index * 1000) / SAMPLE_RATE;
    const phase = (2 * PI * selectForNote(NOTE_FREQUENCIES, positionMs) * index) / SAMPLE_RATE;
    samples[index] = 128 + 127 * getSampleAmplitude(positionMs) * sin(phase);
  }
  for (let offset = melodySampleCount; offset < sampleCount; offset += melodySampleCount) {
    samples.copyWithin(offset, 0, melodySampleCount);
  }
  return bytes;
}

/** The duration of a file that `createSampleAudio` produced. */
export function getSampleAudioDurationMs(bytes: Uint8Array): number {
  return ((bytes.length - HEADER_BYTE_COUNT) * 1000) / SAMPLE_RATE;
}
