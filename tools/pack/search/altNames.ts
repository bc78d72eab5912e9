import {getTextKey} from '@infra/search/tokenizer';

import type {OsmTags} from '../osm/types';

const ALT_NAME_KEYS = new Set([
  'name',
  'name:en',
  'alt_name',
  'alt_name:es',
  'short_name',
  'loc_name',
  'official_name',
  'old_name',
  'brand',
  'iata',
]);

export function readAltNames(tags: OsmTags): string[] {
  return Object.keys(tags)
    .filter(key => ALT_NAME_KEYS.has(key))
    .flatMap(key => tags[key]?.split(';') ?? []);
}

/** Drops the names that search cannot tell from an earlier one, and adds "O Higgins" for "O'Higgins". */
export function selectAltNames(name: string, candidates: Iterable<string>): string[] {
  const keys = new Set(['', getTextKey(name)]);
  const altNames = [];
  for (const candidate of [...candidates, name.replace(/['’´`]/g, ' ')]) {
    const key = getTextKey(candidate);
    if (!keys.has(key)) {
      keys.add(key);
      altNames.push(candidate.trim());
    }
  }
  return altNames;
}
