import { screen } from '@testing-library/react-native';

import { launchApp, renderApp, runAndFlush, writeEntryOnScreen } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const TEXT = 'Written above the clouds';

/** Each app has its own SQLite database. `screen` shows the one that was launched last. */
async function launchBothApps() {
  const phone = await renderApp();
  await runAndFlush(() => phone.device.cloud.updateState({ isOnline: false }));
  await writeEntryOnScreen(TEXT);
  await phone.advanceTime({ seconds: 5 });
  const { device } = await createTestServices({ cloudServer: phone.device.cloud.server });
  await launchApp(device);
  return phone;
}

it('shows an entry written in airplane mode on a second device after reconnecting', async () => {
  const phone = await launchBothApps();
  expect(screen.getByText(/^Nothing written today/)).toBeOnTheScreen();

  await runAndFlush(() => phone.device.cloud.updateState({ isOnline: true }));

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});
