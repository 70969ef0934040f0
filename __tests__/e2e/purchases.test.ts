import { openPreview, pressButton, waitForJournal } from './support/preview';

describe('purchases', () => {
  it('keeps Pro over a reload', async () => {
    const page = await openPreview();
    await pressButton(page, 'Settings');
    await pressButton(page, 'Inkset Pro, Free plan');
    await pressButton(page, 'Buy');
    await page.getByRole('button', { name: 'Manage subscription' }).waitFor();

    await page.reload();
    await waitForJournal(page);
    await pressButton(page, 'Settings');

    const row = page.getByRole('button', { name: /^Inkset Pro/ });
    expect(await row.getAttribute('aria-label')).toBe('Inkset Pro, Active');
  });

  it('buys one pack on a double click', async () => {
    const page = await openPreview();
    await pressButton(page, 'Settings');
    await pressButton(page, 'Unlock credits, 0');

    await page.getByRole('button', { name: 'Buy 1 credit for $0.99' }).dblclick({ delay: 60 });

    await page.getByRole('button', { name: 'Choose a pack' }).waitFor();
    const storeState = await page.evaluate(() =>
      window.inkset.dependencies.billing.state.getValue(),
    );
    expect(storeState.transactions).toHaveLength(1);
  });
});
