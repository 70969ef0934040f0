export interface Position {
  lat: number;
  lon: number;
  accuracyM: number;
}

export interface Geolocation {
  /**
   * Needs the location permission. Rejects with the code `LOCATION_TIMEOUT` after `timeoutMs`,
   * or with `LOCATION_UNAVAILABLE`.
   */
  getCurrentPosition(timeoutMs: number): Promise<Position>;
}
