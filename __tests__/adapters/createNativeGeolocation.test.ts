import GeolocationService from 'react-native-geolocation-service';

import { createNativeGeolocation } from '../../src/adapters/createNativeGeolocation';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const getCurrentPosition = jest.mocked(GeolocationService.getCurrentPosition);
const geolocation = createNativeGeolocation();

beforeEach(() => {
  const coords = { latitude: -33.86, longitude: 151.21, accuracy: 12 };
  getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { ...coords, altitude: 40, heading: 0, speed: 0 }, timestamp: 0 }),
  );
});

it('resolves the coordinates and their accuracy only', async () => {
  expect(await geolocation.getCurrentPosition(15_000)).toEqual({
    lat: -33.86,
    lon: 151.21,
    accuracyM: 12,
  });
});

it('overrides the infinite defaults for the timeout and the cached position age', async () => {
  await geolocation.getCurrentPosition(15_000);

  expect(getCurrentPosition.mock.lastCall?.[2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 60_000,
  });
});

it.each([
  [1, 'LOCATION_UNAVAILABLE'],
  [2, 'LOCATION_UNAVAILABLE'],
  [3, 'LOCATION_TIMEOUT'],
])('maps the error code %i to %s', async (code, expectedCode) => {
  getCurrentPosition.mockImplementation((_, onError) => onError?.({ code, message: 'failed' }));

  await expect(geolocation.getCurrentPosition(15_000)).rejects.toMatchObject({
    code: expectedCode,
  });
});
