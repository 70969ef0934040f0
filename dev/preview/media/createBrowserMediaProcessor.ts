import { ALL_FORMATS, BufferSource, CanvasSink, Input, type InputVideoTrack } from 'mediabunny';

import { AppError } from '../../../src/core/errors';
import type { MediaProcessor, Size, VideoLayer } from '../../../src/core/platform/MediaProcessor';
import type { DevFileStore } from '../../fakeFileStore';
import { fitSize } from '../../stubMedia';
import { createCanvasContext, encodeCanvasAsJpeg } from './canvas';
import { decodeAudio, encodeMp4, listFrameTimes } from './mp4';

const SILENCE_DB = -160;

function measureLevelDb(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(10 * Math.log10(power), SILENCE_DB);
}

async function getVideoTrack(bytes: Uint8Array): Promise<InputVideoTrack> {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
  const track = await input.getPrimaryVideoTrack();
  if (track === null) throw new Error('The file has no video track');
  return track;
}

function decodeImage(bytes: Uint8Array): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([bytes.slice()]));
}

/** Crops and transforms a stored frame as an AVFoundation layer instruction does. */
function drawLayer(
  context: OffscreenCanvasRenderingContext2D,
  frame: CanvasImageSource,
  { cropRectangle: { x, y, width, height }, transform: { a, b, c, d, tx, ty } }: VideoLayer,
): void {
  context.setTransform(a, b, c, d, tx, ty);
  context.drawImage(frame, x, y, width, height, x, y, width, height);
}

/** Does the work of InksetMedia with WebCodecs and a canvas. */
export function createBrowserMediaProcessor(fileStore: DevFileStore): MediaProcessor {
  async function decodeFile<Result>(path: string, decode: (bytes: Uint8Array) => Promise<Result>) {
    const bytes = await fileStore.readBytes(path);
    try {
      return await decode(bytes);
    } catch (cause) {
      throw new AppError('MEDIA_UNREADABLE', `Cannot decode the file at path ${path}`, { cause });
    }
  }

  async function writeJpeg(image: CanvasImageSource & Size, outputPath: string, maxSidePx: number) {
    const size = fitSize(image, maxSidePx);
    const context = createCanvasContext(size);
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.drawImage(image, 0, 0, size.width, size.height);
    await fileStore.writeBytes(outputPath, await encodeCanvasAsJpeg(context.canvas));
    return size;
  }

  async function openLayer(layer: VideoLayer, durationSec: number) {
    const track = await decodeFile(layer.sourcePath, getVideoTrack);
    const sink = new CanvasSink(track, { rotation: 0, poolSize: 1 });
    return { layer, frames: sink.canvasesAtTimestamps(listFrameTimes(durationSec)) };
  }

  return {
    async inspectVideo(path) {
      const track = await decodeFile(path, getVideoTrack);
      const [a, b, , c, d, , tx, ty] = await track.getTransformationMatrix();
      return {
        durationSec: await track.computeDuration(),
        naturalSize: { width: await track.getCodedWidth(), height: await track.getCodedHeight() },
        preferredTransform: { a, b, c, d, tx, ty },
      };
    },
    async inspectAudio(path, maxLevelCount) {
      const audio = await decodeFile(path, decodeAudio);
      const samples = audio.getChannelData(0);
      const levelCount = Math.min(maxLevelCount, samples.length);
      const segmentLength = Math.floor(samples.length / levelCount);
      const levelsDb = Array.from({ length: levelCount }, (_, index) =>
        measureLevelDb(samples.subarray(index * segmentLength, (index + 1) * segmentLength)),
      );
      return { durationSec: audio.duration, levelsDb };
    },
    async exportVideo({ renderSize, durationSec, layers }, outputPath, onProgress) {
      const [firstLayer] = layers;
      if (firstLayer === undefined) throw new AppError('EXPORT_FAILED', 'layers is empty');
      const sources = await Promise.all(layers.map((layer) => openLayer(layer, durationSec)));
      const bytes = await encodeMp4({
        size: renderSize,
        durationSec,
        audio: await decodeFile(firstLayer.sourcePath, decodeAudio),
        async drawFrame(context, timeSec) {
          for (const { layer, frames } of sources) {
            const { value: frame } = await frames.next();
            if (frame) drawLayer(context, frame.canvas, layer);
          }
          onProgress(timeSec / durationSec);
        },
      });
      await Promise.all(sources.map(({ frames }) => frames.return()));
      await fileStore.writeBytes(outputPath, bytes);
    },
    async writePosterFrame(videoPath, outputPath, maxSidePx) {
      const frame = await decodeFile(videoPath, async (bytes) => {
        const track = await getVideoTrack(bytes);
        return new CanvasSink(track).getCanvas(await track.getFirstTimestamp());
      });
      if (frame === null) throw new AppError('MEDIA_UNREADABLE', `no frame in ${videoPath}`);
      await writeJpeg(frame.canvas, outputPath, maxSidePx);
    },
    encodeJpeg: async (sourcePath, outputPath, maxSidePx) =>
      writeJpeg(await decodeFile(sourcePath, decodeImage), outputPath, maxSidePx),
  };
}
