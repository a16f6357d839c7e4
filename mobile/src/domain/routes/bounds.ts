export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A centre and the extent around it, in degrees. */
export interface Region extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** The shortest eastward angle from `origin` to `longitude`, also across the antimeridian. */
export function getLongitudeOffset(longitude: number, origin: number): number {
  return ((longitude - origin + 540) % 360) - 180;
}

export function getBoundingRegion(coordinates: readonly Coordinate[]): Region {
  const origin = coordinates[0].longitude;
  const latitudes = coordinates.map(({ latitude }) => latitude);
  const offsets = coordinates.map(({ longitude }) => getLongitudeOffset(longitude, origin));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...offsets), Math.max(...offsets)];
  return {
    latitude: (south + north) / 2,
    longitude: getLongitudeOffset(origin + (west + east) / 2, 0),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
