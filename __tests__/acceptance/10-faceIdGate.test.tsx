import { act, screen, waitFor } from '@testing-library/react-native';

import type { PromptResponse } from '../../dev/fakeBiometrics';
import { getEditor, pressButton, renderApp, runAndFlush, typeInEditor } from '../support/renderApp';
import { writeTestEntry } from '../support/testServices';

const ENTRY_TEXT = 'Only for me';

async function renderLockedApp(launchResponse: PromptResponse = 'authenticate') {
  const app = await renderApp({
    async seed(services) {
      await writeTestEntry(services, ENTRY_TEXT);
      services.settings.updateSettings({ faceIdEnabled: true });
      services.device.biometrics.promptResponse.setValue(launchResponse);
    },
  });
  const { biometrics, privacyCover } = app.device;

  return {
    ...app,
    biometrics,
    privacyCover,
    setResponse: (response: PromptResponse) =>
      runAndFlush(() => biometrics.promptResponse.setValue(response)),
    async reopenApp() {
      await app.setLifecycleState('inactive');
      await app.setLifecycleState('background');
      await app.setLifecycleState('active');
    },
  };
}

const queryGate = () => screen.queryByRole('button', { name: 'Unlock' });

it('hides the journal after backgrounding until authentication succeeds', async () => {
  const { reopenApp, setResponse } = await renderLockedApp();
  await screen.findByText(ENTRY_TEXT);
  await setResponse('wait');

  await reopenApp();
  expect(queryGate()).toBeOnTheScreen();
  expect(screen.queryByText(ENTRY_TEXT)).toBeNull();

  await setResponse('authenticate');
  expect(queryGate()).toBeNull();
  expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
});

it('mounts no journal content at launch before authentication', async () => {
  await renderLockedApp('wait');

  expect(queryGate()).toBeOnTheScreen();
  expect(screen.queryByText('Today', { includeHiddenElements: true })).toBeNull();
});

it('keeps "Unlock" working after a cancelled prompt', async () => {
  const { setResponse } = await renderLockedApp('cancel');
  await setResponse('authenticate');

  await pressButton('Unlock');

  expect(await screen.findByText(ENTRY_TEXT)).toBeOnTheScreen();
});

it('explains a failed authentication', async () => {
  await renderLockedApp('fail');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm that it’s you/);
});

it('keeps the Composer mounted beneath the gate', async () => {
  const { reopenApp, setResponse } = await renderLockedApp();
  await pressButton('New entry');
  await typeInEditor('Half a thought');
  const editor = getEditor();
  await setResponse('wait');

  await reopenApp();
  await setResponse('authenticate');

  expect(getEditor() === editor).toBe(true);
});

it('covers the app while it is inactive, without the gate', async () => {
  const { privacyCover, setLifecycleState } = await renderLockedApp();

  await setLifecycleState('inactive');
  expect(privacyCover.isVisible.getValue()).toBe(true);
  expect(queryGate()).toBeNull();

  await setLifecycleState('active');
  await waitFor(() => expect(privacyCover.isVisible.getValue()).toBe(false));
});

it('hides the cover only after the gate has rendered, when the events arrive together', async () => {
  const { device, privacyCover, setResponse } = await renderLockedApp();
  await setResponse('cancel');
  const onCoverHidden = jest.fn(() => queryGate() !== null);
  privacyCover.isVisible.subscribe((isVisible) => isVisible || onCoverHidden());

  act(() => {
    device.appLifecycle.setValue('background');
    device.appLifecycle.setValue('active');
  });

  await waitFor(() => expect(onCoverHidden).toHaveBeenCalled());
  expect(onCoverHidden).toHaveNthReturnedWith(1, true);
});

it('opens with a notice on a device without a passcode', async () => {
  const { biometrics, reopenApp } = await renderLockedApp();
  biometrics.status.setValue('noPasscode');

  await reopenApp();

  expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/This device has no passcode/)).toBeOnTheScreen();
});

it('holds a pressed reminder until the app is unlocked', async () => {
  const { device, reopenApp, setResponse } = await renderLockedApp();
  await setResponse('wait');
  await reopenApp();

  await runAndFlush(device.reminders.pressReminder);
  expect(screen.queryByLabelText('Entry text', { includeHiddenElements: true })).toBeNull();

  await setResponse('authenticate');
  expect(await screen.findByLabelText('Entry text')).toBeOnTheScreen();
});
