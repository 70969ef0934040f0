import type { Browser } from 'playwright-core';

import { launchChromium } from '../../../dev/chromium/launchChromium.mts';
import {
  openPreviewPage,
  type PreviewOptions,
  type PreviewPage,
} from '../../../dev/chromium/openPreviewPage';

export { pressButton, waitForJournal } from '../../../dev/chromium/openPreviewPage';

const openPages: (PreviewPage & { expectedWarning?: RegExp })[] = [];
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const consoleProblems = openPages
    .splice(0)
    .flatMap(({ consoleProblems, expectedWarning }) =>
      consoleProblems.filter((message) => !expectedWarning?.test(message)),
    );
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(consoleProblems).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the preview in an empty profile. An unexpected console warning fails the test. */
export async function openPreview(options: PreviewOptions = {}, expectedWarning?: RegExp) {
  const preview = await openPreviewPage(browser, process.env.PREVIEW_URL!, options);
  openPages.push({ ...preview, expectedWarning });
  return preview.page;
}
