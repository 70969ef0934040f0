import type { TFunction } from 'i18next';

import type { Coordinates } from './location';

/** "51.5074° N, 0.1278° W", or null for a typed place. Four decimals resolve about 11 m. */
export function formatCoordinates({ lat, lon }: Coordinates, t: TFunction): string | null {
  if (lat === null || lon === null) return null;
  return t('attachments.location.coordinates', {
    latitude: t(`attachments.location.degrees.${lat < 0 ? 'south' : 'north'}`, {
      degrees: Math.abs(lat).toFixed(4),
    }),
    longitude: t(`attachments.location.degrees.${lon < 0 ? 'west' : 'east'}`, {
      degrees: Math.abs(lon).toFixed(4),
    }),
  });
}
