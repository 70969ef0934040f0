import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, type renderApp, runAndFlush } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function fireOnButton(name: string, eventName: string) {
  const button = await screen.findByRole('button', { name });
  await runAndFlush(() => fireEvent(button, eventName));
}

/** From Today. */
export async function openSquopeCamera() {
  await pressButton('New entry');
  await pressButton('Squope');
}

export async function holdRecordButton(app: App, seconds: number) {
  await fireOnButton('Record', 'pressIn');
  await app.advanceTime({ seconds });
}

export async function recordSquope(app: App, seconds: number) {
  await holdRecordButton(app, seconds);
  await fireOnButton('Stop recording', 'pressOut');
}
