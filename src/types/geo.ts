export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** One GPS reading. `speedMps` and `courseDeg` are null when the receiver does not report them. */
export interface Fix extends LatLon {
  timestampMs: number;
  accuracyM: number;
  speedMps: number | null;
  courseDeg: number | null;
}
