import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';

import {areBoxesOverlapping, LINE_WIDTH} from '@infra/transit/schematicMetrics';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Schematic, SchematicNode} from '@types';

import {type Camera, getRenderWindow, type Viewport} from './schematicCamera';
import {BadgeSymbol, ChosenNode, LinePath, NodeLabel, NodeSymbol} from './SchematicSymbols';

const MIN_LABEL_ZOOMS = {stop: 0.45, interchange: 0.3, terminus: 0.3};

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
    const labelledNodes = nodes.filter(
      node => zoom >= MIN_LABEL_ZOOMS[node.kind] && !isChosen(node),
    );

    return (
      <View style={[styles.window, size, {transform}]}>
        <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`}>
          <G fill="none" strokeWidth={LINE_WIDTH} strokeLinecap="round">
            {schematic.paths.map(({lineId, points}, key) => (
              <LinePath key={key} points={points} line={index.getLine(lineId)} />
            ))}
          </G>
          {schematic.badges.map((badge, key) => (
            <BadgeSymbol key={key} center={badge} line={index.getLine(badge.lineId)} />
          ))}
          {nodes.map(node => (
            <NodeSymbol key={node.stationIds[0]} node={node} line={getLine(node)} />
          ))}
          {labelledNodes.map(node => (
            <NodeLabel key={node.stationIds[0]} node={node} />
          ))}
          {nodes.filter(isChosen).map(node => (
            <ChosenNode key={node.stationIds[0]} node={node} line={getLine(node)} />
          ))}
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  window: {position: 'absolute', top: 0, left: 0, transformOrigin: 'top left'},
});
