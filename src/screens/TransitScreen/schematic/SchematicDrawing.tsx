import {memo, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';

import {getOverviewBadges} from '@domain/Transit/schematicGeometry';
import {areBoxesOverlapping, LINE_WIDTH} from '@infra/transit/schematicMetrics';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Schematic, SchematicBadge, SchematicNode, SchematicPoint} from '@types';

import {type Camera, getRenderWindow, type Viewport} from './schematicCamera';
import {BadgeSymbol, ChosenNode, LinePath, NodeLabel, NodeSymbol} from './SchematicSymbols';

/** Below this zoom, the diagram has no stations, only its lines with a badge each. */
const MIN_STATION_ZOOM = 0.3;
const MIN_STOP_LABEL_ZOOM = 0.45;
/** Lines, and the badges and trip ends that must stay legible, stop shrinking at these zooms. */
const MIN_LINE_ZOOM = 0.45;
const MIN_SYMBOL_ZOOM = 0.9;

export interface SchematicContent {
  schematic: Schematic;
  index: TransitIndex;
  fromStationId?: string;
  toStationId?: string;
}

interface SchematicDrawingProps extends SchematicContent {
  camera: Camera;
  viewport: Viewport;
}

function LegibleSymbol({
  center: {x, y},
  zoom,
  children,
}: PropsWithChildren<{center: SchematicPoint; zoom: number}>) {
  const scale = Math.max(1, MIN_SYMBOL_ZOOM / zoom);
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) translate(${-x} ${-y})`}>{children}</G>
  );
}

/**
 * Draws the surroundings of `camera` at its resolution, and places them in the schematic's own
 * coordinates, with the origin at the parent's centre. A redraw therefore moves nothing on screen.
 */
export const SchematicDrawing = memo(
  ({schematic, index, fromStationId, toStationId, camera, viewport}: SchematicDrawingProps) => {
    const {zoom} = camera;
    const renderWindow = getRenderWindow(camera, viewport);
    const {x, y, width, height} = renderWindow;
    const size = {width: width * zoom, height: height * zoom};
    const transform = [
      {translateX: viewport.width / 2 + x},
      {translateY: viewport.height / 2 + y},
      {scale: 1 / zoom},
    ];

    const isChosen = ({stationIds}: SchematicNode) =>
      stationIds.some(id => id === fromStationId || id === toStationId);
    const getLine = ({stationIds}: SchematicNode) => index.getStationLines(stationIds[0])[0];
    const nodes = schematic.nodes.filter(({label}) => areBoxesOverlapping(label, renderWindow));
    const isOverview = zoom < MIN_STATION_ZOOM;
    const drawnNodes = isOverview ? [] : nodes;
    const labelledNodes = drawnNodes.filter(
      node => (node.kind !== 'stop' || zoom >= MIN_STOP_LABEL_ZOOM) && !isChosen(node),
    );
    const renderBadge = (badge: SchematicBadge, key: number) => (
      <BadgeSymbol key={key} center={badge} line={index.getLine(badge.lineId)} />
    );

    return (
      <View style={[styles.window, size, {transform}]}>
        <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`}>
          <G
            fill="none"
            strokeWidth={LINE_WIDTH * Math.max(1, MIN_LINE_ZOOM / zoom)}
            strokeLinecap="round">
            {schematic.paths.map(({lineId, points}, key) => (
              <LinePath key={key} points={points} line={index.getLine(lineId)} />
            ))}
          </G>
          {isOverview
            ? getOverviewBadges(schematic).map((badge, key) => (
                <LegibleSymbol key={key} center={badge} zoom={zoom}>
                  {renderBadge(badge, key)}
                </LegibleSymbol>
              ))
            : schematic.badges.map(renderBadge)}
          {drawnNodes.map(node => (
            <NodeSymbol key={node.stationIds[0]} node={node} line={getLine(node)} />
          ))}
          {labelledNodes.map(node => (
            <NodeLabel key={node.stationIds[0]} node={node} />
          ))}
          {nodes.filter(isChosen).map(node => (
            <LegibleSymbol key={node.stationIds[0]} center={node} zoom={zoom}>
              <ChosenNode node={node} line={getLine(node)} />
            </LegibleSymbol>
          ))}
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  window: {position: 'absolute', top: 0, left: 0, transformOrigin: 'top left'},
});
