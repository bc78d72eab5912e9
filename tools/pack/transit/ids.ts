import {foldText} from '@utils/text';

/** "Neuquén" is "neuquen". */
export function createSlug(name: string): string {
  const words = foldText(name).match(/[a-z0-9]+/g);
  return words?.join('-') ?? 'unnamed';
}

/** IDs derive from names, so they are stable across packs. A repeated name gets a number. */
export function createIdGenerator(): (name: string) => string {
  const usedIds = new Set<string>();
  return name => {
    const slug = createSlug(name);
    let id = slug;
    for (let suffix = 2; usedIds.has(id); suffix++) {
      id = `${slug}-${suffix}`;
    }
    usedIds.add(id);
    return id;
  };
}
