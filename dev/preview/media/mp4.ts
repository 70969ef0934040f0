import {
  AudioBufferSource,
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  QUALITY_HIGH,
  QUALITY_LOW,
  type Rotation,
} from 'mediabunny';

import type { Size } from '../../../src/core/platform/MediaProcessor';
import { createCanvasContext } from './canvas';

/** Low, because the browser encodes in software. */
const FRAME_RATE = 12;
const OPUS_SAMPLE_RATE = 48_000;

interface Mp4Options {
  size: Size;
  rotation?: Rotation;
  durationSec: number;
  audio: AudioBuffer;
  drawFrame(context: OffscreenCanvasRenderingContext2D, timeSec: number): Promise<void> | void;
}

export function listFrameTimes(durationSec: number): number[] {
  const frameCount = Math.max(1, Math.round(durationSec * FRAME_RATE));
  return Array.from({ length: frameCount }, (_, index) => index / FRAME_RATE);
}

export function decodeAudio(bytes: Uint8Array): Promise<AudioBuffer> {
  // decodeAudioData detaches its argument.
  return new OfflineAudioContext(1, 1, OPUS_SAMPLE_RATE).decodeAudioData(bytes.slice().buffer);
}

/** Encodes H.264 and Opus; Chromium on Linux has no AAC encoder. */
export async function encodeMp4(options: Mp4Options): Promise<Uint8Array> {
  const context = createCanvasContext(options.size);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const videoSource = new CanvasSource(context.canvas, { codec: 'avc', quality: QUALITY_HIGH });
  const audioSource = new AudioBufferSource({ codec: 'opus', quality: QUALITY_LOW });
  output.addVideoTrack(videoSource, { rotation: options.rotation, frameRate: FRAME_RATE });
  output.addAudioTrack(audioSource);

  await output.start();
  await audioSource.add(options.audio);
  audioSource.close();
  for (const timeSec of listFrameTimes(options.durationSec)) {
    await options.drawFrame(context, timeSec);
    await videoSource.add(timeSec, 1 / FRAME_RATE);
  }
  await output.finalize();
  if (target.buffer === null) throw new Error('The finalized MP4 output has no buffer');
  return new Uint8Array(target.buffer);
}
