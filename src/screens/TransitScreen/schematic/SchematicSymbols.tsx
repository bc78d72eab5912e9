import {colord} from 'colord';
import {memo} from 'react';
import {Circle, Path, Rect, Text} from 'react-native-svg';

import {createRoundedPath} from '@domain/Transit/schematicGeometry';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {useAppTheme} from '@hooks/useAppTheme';
import {
  BADGE_RADIUS,
  LABEL_FONT_SIZE,
  LABEL_ROW_HEIGHT,
  NODE_RADII,
} from '@infra/transit/schematicMetrics';
import {getReadableTextColor} from '@theme/contrast';
import {radii} from '@theme/metrics';
import {typography} from '@theme/typography';
import type {SchematicLabel, SchematicNode, SchematicPoint, TransitLine} from '@types';

const OUTLINE_WIDTHS = {stop: 2.5, interchange: 3, badge: 1.5};
/** From the middle of a capital letter to its baseline. */
const BASELINE_OFFSET_EM = 0.35;
const ANCHOR_FRACTIONS = {start: 0, middle: 0.5, end: 1};
const MAX_BADGE_FONT_SIZE = 12;
const MIN_DARK_THEME_BRIGHTNESS = 0.33;
const DARK_THEME_LIGHTENING = 0.15;
const HALO_RADIUS = 15;
const PILL_PADDING = {x: 7, y: 4};

interface NodeProps {
  node: SchematicNode;
  line: TransitLine;
}

/** Lightens a colour that would fade into the dark theme's surface. */
function useLineColor(line: TransitLine): string {
  const color = colord(line.color);
  const isTooDark =
    useAppColorScheme() === 'dark' && color.brightness() < MIN_DARK_THEME_BRIGHTNESS;
  return isTooDark ? color.lighten(DARK_THEME_LIGHTENING).toHex() : line.color;
}

export const LinePath = memo(({points, line}: {points: SchematicPoint[]; line: TransitLine}) => (
  <Path d={createRoundedPath(points)} stroke={useLineColor(line)} />
));

export const BadgeSymbol = memo(({center, line}: {center: SchematicPoint; line: TransitLine}) => {
  const {colors} = useAppTheme();
  const color = useLineColor(line);
  const fontSize = Math.min(MAX_BADGE_FONT_SIZE, (3 * BADGE_RADIUS) / (line.ref.length + 1.5));

  return (
    <>
      <Circle
        cx={center.x}
        cy={center.y}
        r={BADGE_RADIUS}
        fill={color}
        stroke={colors.surface}
        strokeWidth={OUTLINE_WIDTHS.badge}
      />
      <Text
        x={center.x}
        y={center.y + fontSize * BASELINE_OFFSET_EM}
        textAnchor="middle"
        fontFamily={typography.action.fontFamily}
        fontSize={fontSize}
        fill={getReadableTextColor(color)}>
        {line.ref}
      </Text>
    </>
  );
});

export const NodeSymbol = memo(({node, line}: NodeProps) => {
  const {colors} = useAppTheme();
  const color = useLineColor(line);
  const {kind} = node;

  if (kind === 'terminus') {
    return <BadgeSymbol center={node} line={line} />;
  }
  return (
    <Circle
      cx={node.x}
      cy={node.y}
      r={NODE_RADII[kind] - OUTLINE_WIDTHS[kind] / 2}
      fill={kind === 'stop' ? colors.white : colors.surface}
      stroke={kind === 'stop' ? color : colors.text}
      strokeWidth={OUTLINE_WIDTHS[kind]}
    />
  );
});

function LabelRows({
  label,
  isBold,
  color,
}: {
  label: SchematicLabel;
  isBold: boolean;
  color: string;
}) {
  const firstBaseline = label.y + LABEL_ROW_HEIGHT / 2 + LABEL_FONT_SIZE * BASELINE_OFFSET_EM;

  return label.rows.map((row, rowIndex) => (
    <Text
      key={rowIndex}
      x={label.x + label.width * ANCHOR_FRACTIONS[label.anchor]}
      y={firstBaseline + rowIndex * LABEL_ROW_HEIGHT}
      textAnchor={label.anchor}
      fontFamily={(isBold ? typography.action : typography.micro).fontFamily}
      fontSize={LABEL_FONT_SIZE}
      fill={color}>
      {row}
    </Text>
  ));
}

export const NodeLabel = memo(({node}: {node: SchematicNode}) => {
  const {colors} = useAppTheme();
  const isBold = node.kind !== 'stop';

  return (
    <LabelRows
      label={node.label}
      isBold={isBold}
      color={isBold ? colors.text : colors.textSecondary}
    />
  );
});

/** Moves a label away from its node, so that a pill around it leaves the node uncovered. */
function getPillLabel({y, label}: SchematicNode): SchematicLabel {
  if (label.anchor === 'middle') {
    return {...label, y: label.y + Math.sign(label.y - y) * 2 * PILL_PADDING.y};
  }
  return {...label, x: label.x + (label.anchor === 'start' ? 2 : -2) * PILL_PADDING.x};
}

/** An end of the trip: its symbol in a halo, and its label on a pill. */
export function ChosenNode({node, line}: NodeProps) {
  const {colors} = useAppTheme();
  const color = useLineColor(line);
  const label = getPillLabel(node);

  return (
    <>
      <Circle cx={node.x} cy={node.y} r={HALO_RADIUS} fill={color} fillOpacity={0.25} />
      <NodeSymbol node={node} line={line} />
      <Rect
        x={label.x - PILL_PADDING.x}
        y={label.y - PILL_PADDING.y}
        width={label.width + 2 * PILL_PADDING.x}
        height={label.height + 2 * PILL_PADDING.y}
        rx={radii.tag}
        fill={colors.inverseSurface}
      />
      <LabelRows label={label} isBold color={colors.onInverseSurface} />
    </>
  );
}
