import { screen } from '@testing-library/react-native';

import { listDayEntries } from '../../src/core/journal/entryRepository';
import { pressButton, renderApp, writeEntryOnScreen } from '../support/renderApp';

it('saves 3 entries in one day after a Pro purchase', async () => {
  const { services } = await renderApp();
  await pressButton('Settings');
  await pressButton('Inkset Pro, Free plan');
  await screen.findByRole('radio', { name: /^Yearly/ });
  await pressButton('Buy');
  await pressButton('Done');
  await pressButton('Back');

  for (const text of ['first', 'second', 'third']) await writeEntryOnScreen(text);

  const entries = await listDayEntries(services.database, '2027-01-10');
  expect(entries.map(({ plainText }) => plainText).sort()).toEqual(['first', 'second', 'third']);
  expect(await screen.findAllByRole('button', { name: /^Entry from/ })).toHaveLength(3);
});
