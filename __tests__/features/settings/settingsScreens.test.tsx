import { fireEvent, screen } from '@testing-library/react-native';

import { getTotalEntryCount } from '../../../src/core/journal/dayRepository';
import { getEditor, pressButton, renderApp, runAndFlush } from '../../support/renderApp';
import { seedEntry, writeTestEntry } from '../../support/testServices';

type RenderOptions = Parameters<typeof renderApp>[0];

async function renderSettings(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(field, text));
}

const selectChoice = (name: string) =>
  runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name })));

describe('lock time', () => {
  it('shows a saved change as pending beside the current time', async () => {
    await renderSettings();
    await pressButton('Lock time, 8:00 pm');

    await enterText('Lock time', '23:00');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Lock time, 8:00 pm' })).toBeOnTheScreen();
    expect(screen.getByText('From tomorrow, your day locks at 11:00 pm.')).toBeOnTheScreen();
  });

  it('cancels a pending change', async () => {
    await renderSettings({ seed: ({ lockTime }) => lockTime.changeLockTime(23 * 60) });
    await pressButton('Lock time, 8:00 pm');

    await pressButton('Keep 8:00 pm');

    expect(screen.queryByText(/From tomorrow/)).toBeNull();
  });

  it('explains a time before noon, and 00:00, but not noon', async () => {
    await renderSettings();
    await pressButton('Lock time, 8:00 pm');

    await enterText('Lock time', '11:59');
    expect(screen.getByRole('alert')).toHaveTextContent(/only between midnight and 11:59 am/);
    await enterText('Lock time', '00:00');
    expect(screen.getByRole('alert')).toHaveTextContent(/stays open until its very end/);
    await enterText('Lock time', '12:00');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the chosen time on screen when saving fails', async () => {
    const { device } = await renderSettings();
    await pressButton('Lock time, 8:00 pm');
    await enterText('Lock time', '23:00');
    device.sqlite.setFailurePattern(/REPLACE INTO journal_values/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lock time')).toHaveDisplayValue('23:00');
  });
});

describe('Face ID', () => {
  it('turns on after authentication', async () => {
    const { device } = await renderSettings();

    await runAndFlush(() => fireEvent(screen.getByLabelText('Face ID'), 'valueChange', true));

    expect(device.biometrics.promptCount.getValue()).toBe(1);
    expect(screen.getByRole('switch', { name: 'Face ID' })).toBeChecked();
  });

  it('moves the switch back after a cancelled prompt', async () => {
    const { device } = await renderSettings();
    device.biometrics.promptResponse.setValue('cancel');

    await runAndFlush(() => fireEvent(screen.getByLabelText('Face ID'), 'valueChange', true));

    expect(screen.getByRole('switch', { name: 'Face ID' })).not.toBeChecked();
  });

  it('is disabled, with the reason, until the user enrolls', async () => {
    const { device, setLifecycleState } = await renderSettings({
      seed: async (services) => services.device.biometrics.status.setValue('notEnrolled'),
    });
    expect(screen.getByText('Set up Face ID in the Settings app first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Face ID')).toHaveProp('disabled', true);

    await setLifecycleState('background');
    device.biometrics.status.setValue('enrolled');
    await setLifecycleState('active');

    expect(screen.getByLabelText('Face ID')).toHaveProp('disabled', false);
  });

  it('is called Touch ID on a device with that sensor', async () => {
    await renderSettings({
      seed: async ({ device }) => device.biometrics.kind.setValue('touchId'),
    });

    expect(screen.getByRole('switch', { name: 'Touch ID' })).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  it('shows the chosen offset in the hub', async () => {
    await renderSettings();
    await pressButton('Reminder, Off');

    await selectChoice('2 hours before');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Reminder, 2 hours before' })).toBeOnTheScreen();
  });

  it('stays off and links to the system settings when the permission is refused', async () => {
    const { device } = await renderSettings();
    device.reminders.promptResponse.setValue('denied');
    await pressButton('Reminder, Off');

    await selectChoice('1 hour before');
    await pressButton('Open Settings');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  it('asks for the permission again after a restore on a new device', async () => {
    const { device } = await renderSettings({
      seed: async ({ settings }) => settings.updateSettings({ reminderOffsetMin: 30 }),
    });

    await pressButton('Reminder, Needs attention');
    await pressButton('Allow');

    expect(device.reminders.scheduled.getValue()).toHaveLength(30);
  });

  it('offers Retry when scheduling fails', async () => {
    const { device } = await renderSettings();
    device.reminders.isFailing.setValue(true);
    await pressButton('Reminder, Off');
    await selectChoice('1 hour before');

    device.reminders.isFailing.setValue(false);
    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(device.reminders.scheduled.getValue()).toHaveLength(30);
  });

  it('opens the Composer for the press that launched the app', async () => {
    await renderApp({ seed: async ({ device }) => device.reminders.pressReminder() });

    expect(await screen.findByLabelText('Entry text')).toBeOnTheScreen();
  });

  it('opens no Composer when pressed at 20:05', async () => {
    const { device } = await renderApp({ now: '2027-01-10T20:05Z' });

    await runAndFlush(device.reminders.pressReminder);

    expect(screen.getByRole('alert')).toHaveTextContent(/Today is closed/);
    expect(screen.queryByLabelText('Entry text')).toBeNull();
  });

  it('leaves an open Composer as it is', async () => {
    const { device } = await renderApp();
    await pressButton('New entry');
    const editor = getEditor();

    await runAndFlush(device.reminders.pressReminder);

    expect(getEditor() === editor).toBe(true);
  });
});

describe('delete all entries', () => {
  async function openDialog() {
    const app = await renderSettings({
      async seed(services) {
        await seedEntry(services, '2027-01-09T09:00Z');
        await writeTestEntry(services, 'Written today');
      },
    });
    await pressButton('Delete all entries');
    return app;
  }

  it('stays disabled for any text but DELETE', async () => {
    await openDialog();

    await enterText('Type DELETE to confirm', 'delete');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('erases open and locked entries', async () => {
    const { services } = await openDialog();

    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(screen.getByText('All entries deleted.')).toBeOnTheScreen();
    expect(await getTotalEntryCount(services.database)).toBe(0);
  });

  it('stays open with the error when the log could not be purged', async () => {
    const { device } = await openDialog();
    device.sqlite.setFailurePattern(/VACUUM/);

    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Deleting didn’t finish/);
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });
});

it('stores the chosen appearance', async () => {
  const { services } = await renderSettings();
  await pressButton('Appearance, Automatic');

  await selectChoice('Dark');

  expect(services.settings.getValue().appearance).toBe('dark');
});

describe('about', () => {
  it('shows the version', async () => {
    await renderSettings();

    await pressButton('About');

    expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', 'What we collect'],
    ['Terms', 'Unlock credits'],
  ])('opens %s', async (rowName, expectedHeading) => {
    await renderSettings();
    await pressButton('About');

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it("opens a font's license text", async () => {
    await renderSettings();
    await pressButton('About');
    await pressButton('Licenses');

    await pressButton('Newsreader, OFL-1.1');

    expect(screen.getByText(/The Newsreader Project Authors/)).toBeOnTheScreen();
  });
});
