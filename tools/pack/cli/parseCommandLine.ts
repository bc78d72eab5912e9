import {parseArgs} from 'node:util';

import {formatErrorChain, InputError} from '../inputError';

export const USAGE = `Usage: npm run pack:build -- [options]

With no --osm, downloads the current sources and builds a release pack of the whole country.

  --osm FILE     An OSM PBF file to build from, with no network. Repeat it for several files.
  --land FILE    Land polygons, as GeoJSON or a zipped shapefile. Default: Natural Earth.
  --output DIR   The pack's directory. Default: pack.
  --release      Puts a pack built from --osm files in the release channel instead of test.
  --help         Prints this text.`;

const OPTIONS = {
  osm: {type: 'string', multiple: true},
  land: {type: 'string'},
  output: {type: 'string', default: 'pack'},
  release: {type: 'boolean'},
  help: {type: 'boolean', short: 'h'},
} as const;

export function parseCommandLine(args: string[]) {
  try {
    const {values} = parseArgs({args, options: OPTIONS});
    if (values.land !== undefined && !values.osm) {
      throw new Error("Option '--land' requires '--osm'");
    }
    return values;
  } catch (error) {
    throw new InputError(`${formatErrorChain(error)}\n\n${USAGE}`);
  }
}
