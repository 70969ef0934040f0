import { openPreview, pressButton } from './support/preview';

describe('History', () => {
  it('goes to the previous month on a swipe, without choosing the day under the finger', async () => {
    const page = await openPreview();
    await pressButton(page, 'History');
    await page.getByRole('radio', { name: 'Tuesday 5 January' }).hover();

    await page.mouse.down();
    await page.mouse.move(330, 260, { steps: 8 });
    await page.mouse.up();

    await page.getByRole('button', { name: 'December 2026, choose a month' }).waitFor();
    expect(await page.getByRole('radio', { name: /December/, checked: true }).count()).toBe(0);
  });

  it('scrolls the timeline past its first page to the oldest entry', async () => {
    const page = await openPreview({ hasSampleJournal: true });
    await pressButton(page, 'History');
    await page.getByRole('radio', { name: 'Timeline' }).click();
    await page.getByRole('heading', { name: 'January 2027', exact: true }).hover();
    const oldestDate = page.getByRole('heading', { name: 'Saturday 10 January 2026' });

    while (!(await oldestDate.isVisible())) await page.mouse.wheel(0, 3000);

    expect(await page.getByRole('heading', { name: 'Sunday 10 January 2027' }).count()).toBe(0);
  });
});
