import { v4 as createUuid } from 'uuid';

import type { FileStore } from '../platform/FileStore';
import type { MediaProcessor } from '../platform/MediaProcessor';
import type { MediaService } from './mediaService';

/** The part of the services that turns a picked, recorded or imported file into stored media. */
export interface MediaProcessingServices {
  dependencies: { fileStore: FileStore; mediaProcessor: MediaProcessor };
  media: MediaService;
}

export function createTemporaryPath(fileStore: FileStore, extension: string): string {
  return `${fileStore.temporaryDirectory}/${createUuid()}.${extension}`;
}

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Never rejects: the system purges a temporary file that could not be deleted. */
export async function deleteTemporaryFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deletePath(path)));
}
