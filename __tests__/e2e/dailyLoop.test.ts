import { openPreview, pressButton, waitForJournal } from './support/preview';

const LITERAL_TEXT = '<b> &amp; 🌒 שלום  two spaces';

async function openComposer(page) {
  await pressButton(page, 'New entry');
  await page.getByRole('textbox').click();
}

function readBody(page) {
  return page.evaluate(async () => {
    const [row] = await window.inkset.services.database.query('SELECT body_rich FROM entries');
    return JSON.parse(row.body_rich);
  });
}

it('onboards, writes, reloads, and finds the entry locked and intact in History', async () => {
  const page = await openPreview({ isOnboarded: false });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
  await openComposer(page);
  await page.keyboard.type(`${LITERAL_TEXT} `);
  await page.getByRole('switch', { name: 'Bold' }).click();
  await page.getByRole('switch', { name: 'Bold', checked: true }).waitFor();
  await page.keyboard.type('strong');
  await page.getByText('Saved').waitFor();

  await page.reload();
  await waitForJournal(page);
  await page.evaluate(() => window.inkset.dependencies.clock.advanceTo('2027-01-10T20:01:00Z'));
  await page.getByRole('button', { name: 'Today is closed' }).waitFor();
  await pressButton(page, 'History');
  await page.getByRole('button', { name: /^Entry from .*, Locked$/ }).click();
  await page.getByText('Locked at 8:00 pm').waitFor();

  const visibleText = page.getByText('strong', { exact: true }).filter({ visible: true });
  expect(await visibleText.locator('..').textContent()).toBe(`${LITERAL_TEXT} strong`);
  expect(await visibleText.evaluate((span) => getComputedStyle(span).fontWeight)).toBe('700');
});

it('keeps spaces and empty lines when an entry is edited again', async () => {
  const page = await openPreview();
  await openComposer(page);
  await page.keyboard.type(`  ${LITERAL_TEXT}\n\nend `);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /^Entry from/ }).click();
  await pressButton(page, 'Edit');
  await page.getByRole('textbox').getByText('end').click();
  await page.keyboard.press('Control+End');

  await page.keyboard.type('more');
  await pressButton(page, 'Done');
  await page.getByRole('textbox').waitFor({ state: 'detached' });

  expect(await readBody(page)).toEqual([{ text: `  ${LITERAL_TEXT}\n\nend more`, marks: [] }]);
});

it('keeps the text of a pasted heading, link and list', async () => {
  const page = await openPreview();
  await openComposer(page);

  await page.getByRole('textbox').evaluate((editor) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<h2>Plan</h2><p>See <a href="https://example.com">the map</a></p><ul><li>tea</li></ul>',
    );
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await page.getByText('Saved').waitFor();

  expect(await readBody(page)).toEqual([{ text: 'Plan\nSee the map\n• tea', marks: [] }]);
});
