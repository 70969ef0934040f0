import type { Services } from '../../src/core/services';
import type { PreviewDependencies } from './createPreviewDependencies';

/** What the Chromium tests, scenes and benchmarks control, as `window.inkset`. */
export interface PreviewHandle {
  dependencies: PreviewDependencies;
  /** Undefined until the journal has opened. */
  services: Services;
  loadSampleJournal(): Promise<void>;
  loadLargeJournal(entryCount: number): Promise<void>;
}

declare global {
  interface Window {
    inkset: PreviewHandle;
  }
}
