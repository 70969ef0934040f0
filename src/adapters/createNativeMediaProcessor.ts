import { AppError, type ErrorCode } from '../core/errors';
import type { MediaProcessor } from '../core/platform/MediaProcessor';
import NativeInksetMedia from './specs/NativeInksetMedia';

const ERROR_CODES: Record<string, ErrorCode> = {
  disk_full: 'DISK_FULL',
  file_missing: 'FILE_MISSING',
};

async function translateRejection<Result>(
  operation: Promise<Result>,
  description: string,
  defaultCode: ErrorCode = 'MEDIA_UNREADABLE',
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    const nativeCode = cause instanceof Error && 'code' in cause ? String(cause.code) : 'unknown';
    const message = `${description} failed with code ${nativeCode}`;
    throw new AppError(ERROR_CODES[nativeCode] ?? defaultCode, message, { cause });
  }
}

export function createNativeMediaProcessor(): MediaProcessor {
  return {
    inspectVideo: (path) =>
      translateRejection(NativeInksetMedia.inspectVideo(path), `inspectVideo ${path}`),
    inspectAudio: (path, maxLevelCount) =>
      translateRejection(
        NativeInksetMedia.inspectAudio(path, maxLevelCount),
        `inspectAudio ${path}`,
      ),
    async exportVideo(composition, outputPath, onProgress) {
      const subscription = NativeInksetMedia.onExportProgress((event) => {
        if (event.outputPath === outputPath) onProgress(event.progress);
      });
      try {
        const operation = NativeInksetMedia.exportVideo(JSON.stringify(composition), outputPath);
        await translateRejection(operation, `exportVideo to ${outputPath}`, 'EXPORT_FAILED');
      } finally {
        subscription.remove();
      }
    },
    writePosterFrame: (videoPath, outputPath, maxSidePx) =>
      translateRejection(
        NativeInksetMedia.writePosterFrame(videoPath, outputPath, maxSidePx),
        `writePosterFrame ${videoPath}`,
      ),
    encodeJpeg: (sourcePath, outputPath, maxSidePx) =>
      translateRejection(
        NativeInksetMedia.encodeJpeg(sourcePath, outputPath, maxSidePx),
        `encodeJpeg ${sourcePath}`,
      ),
  };
}
