import { screen } from '@testing-library/react-native';

import { listDayEntries } from '../../src/core/journal/entryRepository';
import { pressButton, renderApp, writeEntryOnScreen } from '../support/renderApp';

it('opens the Paywall in place of a third free entry', async () => {
  const { services } = await renderApp();
  await writeEntryOnScreen('first');
  await writeEntryOnScreen('second');

  await pressButton('New entry');

  expect(
    await screen.findByRole('heading', { name: 'Some days need more than two.' }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Entry text')).not.toBeOnTheScreen();
  expect(await listDayEntries(services.database, '2027-01-10')).toHaveLength(2);
});
