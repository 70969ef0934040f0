import type { Page } from 'playwright-core';

export async function failReads(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.sqlite.setFailureMode('reads'));
}

/** Leaves every later query pending, which keeps a screen on its skeleton. */
export async function suspendQueries(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.inkset.services.database.query = () => new Promise(() => undefined);
  });
}

export async function deleteOnlyEntry(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { database, entries } = window.inkset.services;
    const [entry] = await database.query<{ id: string }>('SELECT id FROM entries');
    await entries.deleteEntry(entry!.id);
  });
}
