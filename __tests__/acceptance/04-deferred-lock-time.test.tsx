import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, runAndFlush } from '../support/renderApp';

async function changeLockTimeTo2300() {
  const app = await renderApp({ now: '2027-01-10T19:00:00Z' });
  await pressButton('Settings');
  await pressButton(/^Lock time/);
  await runAndFlush(() => fireEvent.changeText(screen.getByDisplayValue('20:00'), '23:00'));
  await pressButton('Save');
  await pressButton('Back');
  return app;
}

it('still locks today at 20:00', async () => {
  const app = await changeLockTimeTo2300();

  await app.advanceTo('2027-01-10T20:00:00Z');

  expect(screen.getByRole('button', { name: 'Today is closed' })).toBeDisabled();
});

it('locks tomorrow at 23:00', async () => {
  const app = await changeLockTimeTo2300();

  await app.advanceTo('2027-01-11T22:00:00Z');

  expect(screen.getByText('Nothing written today — it locks at 11:00 pm.')).toBeOnTheScreen();
});
