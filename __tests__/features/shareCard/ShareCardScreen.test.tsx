import { fireEvent, screen } from '@testing-library/react-native';

import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { pressButton, runAndFlush } from '../../support/renderApp';
import { chooseStyle, finishPhotoLoad, openShareCard, PHOTO } from '../../support/shareCard';

const TEXT = 'Walked up the ridge';

function turnOffSwitch(name: string) {
  return runAndFlush(() => fireEvent(screen.getByRole('switch', { name }), 'valueChange', false));
}

function getMoreButton() {
  return screen.getByRole('button', { name: 'More…' });
}

describe('options', () => {
  it('reopens on the last style', async () => {
    await openShareCard(TEXT);
    await chooseStyle('Bold');

    await pressButton('Close');
    await pressButton('Share card');

    expect(await screen.findByRole('radio', { name: 'Bold' })).toBeChecked();
  });

  it('leaves the date off every style', async () => {
    await openShareCard(TEXT);
    const countDates = () => screen.queryAllByText(/2027/, { includeHiddenElements: true }).length;
    const initialCount = countDates();

    await turnOffSwitch('Include the date');

    expect(initialCount - countDates()).toBe(4);
  });

  it('leaves the photo off', async () => {
    await openShareCard(TEXT, { attachments: [PHOTO] });

    await turnOffSwitch('Include the photo');

    expect(screen.queryByRole('img', { name: 'Photo on the card' })).toBeNull();
  });

  it('offers no photo option without a photo', async () => {
    await openShareCard(TEXT);

    expect(screen.queryByRole('switch', { name: 'Include the photo' })).toBeNull();
  });
});

describe('content', () => {
  it('never shows the location', async () => {
    const location = { placeName: 'Ridge path', lat: 51.5, lon: -0.12, accuracyM: 5 };

    await openShareCard(TEXT, { location });

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/Ridge path|51\.5/)).toBeNull();
  });

  it('shows the waveform of a voice-only entry', async () => {
    const voiceNote = { ...PHOTO, kind: 'voice' as const, durationSec: 42, waveform: [0.2, 1] };

    await openShareCard('', { attachments: [voiceNote] });

    expect(screen.getByText('Voice note · 0:42')).toBeOnTheScreen();
  });

  it('shows the poster frame of a Squope', async () => {
    const squope = { ...PHOTO, kind: 'squope' as const, localPath: 'squope.mp4', durationSec: 5 };

    await openShareCard('', { attachments: [squope] });

    const { source } = screen.getByRole('img', { name: 'Squope on the card' }).props;
    expect(source.uri).toMatch(/thumbnail\.jpg$/);
  });

  it('explains a photo that is not on this device and still allows sharing', async () => {
    await openShareCard(TEXT, { attachments: [PHOTO] }, []);

    expect(screen.getByText(/photo isn’t on this device/)).toBeOnTheScreen();
    expect(getMoreButton()).toBeEnabled();
  });

  it('replaces the cards when the entry is deleted', async () => {
    const { services } = await openShareCard(TEXT);

    await runAndFlush(() => eraseAllEntries(services));

    expect(screen.getByRole('heading', { name: 'This entry was deleted' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('waits for the photo to load', async () => {
    await openShareCard(TEXT, { attachments: [PHOTO] });
    expect(getMoreButton()).toBeDisabled();

    await finishPhotoLoad();

    expect(getMoreButton()).toBeEnabled();
  });

  it('allows sharing without a photo that failed to load', async () => {
    await openShareCard(TEXT, { attachments: [PHOTO] });
    await finishPhotoLoad('error');
    expect(screen.getByText(/photo couldn’t be opened/)).toBeOnTheScreen();

    await turnOffSwitch('Include the photo');

    expect(getMoreButton()).toBeEnabled();
  });

  it('sends the card to Instagram Stories', async () => {
    const { device } = await openShareCard(TEXT);

    await pressButton('Instagram Stories');

    expect(device.instagramStories.sharedFiles).toHaveLength(1);
  });

  it('says so when rendering fails', async () => {
    const { viewCapture } = await openShareCard(TEXT);
    viewCapture.shouldFail = true;

    await pressButton('More…');

    expect(screen.getByText(/card couldn’t be made/)).toBeOnTheScreen();
  });
});
