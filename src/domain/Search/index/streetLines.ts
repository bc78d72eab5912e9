import {projectOntoLines} from '@infra/search/projectOntoLines';
import {decodeLines} from '@infra/search/searchFormat';
import type {LatLon} from '@types';

import type {SearchIndex} from './searchIndex';

const SELECT_LINES = `
  SELECT street_id, lines FROM json_each(?) AS ids
  CROSS JOIN street_lines ON street_id = ids.value`;

/** Returns the point of each street that is nearest to `position`, nearest first. */
export function projectOntoStreets(
  index: SearchIndex,
  streetIds: readonly number[],
  position: LatLon,
) {
  return index
    .selectRows<{street_id: number; lines: string}>(SELECT_LINES, [JSON.stringify(streetIds)])
    .map(row => ({streetId: row.street_id, ...projectOntoLines(position, decodeLines(row.lines))}))
    .sort((first, second) => first.distanceM - second.distanceM);
}
