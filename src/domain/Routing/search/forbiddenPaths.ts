import type {ForbiddenPaths, GraphPage} from '../graph/pages';

/** Adds the paths that begin with `edgeId`, which ends in `page`, to those already begun. */
export function collectForbiddenPaths(
  page: GraphPage,
  edgeId: number,
  begunPaths: ForbiddenPaths | undefined,
): ForbiddenPaths | undefined {
  const newPaths = page.forbiddenPaths.get(edgeId);
  return newPaths ? newPaths.concat(begunPaths ?? []) : begunPaths;
}

/** Returns the remainders of the `paths` that start with `edgeId`, or undefined if none does. */
export function advancePaths(paths: ForbiddenPaths, edgeId: number): ForbiddenPaths | undefined {
  const remainders = paths.filter(path => path[0] === edgeId).map(path => path.slice(1));
  return remainders.length > 0 ? remainders : undefined;
}

export function hasCompletedPath(paths: ForbiddenPaths): boolean {
  return paths.some(path => path.length === 0);
}
