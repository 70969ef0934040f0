import { createTranslator } from '../../../src/core/i18n/createTranslator';
import { formatCoordinates } from '../../../src/core/location/formatCoordinates';
import { createLocation, NO_COORDINATES } from '../../../src/core/location/location';

const LONDON = { lat: 51.50741, lon: -0.12776, accuracyM: 35 };

describe('createLocation', () => {
  it('has null lat, lon and accuracyM for a typed place', () => {
    expect(createLocation('Ridge path', NO_COORDINATES)).toEqual({
      placeName: 'Ridge path',
      lat: null,
      lon: null,
      accuracyM: null,
    });
  });

  it('accepts coordinates without a name', () => {
    expect(createLocation('', LONDON)).toEqual({ ...LONDON, placeName: '' });
  });

  it('accepts latitude 0', () => {
    expect(createLocation('', { lat: 0, lon: 0, accuracyM: 5 })).not.toBeNull();
  });

  it('returns null for a blank name without coordinates', () => {
    expect(createLocation(' \n ', NO_COORDINATES)).toBeNull();
  });

  it('collapses the whitespace of a pasted name', () => {
    expect(createLocation(' Ridge\n  path ', NO_COORDINATES)?.placeName).toBe('Ridge path');
  });
});

describe('formatCoordinates', () => {
  const { t } = createTranslator();

  it.each([
    [LONDON, '51.5074° N, 0.1278° W'],
    [{ lat: -33.8688, lon: 151.2093, accuracyM: 5 }, '33.8688° S, 151.2093° E'],
    [NO_COORDINATES, null],
  ])('formats %j as %s', (coordinates, expectedText) => {
    expect(formatCoordinates(coordinates, t)).toBe(expectedText);
  });
});
