import {LRUCache} from 'lru-cache';

import {
  ALT_NAME_SEPARATOR,
  decodeSearchPosition,
  type EntryDetails,
} from '@infra/search/searchFormat';
import {type Token, tokenizeText} from '@infra/search/tokenizer';
import type {PackDatabase, SqlParameter} from '@services';
import {type Category, type LatLon, type Place, PLACE_CATEGORIES, type PlaceKind} from '@types';
import {getPoiGroup} from '@utils/category';

const MAX_CACHED_ENTRIES = 2_000;
const MAX_CACHED_QUERIES = 300;

const SELECT_ENTRIES = `
  SELECT entries.* FROM json_each(?) AS ids CROSS JOIN entries ON entries.id = ids.value`;
const SELECT_REGION = 'SELECT neighbourhood, locality, province FROM regions WHERE id = ?';

interface EntryRow {
  id: number;
  name: string;
  alt_names: string | null;
  category: Category;
  importance: number;
  lat: number;
  lon: number;
  radius_m: number;
  region_id: number;
  details: string | null;
}

/** A place whose region and details have not been read yet. */
export interface PlaceRecord {
  name: string;
  kind: PlaceKind;
  category: Category;
  position: LatLon;
  regionId: number | null;
  details?: string | null;
  isApproximate?: boolean;
  /** Set for a street as a whole, whose `position` is its middle. */
  streetId?: number;
}

export interface Entry extends PlaceRecord {
  id: number;
  /** The tokens of the name, then of each alternative name. */
  names: Token[][];
  importance: number;
  radiusM: number;
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;

const placeCategories = new Set<Category>(PLACE_CATEGORIES);

export function getPlaceKind(category: Category): PlaceKind {
  if (getPoiGroup(category)) {
    return category === 'station' ? 'station' : 'poi';
  }
  return placeCategories.has(category) ? 'place' : 'address';
}

function parseEntry(row: EntryRow): Entry {
  const kind = getPlaceKind(row.category);
  return {
    id: row.id,
    name: row.name,
    names: [row.name, ...(row.alt_names?.split(ALT_NAME_SEPARATOR) ?? [])].map(tokenizeText),
    kind,
    category: row.category,
    importance: row.importance,
    position: decodeSearchPosition(row.lat, row.lon),
    radiusM: row.radius_m,
    regionId: row.region_id,
    details: row.details,
    streetId: kind === 'address' ? row.id : undefined,
  };
}

/** Caches reads, because each keystroke repeats most of the lookups of the one before it. */
export function createSearchIndex(database: PackDatabase) {
  const entriesById = new LRUCache<number, Entry>({max: MAX_CACHED_ENTRIES});
  const rowsByQuery = new LRUCache<string, unknown[]>({max: MAX_CACHED_QUERIES});

  function selectRows<Row>(sql: string, parameters: SqlParameter[]): readonly Row[] {
    const key = parameters.join('\n') + sql;
    let rows = rowsByQuery.get(key);
    if (!rows) {
      rows = database.selectRows(sql, parameters);
      rowsByQuery.set(key, rows);
    }
    return rows as Row[];
  }

  /** Returns the entries in the order of `ids`, each once. */
  function loadEntries(ids: readonly number[]): Entry[] {
    const entries = new Map(ids.map(id => [id, entriesById.get(id)]));
    const missingIds = [...entries.keys()].filter(id => !entries.get(id));
    if (missingIds.length > 0) {
      for (const row of database.selectRows<EntryRow>(SELECT_ENTRIES, [
        JSON.stringify(missingIds),
      ])) {
        const entry = parseEntry(row);
        entries.set(entry.id, entry);
        entriesById.set(entry.id, entry);
      }
    }
    return [...entries.values()].filter(entry => entry !== undefined);
  }

  function loadPlace({
    name,
    kind,
    category,
    position,
    regionId,
    details,
    isApproximate,
  }: PlaceRecord): Place {
    const [region = {}] = selectRows<Record<string, string | null>>(SELECT_REGION, [regionId]);
    return {
      name,
      kind,
      category,
      lat: position.lat,
      lon: position.lon,
      ...Object.fromEntries(Object.entries(region).filter(([, areaName]) => areaName)),
      ...(details ? (JSON.parse(details) as EntryDetails) : {}),
      ...(isApproximate ? {isApproximate} : {}),
    };
  }

  return {selectRows, loadEntries, loadPlace};
}
