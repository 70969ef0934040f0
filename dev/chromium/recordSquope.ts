import type { Page } from 'playwright-core';

/** Holds the record button while the preview's clock jumps ahead by `durationSec`. */
export async function holdRecordButton(page: Page, durationSec: number): Promise<void> {
  await page.getByRole('button', { name: 'Record', exact: true, disabled: false }).hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await page.evaluate(
    (seconds) => window.inkset.dependencies.clock.advanceTime({ seconds }),
    durationSec,
  );
}

/** From the open Squope Camera to its review. */
export async function recordSquope(page: Page, durationSec: number): Promise<void> {
  await holdRecordButton(page, durationSec);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Use', exact: true }).waitFor();
}
