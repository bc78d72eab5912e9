import {
  CELL_RADII_M,
  getAreaTag,
  getCell,
  getContainingCellTag,
  getFacetTag,
  STREET_TAG,
} from '@infra/search/indexTags';
import {ALT_NAME_SEPARATOR, encodeSearchPosition} from '@infra/search/searchFormat';
import {tokenizeText} from '@infra/search/tokenizer';
import type {SqlParameter} from '@services';

import {getAreaImportance} from './importance';
import type {RegionLocator} from './RegionLocator';
import {sampleCells} from './StreetGrid';
import type {Area, Entry, Street} from './types';

/** Departments narrow a search but are not results themselves. */
export function createPlaceEntries(areas: readonly Area[], locator: RegionLocator): Entry[] {
  return areas.flatMap(area => {
    const {name, altNames, category, position, radiusM} = area;
    const importance = getAreaImportance(area);
    const region = locator.locateArea(area);
    return category === 'department'
      ? []
      : {id: 0, name, altNames, category, importance, position, radiusM, region};
  });
}

/** Orders positions by their cell on each grid level, from the coarsest to the finest. */
function getSpatialOrder({position}: Entry): number {
  const [coarsest, ...finerCells] = CELL_RADII_M.map((_, level) =>
    getCell(position, level),
  ).reverse();
  return finerCells.reduce(
    (order, {row, column}) => order * 16 + (row % 4) * 4 + (column % 4),
    coarsest.row * 100 + coarsest.column,
  );
}

/**
 * Sorts by importance and assigns the IDs. Equally important entries are in spatial order, so
 * that a query about one area reads few pages.
 */
export function numberEntries<Item extends Entry>(entries: readonly Item[]): Item[] {
  return entries
    .map(entry => ({
      entry,
      importance: Math.round(entry.importance),
      order: getSpatialOrder(entry),
    }))
    .sort((first, second) => second.importance - first.importance || first.order - second.order)
    .map(({entry, importance}, index) => Object.assign(entry, {id: index + 1, importance}));
}

export function getEntryRow(entry: Entry): SqlParameter[] {
  return [
    entry.id,
    entry.name,
    entry.altNames.join(ALT_NAME_SEPARATOR) || null,
    entry.category,
    entry.importance,
    ...encodeSearchPosition(entry.position),
    Math.round(entry.radiusM),
    entry.region.id,
    entry.details ? JSON.stringify(entry.details) : null,
  ];
}

export function getEntryTerms({name, altNames}: Entry): Set<string> {
  return new Set([name, ...altNames].flatMap(tokenizeText).flatMap(({terms}) => terms));
}

export function isStreet(entry: Entry): entry is Street {
  return 'lines' in entry;
}

export function getEntryTags(entry: Entry): Set<string> {
  const regions = isStreet(entry) ? [...entry.regions] : [entry.region];
  const positions = isStreet(entry) ? [...sampleCells(entry.lines).values()] : [entry.position];
  const areas = regions.flatMap(region => [
    region.neighbourhood,
    region.locality,
    region.department,
    region.province,
  ]);
  return new Set([
    ...(isStreet(entry)
      ? [STREET_TAG]
      : [entry.category, ...(entry.facets ?? [])].map(getFacetTag)),
    ...areas.flatMap(area => (area ? getAreaTag(area.id) : [])),
    ...CELL_RADII_M.flatMap((_, level) =>
      positions.map(position => getContainingCellTag(position, level)),
    ),
  ]);
}
