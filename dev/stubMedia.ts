import { AppError } from '../src/core/errors';
import type { MediaProcessor, Size, VideoInfo } from '../src/core/platform/MediaProcessor';
import { getDisplaySize } from '../src/core/squope/geometry';
import type { DevFileStore } from './fakeFileStore';

interface StubImage extends Size {
  kind: 'image';
  format: 'jpeg' | 'heic' | 'png' | 'gif';
  hasGps: boolean;
}

interface StubVideo extends VideoInfo {
  kind: 'video';
  /** What the picture shows, from left to right. */
  subjects: string[];
}

interface StubAudio {
  kind: 'audio';
  durationSec: number;
}

/** Node has no codecs, so in Jest a media file holds a JSON description of itself. */
export type StubMedia = StubImage | StubVideo | StubAudio;

const IDENTITY_TRANSFORM = { a: 1, b: 0, c: 0, d: 1, tx: 0, ty: 0 };

/** Real files are recognized by their signature and given these nominal properties. */
const REAL_FILE_TYPES: [RegExp, StubMedia][] = [
  [
    /^(\xff\xd8\xff|\x89PNG|GIF8|[^]{4}ftyphei)/,
    { kind: 'image', format: 'jpeg', width: 640, height: 480, hasGps: false },
  ],
  [/^(RIFF|ID3|[^]{4}ftypM4A)/, { kind: 'audio', durationSec: 3 }],
  [
    /^[^]{4}ftyp/,
    {
      kind: 'video',
      durationSec: 3,
      naturalSize: { width: 640, height: 360 },
      preferredTransform: IDENTITY_TRANSFORM,
      subjects: [],
    },
  ],
];

export function encodeStubMedia(media: StubMedia): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(media));
}

export async function readStubMedia<Kind extends StubMedia['kind']>(
  fileStore: DevFileStore,
  path: string,
  kind: Kind,
): Promise<Extract<StubMedia, { kind: Kind }>> {
  const bytes = await fileStore.readBytes(path);
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  const media: StubMedia | undefined = header.startsWith('{"kind"')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : REAL_FILE_TYPES.find(([signature]) => signature.test(header))?.[1];
  if (media?.kind !== kind) throw new AppError('MEDIA_UNREADABLE', `no ${kind} at path ${path}`);
  return media as Extract<StubMedia, { kind: Kind }>;
}

/** Scales `size` down until its long side is at most `maxSidePx`. */
export function fitSize({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function createStubMediaProcessor(fileStore: DevFileStore): MediaProcessor {
  async function writeJpeg(outputPath: string, sourceSize: Size, maxSidePx: number) {
    const size = fitSize(sourceSize, maxSidePx);
    const bytes = encodeStubMedia({ kind: 'image', format: 'jpeg', hasGps: false, ...size });
    await fileStore.writeBytes(outputPath, bytes);
    return size;
  }

  return {
    inspectVideo: (path) => readStubMedia(fileStore, path, 'video'),
    async inspectAudio(path, maxLevelCount) {
      const { durationSec } = await readStubMedia(fileStore, path, 'audio');
      const levelsDb = Array.from({ length: maxLevelCount }, (_, index) => -6 - (index % 7) * 5);
      return { durationSec, levelsDb };
    },
    async exportVideo({ renderSize, durationSec, layers }, outputPath, onProgress) {
      const sources = await Promise.all(
        layers.map(({ sourcePath }) => readStubMedia(fileStore, sourcePath, 'video')),
      );
      onProgress(0.5);
      const bytes = encodeStubMedia({
        kind: 'video',
        durationSec,
        naturalSize: renderSize,
        preferredTransform: IDENTITY_TRANSFORM,
        subjects: sources.flatMap(({ subjects }) => subjects),
      });
      await fileStore.writeBytes(outputPath, bytes);
    },
    async writePosterFrame(videoPath, outputPath, maxSidePx) {
      const video = await readStubMedia(fileStore, videoPath, 'video');
      await writeJpeg(outputPath, getDisplaySize(video), maxSidePx);
    },
    encodeJpeg: async (sourcePath, outputPath, maxSidePx) =>
      writeJpeg(outputPath, await readStubMedia(fileStore, sourcePath, 'image'), maxSidePx),
  };
}
