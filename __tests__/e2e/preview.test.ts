import { openPreview, pressButton, waitForJournal } from './support/preview';

describe('preview', () => {
  it('keeps the advanced clock over a reload', async () => {
    const page = await openPreview({ now: '2027-01-10T16:00:00Z' });
    await page.evaluate(() => window.inkset.dependencies.clock.advanceTime({ days: 2 }));

    await page.reload();
    await waitForJournal(page);

    expect(await page.evaluate(() => window.inkset.services.time.getTodayKey())).toBe('2027-01-12');
  });

  it('stays signed out of iCloud over a reload', async () => {
    const page = await openPreview();
    await page.evaluate(() =>
      window.inkset.dependencies.cloud.updateState({ accountStatus: 'noAccount' }),
    );

    await page.reload();
    await waitForJournal(page);

    const state = await page.evaluate(() => window.inkset.dependencies.cloud.getValue());
    expect(state.accountStatus).toBe('noAccount');
  });

  it('lets a second tab continue once the first one closes', async () => {
    const firstPage = await openPreview();
    const secondPage = await firstPage.context().newPage();
    await secondPage.goto(firstPage.url());
    await secondPage.getByText('Inkset is open in another tab.').waitFor();

    await firstPage.close();

    await secondPage.getByRole('button', { name: 'New entry' }).waitFor();
    expect(await secondPage.getByText('Inkset is open in another tab.').count()).toBe(0);
  });

  it('confines the app to the phone frame in a wide window', async () => {
    const page = await openPreview();
    await page.setViewportSize({ width: 1280, height: 900 });

    await page.reload();
    await pressButton(page, '+1 hour');

    const button = page.frameLocator('iframe').getByRole('button', { name: 'New entry' });
    expect((await button.boundingBox())?.width).toBe(350);
  });
});
