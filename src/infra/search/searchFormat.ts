import type {LatLon, Place} from '@types';

/** FTS5 has an index for prefixes up to this length. Longer ones are expanded through `terms`. */
export const MAX_INDEXED_PREFIX_LENGTH = 4;

export const ALT_NAME_SEPARATOR = '\n';

/** The name of a national route is this prefix and its number. */
export const NATIONAL_ROUTE_PREFIX = 'Ruta Nacional';

/** Coordinates are stored as integers, in units of about one metre. */
const UNITS_PER_DEGREE = 1e5;
/** Street geometry is simplified anyway, so it is rounded to this many units. */
const LINE_RESOLUTION = 4;

export const SEARCH_SCHEMA = `
  -- IDs ascend as importance descends, so the first matches of a query are the most important.
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, alt_names TEXT, category TEXT NOT NULL,
    importance INTEGER NOT NULL, lat INTEGER NOT NULL, lon INTEGER NOT NULL,
    radius_m INTEGER NOT NULL, region_id INTEGER NOT NULL, details TEXT
  );
  CREATE VIRTUAL TABLE entry_index USING fts5(
    terms, content='', columnsize=0, detail=none, tokenize=ascii, prefix='1 2 3 4'
  );
  CREATE TABLE terms (term TEXT PRIMARY KEY, first_entry_id INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE brands (key TEXT PRIMARY KEY, categories TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE regions (id INTEGER PRIMARY KEY, neighbourhood TEXT, locality TEXT, province TEXT);
  CREATE TABLE area_names (
    key TEXT, area_id INTEGER, importance INTEGER NOT NULL, lat INTEGER NOT NULL,
    lon INTEGER NOT NULL, radius_m INTEGER NOT NULL, parent_ids TEXT NOT NULL,
    PRIMARY KEY (key, area_id)
  ) WITHOUT ROWID;
  CREATE TABLE street_lines (street_id INTEGER PRIMARY KEY, lines TEXT NOT NULL);
  -- An address point has a span of 0. The step is 2 on one side of a street, otherwise 1.
  -- Here and in intersections, a NULL region_id stands for that of the street.
  CREATE TABLE address_ranges (
    street_id INTEGER, from_number INTEGER, span INTEGER, step INTEGER NOT NULL,
    lat INTEGER NOT NULL, lon INTEGER NOT NULL, lat_delta INTEGER NOT NULL,
    lon_delta INTEGER NOT NULL, region_id INTEGER,
    PRIMARY KEY (street_id, from_number, span)
  ) WITHOUT ROWID;
  -- Each pair of streets is stored once, with street_id > cross_street_id.
  CREATE TABLE intersections (
    street_id INTEGER, cross_street_id INTEGER, lat INTEGER, lon INTEGER,
    region_id INTEGER, PRIMARY KEY (street_id, cross_street_id, lat, lon)
  ) WITHOUT ROWID;
  CREATE TABLE milestones (
    road_name TEXT, distance_m INTEGER, street_id INTEGER, lat INTEGER NOT NULL,
    lon INTEGER NOT NULL, region_id INTEGER NOT NULL, PRIMARY KEY (road_name, distance_m, street_id)
  ) WITHOUT ROWID;
`;

/** The JSON in `entries.details`. */
export type EntryDetails = Pick<Place, 'address' | 'openingHours' | 'phone' | 'website' | 'lines'>;

export function encodeSearchPosition({lat, lon}: LatLon): [lat: number, lon: number] {
  return [Math.round(lat * UNITS_PER_DEGREE), Math.round(lon * UNITS_PER_DEGREE)];
}

export function decodeSearchPosition(lat: number, lon: number): LatLon {
  return {lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE};
}

/** Writes JSON with one array per line, of each point's offsets from the point written before. */
export function encodeLines(lines: readonly LatLon[][]): string {
  let previous = [0, 0];
  return JSON.stringify(
    lines.map(line =>
      line.flatMap(position => {
        const current = encodeSearchPosition(position).map(value =>
          Math.round(value / LINE_RESOLUTION),
        );
        const offsets = current.map((value, axis) => value - previous[axis]);
        previous = current;
        return offsets;
      }),
    ),
  );
}

export function decodeLines(text: string): LatLon[][] {
  let lat = 0;
  let lon = 0;
  return (JSON.parse(text) as number[][]).map(offsets => {
    const line = [];
    for (let index = 0; index < offsets.length; index += 2) {
      lat += offsets[index] * LINE_RESOLUTION;
      lon += offsets[index + 1] * LINE_RESOLUTION;
      line.push(decodeSearchPosition(lat, lon));
    }
    return line;
  });
}
