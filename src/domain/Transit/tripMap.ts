import type {TransitIndex} from '@infra/transit/TransitIndex';
import {lightColors} from '@theme/colors';
import type {Station} from '@types';
import {getBounds} from '@utils/geo';
import {getShortStationName} from '@utils/transitNames';

import {createMarkerOverlay, type Marker} from '../MapStyle/overlays/markerOverlay';
import {createTransitLegOverlay, type TransitLeg} from '../MapStyle/overlays/pathOverlays';
import type {TripSegment} from './transitTypes';

const MAX_ZOOM = 15;
/** Keeps a station in the north-west clear of the Back button. */
const MAP_MARGINS = {left: 80, right: 64};

function createLeg(index: TransitIndex, segment: TripSegment): TransitLeg {
  const stations = [segment.from, ...segment.intermediateStations, segment.to];
  return {
    color: segment.line.color,
    positions: stations.slice(1).flatMap(({id}, hop) => index.getTrack(stations[hop].id, id)),
  };
}

/** Draws the two ends of a trip, with its rides and transfers if it has any, and frames them. */
export function createTripMap(index: TransitIndex, ends: Station[], segments: TripSegment[]) {
  const legs = segments.map(segment => createLeg(index, segment));
  const transferMarkers = segments
    .slice(1)
    .map((segment): Marker => ({kind: 'ring', position: segment.from, color: lightColors.text}));
  const endMarkers = [...new Set(ends)].map(
    (station): Marker => ({
      kind: 'ring',
      position: station,
      color: index.getLine(station.lineIds[0]).color,
      label: getShortStationName(station.name),
    }),
  );
  const bounds = getBounds([...ends, ...legs.flatMap(leg => leg.positions)]);
  return {
    camera: {bounds, maxZoom: MAX_ZOOM, margins: MAP_MARGINS},
    overlays: [
      createTransitLegOverlay(legs),
      createMarkerOverlay([...transferMarkers, ...endMarkers]),
    ],
  };
}
