import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { listDayEntries } from '../../src/core/journal/entryRepository';
import { pressButton, renderApp, runAndFlush } from './renderApp';

export const BEFORE_LOCK = '2027-01-10T19:58:00Z';

export async function openComposer(now?: string) {
  const app = await renderApp({ now });
  await pressButton('New entry');
  const getStoredEntry = async () => (await listDayEntries(app.services.database, '2027-01-10'))[0];
  return { ...app, getStoredEntry };
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Emits what the native sheet emits for a swipe down. */
export function swipeSheetDown(eventName: 'dismissed' | 'nativeDismissCancelled') {
  const sheet = screen.UNSAFE_root.findAllByProps({ stackPresentation: 'formSheet' }).at(-1)!;
  return runAndFlush(() => fireEvent(sheet, eventName, { nativeEvent: { dismissCount: 1 } }));
}

/** From the Composer: opens the recorder and starts recording. */
export async function startVoiceNote() {
  await pressButton('Voice');
  await pressButton('Record');
}

/** Jest runs no layout, so this reports `width` to every view in `root` that asks for it. */
export function emitLayout(root: ReactTestInstance, width: number) {
  const views = root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height: 44 } } };
  return runAndFlush(() => views.forEach((view) => view.props.onLayout(event)));
}

export function getScrubber() {
  return screen.getByRole('slider', { name: 'Voice note position' });
}

export function typePlaceName(placeName: string) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText('Place name'), placeName));
}
