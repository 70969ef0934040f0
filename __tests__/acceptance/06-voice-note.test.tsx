import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { emitLayout, getScrubber, startVoiceNote } from '../support/attachments';
import { pressButton, renderApp } from '../support/renderApp';

async function recordTenSeconds() {
  const app = await renderApp();
  app.device.permissions.setStatus('microphone', 'granted');
  await pressButton('New entry');
  await startVoiceNote();
  await app.advanceTime(10_020);
  await pressButton('Stop and save');
  return app;
}

it('shows the waveform of a ten-second recording in the entry', async () => {
  await recordTenSeconds();

  await emitLayout(getScrubber(), 240);

  const pathData = getScrubber()
    .findAllByType(Path)
    .map((path) => path.props.d);
  const barLengths = new Set(pathData.join('').match(/v[\d.]+/g));
  expect(barLengths.size).toBeGreaterThan(10);
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:10' });
});

it('plays a ten-second recording for about ten seconds', async () => {
  const app = await recordTenSeconds();

  await pressButton('Play voice note');
  await app.advanceTime(9900);
  expect(screen.getByRole('button', { name: 'Pause voice note' })).toBeOnTheScreen();

  await app.advanceTime(200);
  expect(screen.getByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
});
