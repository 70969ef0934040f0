import GeolocationService, { type GeoError } from 'react-native-geolocation-service';

import { AppError } from '../core/errors';
import type { Geolocation } from '../core/platform/Geolocation';

const TIMEOUT_ERROR_CODE = 3;
/** The library's default accepts a cached position of any age. */
const MAX_POSITION_AGE_MS = 60_000;

function translateError({ code, message }: GeoError): AppError {
  return new AppError(
    code === TIMEOUT_ERROR_CODE ? 'LOCATION_TIMEOUT' : 'LOCATION_UNAVAILABLE',
    `getCurrentPosition failed with code ${code}: ${message}`,
  );
}

export function createNativeGeolocation(): Geolocation {
  return {
    getCurrentPosition: (timeoutMs) =>
      new Promise((resolve, reject) => {
        GeolocationService.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
          (error) => reject(translateError(error)),
          // requestLocation() waits about 10 s when it cannot reach a finer accuracy.
          {
            accuracy: { ios: 'hundredMeters' },
            maximumAge: MAX_POSITION_AGE_MS,
            timeout: timeoutMs,
          },
        );
      }),
  };
}
