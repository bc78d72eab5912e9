import {encodeSearchPosition} from '@infra/search/searchFormat';
import {getPhraseKey, getTextKey, tokenizeText} from '@infra/search/tokenizer';
import type {SqlParameter} from '@services';
import {getOrCreate} from '@utils/collections';

import {BRANDS_BY_CATEGORY} from './aliases';
import {isInhabited} from './areas';
import {getAreaImportance} from './importance';
import type {RegionLocator} from './RegionLocator';
import type {Area, Entry} from './types';

const MIN_BRANCH_COUNT = 3;

/** Includes each name without its leading titles and descriptors: "Madryn", "Carlos Paz". */
function getAreaKeys({name, altNames}: Area): Set<string> {
  const keys = [name, ...altNames].map(tokenizeText).flatMap(tokens => {
    const startIndex = tokens.findIndex(({role}) => role !== 'descriptor' && role !== 'title');
    return [getPhraseKey(tokens), getPhraseKey(tokens.slice(Math.max(0, startIndex)))];
  });
  // A key of digits alone, as from "Barrio 31", would turn house numbers into places.
  return new Set(keys.filter(key => /[a-z]/.test(key)));
}

export function* iterateAreaNameRows(
  areas: readonly Area[],
  locator: RegionLocator,
): Generator<SqlParameter[]> {
  for (const area of areas.filter(
    candidate => candidate.category !== 'island' && isInhabited(candidate),
  )) {
    const {locality, department, province} = locator.locateArea(area);
    const parentIds = [locality, department, province].flatMap(parent =>
      parent && parent !== area ? parent.id : [],
    );
    for (const key of getAreaKeys(area)) {
      yield [
        key,
        area.id,
        Math.round(getAreaImportance(area)),
        ...encodeSearchPosition(area.position),
        Math.round(area.radiusM),
        JSON.stringify(parentIds),
      ];
    }
  }
}

export function getBrandRows(pois: readonly Entry[]): SqlParameter[][] {
  const categoriesByKey = new Map<string, Set<string>>();
  const addBrand = (brand: string, category: string) =>
    getOrCreate(categoriesByKey, getTextKey(brand), () => new Set<string>()).add(category);

  for (const [category, brands] of Object.entries(BRANDS_BY_CATEGORY)) {
    brands.forEach(brand => addBrand(brand, category));
  }
  const branchCounts = new Map<string, number>();
  for (const {brand, category} of pois) {
    if (brand) {
      const branchCount = (branchCounts.get(`${category}/${brand}`) ?? 0) + 1;
      branchCounts.set(`${category}/${brand}`, branchCount);
      if (branchCount === MIN_BRANCH_COUNT) {
        addBrand(brand, category);
      }
    }
  }
  return Array.from(categoriesByKey, ([key, categories]) => [key, JSON.stringify([...categories])]);
}
