import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, writeEntryOnScreen } from '../support/renderApp';

it('shows a streak of 3 on the ring after writing on three days', async () => {
  const app = await renderApp({ now: '2027-01-08T12:00:00Z' });
  await writeEntryOnScreen('Friday');
  await app.advanceTime({ days: 1 });
  await writeEntryOnScreen('Saturday');
  await app.advanceTime({ days: 1 });
  await writeEntryOnScreen('Sunday');

  await pressButton(/until today locks/);

  expect(screen.getByRole('button', { name: '3 day streak' })).toBeOnTheScreen();
});
