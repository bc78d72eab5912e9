import {type Category, POI_CATEGORIES_BY_GROUP, type PoiGroup} from '@types';

export const POI_GROUPS = Object.keys(POI_CATEGORIES_BY_GROUP) as PoiGroup[];

const groupByCategory = new Map<Category, PoiGroup>(
  POI_GROUPS.flatMap(group =>
    POI_CATEGORIES_BY_GROUP[group].map(category => [category, group] as const),
  ),
);

/** Returns undefined for a place, address or bookmark category. */
export function getPoiGroup(category: Category): PoiGroup | undefined {
  return groupByCategory.get(category);
}
