import { openPreview, pressButton, waitForJournal } from './support/preview';

it('keeps a pending lock time over a reload', async () => {
  const page = await openPreview();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Lock time/);
  await page.getByRole('listbox', { name: 'Hour' }).press('ArrowDown');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  await page.reload();
  await waitForJournal(page);
  await pressButton(page, 'Settings');

  expect(await page.getByText(/^From tomorrow/).textContent()).toBe(
    'From tomorrow, your day locks at 9:00 pm.',
  );
});

it('shows the gate above an open dialog, which keeps its text', async () => {
  const page = await openPreview();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all entries');
  await page.getByRole('textbox').fill('DEL');

  await page.evaluate(() => {
    const { dependencies, services } = window.inkset;
    services.settings.updateSettings({ faceIdEnabled: true });
    dependencies.appLifecycle.setValue('background');
  });
  // Playwright clicks only an element that nothing covers.
  await page.getByText('Your journal is locked.').click();
  await page.evaluate(() => window.inkset.dependencies.appLifecycle.setValue('active'));
  await page.getByText('Your journal is locked.').waitFor({ state: 'detached' });

  expect(await page.getByRole('textbox').inputValue()).toBe('DEL');
});
