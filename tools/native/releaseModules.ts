import {devDependencies} from '../../package.json';

// The web libraries are all devDependencies. So is @babel/runtime, whose helpers every bundle has.
const FORBIDDEN_PREFIXES = [
  'dev/',
  'test/',
  'tools/',
  ...Object.keys(devDependencies)
    .filter(packageName => packageName !== '@babel/runtime')
    .map(packageName => `node_modules/${packageName}/`),
];

/** Returns the `modulePaths`, relative to the repository, that a release must not contain. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath =>
    FORBIDDEN_PREFIXES.some(prefix => modulePath.startsWith(prefix)),
  );
}
