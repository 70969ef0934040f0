import type { Location } from '../../models/Location';

export type Coordinates = Omit<Location, 'placeName'>;

export const NO_COORDINATES: Coordinates = { lat: null, lon: null, accuracyM: null };

/** Returns null when there is neither a name nor a coordinate. */
export function createLocation(typedName: string, coordinates: Coordinates): Location | null {
  const placeName = typedName.replace(/\s+/g, ' ').trim();
  const { lat, lon, accuracyM } = coordinates;
  return placeName === '' && lat === null ? null : { lat, lon, placeName, accuracyM };
}
