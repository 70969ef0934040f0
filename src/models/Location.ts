export const MAX_PLACE_NAME_LENGTH = 80;

/** `lat`, `lon` and `accuracyM` are null for a typed place. */
export interface Location {
  lat: number | null;
  lon: number | null;
  placeName: string;
  accuracyM: number | null;
}
