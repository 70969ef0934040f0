import { AppError } from '../src/core/errors';
import type { Clock } from '../src/core/platform/Clock';
import type { MediaProcessor } from '../src/core/platform/MediaProcessor';
import { createObservable, type MutableObservable } from '../src/core/util/observable';

export type ExportBehavior = 'succeed' | 'slow' | 'fail';

export interface FakeMediaProcessor extends MediaProcessor {
  readonly exportBehavior: MutableObservable<ExportBehavior>;
}

export const SLOW_EXPORT_DELAY_MS = 10_000;

/** Adds controllable export failures and delays to `processor`, which does the work. */
export function createFakeMediaProcessor(
  clock: Clock,
  processor: MediaProcessor,
): FakeMediaProcessor {
  const exportBehavior = createObservable<ExportBehavior>('succeed');

  return {
    ...processor,
    exportBehavior,
    async exportVideo(composition, outputPath, onProgress) {
      if (exportBehavior.getValue() === 'slow') {
        onProgress(0.4);
        await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_EXPORT_DELAY_MS));
      }
      if (exportBehavior.getValue() === 'fail') {
        throw new AppError('EXPORT_FAILED', "exportBehavior is 'fail'");
      }
      await processor.exportVideo(composition, outputPath, onProgress);
    },
  };
}
