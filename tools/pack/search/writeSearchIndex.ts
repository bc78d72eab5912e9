import type {Database} from 'better-sqlite3';

import {encodeLines, encodeSearchPosition, SEARCH_SCHEMA} from '@infra/search/searchFormat';
import type {SqlParameter} from '@services';
import {getOrCreate} from '@utils/collections';

import type {OsmReader} from '../osm/OsmReader';
import type {ReportProgress} from '../tasks/task';
import type {TransitMapData} from '../transit/transitMapData';
import {assignAddresses, removeRangeEnds} from './addresses';
import {collectAreas} from './areas';
import {
  createPlaceEntries,
  getEntryRow,
  getEntryTags,
  getEntryTerms,
  isStreet,
  numberEntries,
} from './entries';
import {iterateIntersections} from './intersections';
import {getBrandRows, iterateAreaNameRows} from './lookupRows';
import {iterateMilestones} from './milestones';
import {collectPois} from './pois';
import {RegionLocator} from './RegionLocator';
import {mergeServedStations} from './stations';
import {StreetGrid} from './StreetGrid';
import {StreetResolver} from './StreetResolver';
import {collectStreets, getOwnRegionId} from './streets';
import type {Entry, Street} from './types';

/** Of rows with the same primary key, such as two shops at one address, the first is kept. */
function insertRows<Item>(
  database: Database,
  table: string,
  items: Iterable<Item>,
  getRow: (item: Item) => SqlParameter[],
): void {
  const placeholders = database
    .prepare(`SELECT * FROM ${table}`)
    .columns()
    .map(() => '?');
  const statement = database.prepare(
    `INSERT INTO ${table} VALUES (${placeholders}) ON CONFLICT DO NOTHING`,
  );
  for (const item of items) {
    statement.run(getRow(item));
  }
}

function writeEntries(database: Database, entries: readonly Entry[]): void {
  insertRows(database, 'entries', entries, getEntryRow);

  const firstEntryIdsByTerm = new Map<string, number>();
  const statement = database.prepare('INSERT INTO entry_index (rowid, terms) VALUES (?, ?)');
  for (const entry of entries) {
    const terms = getEntryTerms(entry);
    terms.forEach(term => getOrCreate(firstEntryIdsByTerm, term, () => entry.id));
    statement.run(entry.id, [...terms, ...getEntryTags(entry)].join(' '));
  }
  database.exec("INSERT INTO entry_index (entry_index) VALUES ('optimize')");
  insertRows(database, 'terms', firstEntryIdsByTerm, row => row);
}

function* iterateAddressRows(streets: readonly Street[]): Generator<SqlParameter[]> {
  for (const {id, addressRanges} of streets) {
    yield* removeRangeEnds(addressRanges).map(range => [id, ...range]);
  }
}

/** Fills an empty database. */
export function writeSearchIndex(
  database: Database,
  {reader, transit}: {reader: OsmReader; transit: TransitMapData},
  reportProgress: ReportProgress,
): void {
  reportProgress('places');
  const areas = collectAreas(reader);
  const locator = new RegionLocator(areas);
  const pois = mergeServedStations(collectPois(reader, locator), transit, locator);

  reportProgress('streets');
  const mappedStreets = collectStreets(reader, locator);
  const grid = new StreetGrid(mappedStreets);

  reportProgress('addresses');
  const resolver = new StreetResolver(mappedStreets, grid);
  assignAddresses(reader, resolver, locator);

  reportProgress('index');
  const entries = numberEntries([
    ...createPlaceEntries(areas, locator),
    ...pois,
    ...mappedStreets,
    ...resolver.getUnmappedStreets(),
  ]);
  const streets = entries.filter(isStreet);

  database.exec(SEARCH_SCHEMA);
  database.transaction(() => {
    writeEntries(database, entries);
    insertRows(database, 'brands', getBrandRows(pois), row => row);
    insertRows(database, 'area_names', iterateAreaNameRows(areas, locator), row => row);
    insertRows(database, 'street_lines', streets, ({id, lines}) => [id, encodeLines(lines)]);
    insertRows(database, 'address_ranges', iterateAddressRows(streets), row => row);

    reportProgress('intersections');
    insertRows(
      database,
      'intersections',
      iterateIntersections(reader, streets),
      ({street, crossStreet, position}) => [
        street.id,
        crossStreet.id,
        ...encodeSearchPosition(position),
        getOwnRegionId(locator.locatePosition(position), street),
      ],
    );
    insertRows(
      database,
      'milestones',
      iterateMilestones(reader, grid),
      ({road, distanceM, position}) => [
        road.name,
        distanceM,
        road.id,
        ...encodeSearchPosition(position),
        locator.locatePosition(position).id,
      ],
    );
    // Locating a position can create a region, so the regions are written last.
    insertRows(
      database,
      'regions',
      locator.getRegions(),
      ({id, neighbourhood, locality, province}) => [
        id,
        ...[neighbourhood, locality, province].map(area => area?.name ?? null),
      ],
    );
  })();
  database.exec('VACUUM');
}
