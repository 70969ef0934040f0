import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeInEditor, writeEntryOnScreen } from '../support/renderApp';

const now = '2027-01-10T19:58:00Z';

it('turns the open editor read-only at the lock', async () => {
  const app = await renderApp({ now });
  await pressButton('New entry');
  await typeInEditor('Last words');

  await app.advanceTo('2027-01-10T20:01:00Z');

  expect(screen.getByText('Locked.')).toBeOnTheScreen();
  expect(screen.getByText('Last words')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Entry text')).toBeNull();
});

it('shows the entry as locked and closes the day', async () => {
  const app = await renderApp({ now });
  await writeEntryOnScreen('Last words');

  await app.advanceTo('2027-01-10T20:01:00Z');

  expect(screen.getByRole('button', { name: 'Entry from 7:58 pm, Locked' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Today is closed' })).toBeDisabled();
});
