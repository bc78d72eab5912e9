import Flatbush from 'flatbush';

import type {LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getBounds,
  getDistanceM,
  interpolatePosition,
  offsetPosition,
} from '@utils/geo';

import type {Street} from './types';

/** The longest interruption, by a square or a pedestrian zone, that a street is continued across. */
const MAX_GAP_M = 1_000;
const MAX_GAP_DEVIATION_DEG = 30;
/** How far a street is continued past its end: across a roundabout, but not to the next corner. */
const STUB_LENGTH_M = 70;

interface Extension {
  street: Street;
  start: LatLon;
  end: LatLon;
}

function findDeadEnds({lines}: Street): {position: LatLon; bearingDeg: number}[] {
  const ends = lines.flatMap(line => [
    {position: line[0], bearingDeg: getBearingDeg(line[1], line[0])},
    {
      position: line[line.length - 1],
      bearingDeg: getBearingDeg(line[line.length - 2], line[line.length - 1]),
    },
  ]);
  return ends.filter(end =>
    ends.every(
      other =>
        other === end ||
        other.position.lat !== end.position.lat ||
        other.position.lon !== end.position.lon,
    ),
  );
}

/** Continues each dead end to where the street resumes, or else by a short stub. */
function extendStreet(street: Street): Extension[] {
  const deadEnds = findDeadEnds(street);
  return deadEnds.map(({position: start, bearingDeg}) => {
    const resumption = findMinimum(deadEnds, ({position}) => {
      const gapM = getDistanceM(start, position);
      const isAhead =
        gapM > 0 &&
        gapM < MAX_GAP_M &&
        Math.abs(getAngleDifferenceDeg(bearingDeg, getBearingDeg(start, position))) <
          MAX_GAP_DEVIATION_DEG;
      return isAhead ? gapM : Infinity;
    });
    return {
      street,
      start,
      end: resumption?.position ?? offsetPosition(start, bearingDeg, STUB_LENGTH_M),
    };
  });
}

/** Positive to the left of the extension, and in proportion to the distance from it. */
function getCrossProduct({start, end}: Extension, {lat, lon}: LatLon): number {
  return (end.lon - start.lon) * (lat - start.lat) - (end.lat - start.lat) * (lon - start.lon);
}

function intersectExtensions(first: Extension, second: Extension): LatLon | undefined {
  const [startSide, endSide] = [
    getCrossProduct(second, first.start),
    getCrossProduct(second, first.end),
  ];
  return startSide * endSide < 0 &&
    getCrossProduct(first, second.start) * getCrossProduct(first, second.end) < 0
    ? interpolatePosition(first.start, first.end, startSide / (startSide - endSide))
    : undefined;
}

/**
 * Returns a function that finds where a street would cross others if a roundabout or a square
 * were not in the way. People name such a corner like any other: "7 y 60" is Plaza Rocha.
 */
export function createImpliedCrossingFinder(streets: readonly Street[]) {
  const extensionsByStreet = new Map(streets.map(street => [street, extendStreet(street)]));
  const extensions = [...extensionsByStreet.values()].flat();
  const getBox = ({start, end}: Extension) => {
    const {west, south, east, north} = getBounds([start, end]);
    return [west, south, east, north] as const;
  };
  const index = extensions.length > 0 ? new Flatbush(extensions.length) : undefined;
  extensions.forEach(extension => index?.add(...getBox(extension)));
  index?.finish();

  return (street: Street): {crossStreet: Street; position: LatLon}[] =>
    (extensionsByStreet.get(street) ?? []).flatMap(extension =>
      (index?.search(...getBox(extension)) ?? []).flatMap(otherIndex => {
        const position = intersectExtensions(extension, extensions[otherIndex]);
        return position ? {crossStreet: extensions[otherIndex].street, position} : [];
      }),
    );
}
