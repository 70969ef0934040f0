import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { pressButton, runAndFlush } from './renderApp';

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
