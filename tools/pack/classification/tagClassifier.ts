import type {OsmTags} from '../osm/types';

/** The accepted values of each tag key. "*" accepts any value. */
export type TagValues = Record<string, string[]>;

interface TagClassifier<Category> {
  /** `classifyTags` returns undefined for an element that has none of these keys. */
  keys: string[];
  classifyTags(tags: OsmTags): Category | undefined;
}

const INACTIVE_VALUES = new Set(['no', 'vacant']);

/** When the tags match several categories, the earliest in `table` applies. */
export function createTagClassifier<Category extends string>(
  table: Record<Category, TagValues>,
): TagClassifier<Category> {
  const categories = Object.keys(table) as Category[];
  const categoryIndexesByKey = new Map<string, Map<string, number>>();
  categories.forEach((category, categoryIndex) => {
    for (const [key, values] of Object.entries(table[category])) {
      const indexByValue = categoryIndexesByKey.get(key) ?? new Map<string, number>();
      values.forEach(value => indexByValue.set(value, categoryIndex));
      categoryIndexesByKey.set(key, indexByValue);
    }
  });

  function classifyTags(tags: OsmTags): Category | undefined {
    let firstIndex = categories.length;
    for (const key in tags) {
      const indexByValue = categoryIndexesByKey.get(key);
      const value = tags[key];
      if (indexByValue && value && !INACTIVE_VALUES.has(value)) {
        const index = indexByValue.get(value) ?? indexByValue.get('*') ?? firstIndex;
        firstIndex = Math.min(firstIndex, index);
      }
    }
    return categories.at(firstIndex);
  }

  return {keys: [...categoryIndexesByKey.keys()], classifyTags};
}
