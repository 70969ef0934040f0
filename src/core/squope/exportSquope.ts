import { AppError } from '../errors';
import {
  createTemporaryPath,
  deleteTemporaryFiles,
  type MediaProcessingServices,
} from '../media/mediaProcessing';
import type { MediaProcessor } from '../platform/MediaProcessor';
import { type Clip, createSquopeComposition } from './geometry';

export interface ExportedSquope {
  /** A temporary file. */
  path: string;
  durationSec: number;
  split: boolean;
}

/** An interruption can ruin one half of a split recording, and the other is still worth keeping. */
async function listReadableClips(mediaProcessor: MediaProcessor, paths: string[]): Promise<Clip[]> {
  const results = await Promise.allSettled(
    paths.map(async (path) => ({ ...(await mediaProcessor.inspectVideo(path)), path })),
  );
  const clips = results.flatMap((result) =>
    result.status === 'fulfilled' && result.value.durationSec > 0 ? [result.value] : [],
  );
  if (clips.length === 0) {
    const message = `no readable video in paths ${paths.join(', ')}`;
    throw new AppError('RECORDING_UNREADABLE', message, { cause: results });
  }
  return clips;
}

/** Crops the clips to squares and joins them side by side. The clips are left unchanged. */
export async function exportSquope(
  { dependencies: { fileStore, mediaProcessor } }: MediaProcessingServices,
  clipPaths: string[],
  onProgress: (progress: number) => void = () => undefined,
): Promise<ExportedSquope> {
  const clips = await listReadableClips(mediaProcessor, clipPaths);
  const composition = createSquopeComposition(clips);
  const path = createTemporaryPath(fileStore, 'mp4');
  try {
    await mediaProcessor.exportVideo(composition, path, onProgress);
  } catch (error) {
    await deleteTemporaryFiles(fileStore, [path]);
    throw error;
  }
  return { path, durationSec: composition.durationSec, split: clips.length > 1 };
}
