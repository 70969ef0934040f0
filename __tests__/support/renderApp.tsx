import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Duration } from 'date-fns';
import { Animated } from 'react-native';

import { createFakeViews } from '../../dev/createFakeViews';
import { createFakeViewCapture } from '../../dev/fakeViewCapture';
import type { NodeDevice } from '../../dev/node/createNodeDevice';
import { App } from '../../src/app/App';
import type { AppLifecycleState } from '../../src/core/platform/AppLifecycle';
import type { Services } from '../../src/core/services';
import { flushPromises, registerCleanup } from './cleanup';
import { createTestDevice, createTestServices, type TestOptions } from './testServices';

// A dialog's opening animation would otherwise update it on real timers, outside `act`.
const { timing } = Animated;
jest
  .spyOn(Animated, 'timing')
  .mockImplementation((value, config) => timing(value, { ...config, duration: 0 }));

interface RenderOptions extends TestOptions {
  /** Prepares the journal before the app launches. */
  seed?(services: Awaited<ReturnType<typeof createTestServices>>): Promise<unknown>;
}

/** Runs `action`, then lets the database work and the renders that it causes finish. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // A render can start a query, whose result renders again.
  await act(flushPromises);
  await act(flushPromises);
}

/** Renders the app on `device` as it is: a new device shows Onboarding. */
export async function launchApp(device: NodeDevice = createTestDevice()) {
  const viewCapture = createFakeViewCapture(device.fileStore);
  const onReady = jest.fn<void, [Services]>();
  const { unmount } = render(
    <App dependencies={device} views={createFakeViews(viewCapture)} onReady={onReady} />,
  );
  registerCleanup(unmount);
  await runAndFlush();
  return {
    device,
    clock: device.clock,
    viewCapture,
    unmount,
    get services() {
      return onReady.mock.lastCall![0];
    },
    advanceTime: (duration: Duration | number) =>
      runAndFlush(() => device.clock.advanceTime(duration)),
    advanceTo: (isoTime: string) => runAndFlush(() => device.clock.advanceTo(isoTime)),
    setLifecycleState: (state: AppLifecycleState) =>
      runAndFlush(() => device.appLifecycle.setValue(state)),
  };
}

/** Renders the app for a user who has completed onboarding. */
export async function renderApp(options: RenderOptions = {}) {
  const services = await createTestServices(options);
  await options.seed?.(services);
  return launchApp(services.device);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await runAndFlush(() => fireEvent.press(button));
}

export function getEditor() {
  return screen.getByLabelText('Entry text');
}

/** Emits what the native editor emits when its content becomes `paragraphHtml`. */
export async function typeInEditor(paragraphHtml: string) {
  const editor = await waitFor(getEditor);
  const value = `<html>\n<p>${paragraphHtml}</p>\n</html>`;
  await runAndFlush(() => fireEvent(editor, 'changeHtml', { nativeEvent: { value } }));
}

/** From Today: New entry, type, Done. */
export async function writeEntryOnScreen(text: string) {
  await pressButton('New entry');
  await typeInEditor(text);
  await pressButton('Done');
}
