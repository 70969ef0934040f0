import { screen } from '@testing-library/react-native';

import { SLOW_POSITION_DELAY_MS } from '../../../dev/fakeGeolocation';
import {
  BEFORE_LOCK,
  openComposer,
  queryButton,
  swipeSheetDown,
  typePlaceName,
} from '../../support/attachments';
import { pressButton } from '../../support/renderApp';

describe('the location sheet', () => {
  it('saves the current position with the typed name', async () => {
    const app = await openComposer();

    await pressButton('Location');
    await typePlaceName('Ridge path');
    await pressButton('Save place');

    expect(screen.getByText('51.5074° N, 0.1278° W')).toBeOnTheScreen();
    expect((await app.getStoredEntry())?.location).toEqual({
      placeName: 'Ridge path',
      lat: 51.5074,
      lon: -0.1278,
      accuracyM: 35,
    });
  });

  it('keeps a name that is typed while it is locating', async () => {
    const app = await openComposer();
    app.device.geolocation.behavior.setValue('slow');
    await pressButton('Location');
    expect(screen.getByRole('progressbar', { name: 'Finding you…' })).toBeOnTheScreen();

    await typePlaceName('Ridge path');
    await app.advanceTime(SLOW_POSITION_DELAY_MS);

    expect(screen.getByText('51.5074° N, 0.1278° W')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Ridge path');
  });

  it('offers Retry after a timeout', async () => {
    const app = await openComposer();
    app.device.geolocation.behavior.setValue('timeout');
    await pressButton('Location');
    await app.advanceTime({ seconds: 15 });
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();

    app.device.geolocation.behavior.setValue('found');
    await pressButton('Retry');

    expect(screen.getByText('51.5074° N, 0.1278° W')).toBeOnTheScreen();
  });

  it('stores no coordinates when they are left out', async () => {
    const app = await openComposer();
    await pressButton('Location');

    await typePlaceName('Home');
    await pressButton('Leave out coordinates');
    await pressButton('Save place');

    expect((await app.getStoredEntry())?.location).toMatchObject({ lat: null, lon: null });
  });

  it('renames a place without looking up the position again', async () => {
    const app = await openComposer();
    await pressButton('Location');
    await pressButton('Save place');
    const getCurrentPosition = jest.spyOn(app.device.geolocation, 'getCurrentPosition');

    await pressButton(/51.5074° N/);
    await typePlaceName('Summit');
    await pressButton('Save place');

    expect((await app.getStoredEntry())?.location).toMatchObject({
      placeName: 'Summit',
      lat: 51.5074,
    });
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  it('saves a typed name when it is swiped down', async () => {
    await openComposer();
    await pressButton('Location');
    await typePlaceName('Ridge path');

    await swipeSheetDown('dismissed');

    expect(queryButton(/Ridge path/)).toBeOnTheScreen();
  });

  it('attaches nothing when it is swiped down untouched', async () => {
    const app = await openComposer();
    await pressButton('Location');

    await swipeSheetDown('dismissed');

    expect(screen.queryByLabelText('Place name')).toBeNull();
    expect(await app.getStoredEntry()).toBeUndefined();
  });

  it('saves a typed name and closes at the lock', async () => {
    const app = await openComposer(BEFORE_LOCK);
    await pressButton('Location');
    await typePlaceName('Ridge path');

    await app.advanceTime({ minutes: 3 });

    expect(screen.queryByLabelText('Place name')).toBeNull();
    expect((await app.getStoredEntry())?.location?.placeName).toBe('Ridge path');
  });
});
