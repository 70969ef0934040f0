import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressButton, renderApp, runAndFlush } from '../support/renderApp';
import { createTestDevice, createTestServices, writeTestEntry } from '../support/testServices';

describe('startup', () => {
  it.each([
    ['the schema version', /user_version/],
    ['the day', /FROM day_records/],
    ["today's entries", /SELECT entries\.\*/],
  ])('offers Retry and loses nothing when reading %s fails', async (_name, failurePattern) => {
    const services = await createTestServices();
    await writeTestEntry(services, 'Still here');
    services.device.sqlite.setFailurePattern(failurePattern);
    await launchApp(services.device);
    services.device.sqlite.setFailurePattern(null);

    await runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]));

    expect(screen.getByText('Still here')).toBeOnTheScreen();
  });

  it('recovers from a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp();
    jest.spyOn(app.clock, 'getMonotonicTime').mockImplementation(() => {
      throw new Error('simulated failure');
    });
    await pressButton(/until today locks/);
    jest.mocked(app.clock.getMonotonicTime).mockRestore();

    await pressButton('Reopen journal');

    expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('onboarding', () => {
  const launchAt2100 = () => launchApp(createTestDevice({ now: '2027-01-10T21:00:00Z' }));

  it('warns that the default lock time has passed', async () => {
    await launchAt2100();

    expect(screen.getByText(/^8:00 pm has already passed today/)).toBeOnTheScreen();
  });

  it('closes today with a lock time that has passed', async () => {
    await launchAt2100();

    await pressButton('Continue');
    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Today is closed' })).toBeDisabled();
  });

  it('applies a later lock time at once', async () => {
    await launchAt2100();
    await runAndFlush(() => fireEvent.changeText(screen.getByDisplayValue('20:00'), '23:00'));

    await pressButton('Continue');
    await pressButton('Not now');

    expect(screen.getByText('02:00')).toBeOnTheScreen();
  });

  it('sets a reminder of 60 minutes when notifications are allowed', async () => {
    const app = await launchApp();

    await pressButton('Continue');
    await pressButton('Allow notifications');

    expect(app.services.settings.getValue().reminderOffsetMin).toBe(60);
  });
});
