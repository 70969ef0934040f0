import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../../dev/chromium/openPreviewPage';

/** A `*.scenes.ts` file exports `scenes: Scene[]`. */
export interface Scene extends PreviewOptions {
  /** The start of each file name, in kebab case. */
  name: string;
  /** Brings the app to the state to capture, and resolves when that state is visible. */
  prepare?(page: Page): Promise<unknown>;
}
