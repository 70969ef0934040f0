import { AppError } from '../src/core/errors';
import type { Clock } from '../src/core/platform/Clock';
import type { Geolocation, Position } from '../src/core/platform/Geolocation';
import { createObservable, type MutableObservable } from '../src/core/util/observable';

export type GeolocationBehavior = 'found' | 'slow' | 'timeout' | 'unavailable';

export interface FakeGeolocation extends Geolocation {
  readonly behavior: MutableObservable<GeolocationBehavior>;
}

const FAKE_POSITION: Position = { lat: 51.5074, lon: -0.1278, accuracyM: 35 };
export const SLOW_POSITION_DELAY_MS = 3000;

export function createFakeGeolocation(clock: Clock): FakeGeolocation {
  const behavior = createObservable<GeolocationBehavior>('found');

  function waitFor(delayMs: number): Promise<void> {
    return new Promise((resolve) => clock.startTimer(resolve, delayMs));
  }

  return {
    behavior,
    async getCurrentPosition(timeoutMs) {
      switch (behavior.getValue()) {
        case 'found':
          return FAKE_POSITION;
        case 'slow':
          await waitFor(SLOW_POSITION_DELAY_MS);
          return FAKE_POSITION;
        case 'timeout':
          await waitFor(timeoutMs);
          throw new AppError('LOCATION_TIMEOUT', `no position within timeoutMs ${timeoutMs}`);
        case 'unavailable':
          throw new AppError('LOCATION_UNAVAILABLE', "behavior is 'unavailable'");
      }
    },
  };
}
