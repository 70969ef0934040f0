import { openPreview, pressButton } from './support/preview';

it('uploads an entry that was written offline once the device reconnects', async () => {
  const page = await openPreview();
  await page.evaluate(() => window.inkset.dependencies.cloud.updateState({ isOnline: false }));
  await pressButton(page, 'New entry');
  await page.getByRole('textbox', { name: 'Entry text' }).fill('Written above the clouds');
  await pressButton(page, 'Done');
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^iCloud sync/ }).click();
  await pressButton(page, 'Sync now');
  await page.getByRole('heading', { name: 'You’re offline' }).waitFor();

  await page.evaluate(() => window.inkset.dependencies.cloud.updateState({ isOnline: true }));
  await page.getByRole('heading', { name: 'Your journal is in iCloud' }).waitFor();

  const payloads = await page.evaluate(() => {
    const zone = window.inkset.dependencies.cloud.server.getAccount().getZone();
    return zone.listRecordNames().map((name) => zone.getRecord(name)?.payload);
  });
  expect(payloads).toContainEqual(expect.stringContaining('Written above the clouds'));
});
