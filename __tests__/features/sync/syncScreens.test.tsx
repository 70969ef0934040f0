import { screen } from '@testing-library/react-native';

import { createFakeSecondDevice } from '../../../dev/fakeSecondDevice';
import { listDayEntries } from '../../../src/core/journal/entryRepository';
import {
  launchApp,
  pressButton,
  renderApp,
  runAndFlush,
  typeInEditor,
  writeEntryOnScreen,
} from '../../support/renderApp';
import { createDevicePair, seedPhotoEntry, syncDevices } from '../../support/syncDevices';
import { createBody } from '../../support/testServices';

type App = Awaited<ReturnType<typeof renderApp>>;

function updateCloud({ device }: App, state: Parameters<App['device']['cloud']['updateState']>[0]) {
  return runAndFlush(() => device.cloud.updateState(state));
}

async function openSyncScreen() {
  await pressButton('Settings');
  await pressButton(/^iCloud sync/);
}

describe('status', () => {
  it('shows when the journal last synced', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await pressButton('iCloud sync, Up to date');
    await app.advanceTime({ minutes: 5 });

    await pressButton('Sync now');

    expect(screen.getByRole('heading', { name: 'Your journal is in iCloud' })).toBeOnTheScreen();
    expect(screen.getByText('Today, 3:05 pm')).toBeOnTheScreen();
  });

  it('counts the entries that wait while offline, without a banner', async () => {
    const app = await renderApp();
    await updateCloud(app, { isOnline: false });
    await writeEntryOnScreen('waiting');
    await app.advanceTime({ seconds: 3 });
    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();

    await openSyncScreen();

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it('shows the progress of a first sync', async () => {
    const app = await renderApp();
    const { cloud } = app.device;
    await openSyncScreen();
    cloud.server.limits.pageSize = 3;
    cloud.interceptRequests((_request, send) => {
      cloud.interceptRequests(() => new Promise(() => undefined));
      send();
    });

    await runAndFlush(() => createFakeSecondDevice(cloud, app.services).writePastEntries(5));

    expect(screen.getByText(/^\d items received so far$/)).toBeOnTheScreen();
  });
});

describe('banners', () => {
  it('says that sync is off until the user signs in', async () => {
    const app = await renderApp();
    await updateCloud(app, { accountStatus: 'noAccount' });
    expect(screen.getByText('Sync off — sign in to iCloud')).toBeOnTheScreen();

    await updateCloud(app, { accountStatus: 'available' });

    expect(screen.queryByText('Sync off — sign in to iCloud')).toBeNull();
  });

  it('says that iCloud storage is full', async () => {
    const app = await renderApp();
    app.device.cloud.server.limits.isStorageFull = true;

    await writeEntryOnScreen('too much');
    await app.advanceTime({ seconds: 3 });

    expect(screen.getByText('iCloud storage is full. Sync is paused.')).toBeOnTheScreen();
  });

  it('warns in the Credits Store while sync is off', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await pressButton(/^Unlock credits/);
    expect(screen.queryByText(/credits stay on this device/)).toBeNull();

    await updateCloud(app, { accountStatus: 'noAccount' });

    expect(screen.getByText(/credits stay on this device/)).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('syncs with another account only after the user agrees', async () => {
    const app = await renderApp();
    await updateCloud(app, { accountId: 'other' });
    await pressButton('Review');

    await pressButton('Sync with this account');

    expect(screen.getByRole('heading', { name: 'Your journal is in iCloud' })).toBeOnTheScreen();
  });

  it('stops asking on Today when the user keeps sync paused', async () => {
    const app = await renderApp();
    app.device.cloud.server.getAccount().deleteData();
    await runAndFlush(app.services.sync.syncNow);
    await pressButton('Review');

    await pressButton('Keep sync paused');

    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
    await openSyncScreen();
    expect(screen.getByRole('button', { name: 'Upload my journal again' })).toBeOnTheScreen();
  });
});

describe('remote changes', () => {
  it('keeps the text being typed, and shows the remote edit as an other version', async () => {
    const app = await renderApp();
    await pressButton('New entry');
    await typeInEditor('Mine');
    await app.advanceTime({ seconds: 2 });
    await typeInEditor('Mine, unsaved');

    await runAndFlush(() =>
      createFakeSecondDevice(app.device.cloud, app.services).editLatestEntry('Theirs', false),
    );
    await pressButton('Done');

    expect(await listDayEntries(app.services.database, '2027-01-10')).toMatchObject([
      { plainText: 'Mine, unsaved', otherVersions: [{ bodyRich: createBody('Theirs') }] },
    ]);
    expect(screen.getByText('1 other version')).toBeOnTheScreen();
  });

  it('shows a placeholder for a photo that has not arrived, until Retry succeeds', async () => {
    const { phone, tablet } = await createDevicePair();
    await seedPhotoEntry(phone, '2027-01-10T09:00:00Z');
    phone.device.cloud.updateState({ areTransfersPaused: true });
    await syncDevices(phone);
    await launchApp(tablet.device);
    await pressButton(/^Entry from/);
    expect(await screen.findByRole('img', { name: /^Photo\. Not in iCloud/ })).toBeOnTheScreen();
    phone.device.cloud.updateState({ areTransfersPaused: false });
    await syncDevices(phone);

    await pressButton('Retry');

    expect(screen.queryByRole('img', { name: /iCloud/ })).toBeNull();
    expect(screen.getByRole('button', { name: /photo/i })).toBeOnTheScreen();
  });
});
