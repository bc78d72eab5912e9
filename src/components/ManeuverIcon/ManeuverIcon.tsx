import {memo} from 'react';
import Svg, {Text as SvgText} from 'react-native-svg';

import {useAppTheme} from '@hooks/useAppTheme';
import type {ThemeColor} from '@theme/theme';
import {BOLD_FONT_FAMILY} from '@theme/typography';
import type {Maneuver, Step} from '@types';

import {Icon} from '../Icon/Icon';
import {Arrow, type ArrowShape, mirrorArrow} from './Arrow';

const TURN = {path: 'M5 21.5V13.5a5 5 0 0 1 5-5h5', head: {x: 15, y: 8.5, angleDeg: 90}};
const SLIGHT_TURN = {path: 'M8 21.5V16a5 5 0 0 1 1.5-3.5L14 8', head: {x: 14, y: 8, angleDeg: 45}};
const FORK = {
  path: 'M11 21.5V16a5 5 0 0 1 1.5-3.5L16.5 8.5',
  head: {x: 16.5, y: 8.5, angleDeg: 45},
  branchPath: 'M11 16a5 5 0 0 0-1.5-3.5L3.5 6.5',
};
const EXIT = {
  path: 'M6 21.5V20a5 5 0 0 1 1.5-3.5L15 9',
  head: {x: 15, y: 9, angleDeg: 45},
  branchPath: 'M6 20V3',
};

const ARROWS: Record<Exclude<Maneuver, 'arrive'>, ArrowShape> = {
  straight: {path: 'M12 21.5V8.5', head: {x: 12, y: 8.5, angleDeg: 0}},
  right: TURN,
  left: mirrorArrow(TURN),
  slight_right: SLIGHT_TURN,
  slight_left: mirrorArrow(SLIGHT_TURN),
  u_turn: {path: 'M19 21.5V9a5.5 5.5 0 0 0-11 0v5', head: {x: 8, y: 14, angleDeg: 180}},
  roundabout: {
    path: 'M13 22.5V18.5a8 8 0 1 0-7.5-10.7',
    head: {x: 5.5, y: 7.8, angleDeg: 195, scale: 0.75},
    branchPath: 'M5.5 7.8A8 8 0 0 0 13 18.5',
  },
};

function getArrowShape(maneuver: keyof typeof ARROWS, {fork, ramp}: Step): ArrowShape {
  if (ramp && (maneuver === 'slight_left' || maneuver === 'slight_right')) {
    return maneuver === 'slight_left' ? mirrorArrow(EXIT) : EXIT;
  }
  if (fork) {
    return fork === 'left' ? mirrorArrow(FORK) : FORK;
  }
  return ARROWS[maneuver];
}

interface ManeuverIconProps {
  step: Step;
  color: ThemeColor;
  size: number;
}

/** Decorative: the text beside it names the manoeuvre. */
export const ManeuverIcon = memo(({step, color, size}: ManeuverIconProps) => {
  const {colors} = useAppTheme();

  if (step.maneuver === 'arrive') {
    return <Icon name={step.viaIndex === undefined ? 'flag' : 'place'} color={color} size={size} />;
  }
  if (step.ferry || step.border) {
    return <Icon name={step.ferry ? 'directions-boat' : 'badge'} color={color} size={size} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Arrow shape={getArrowShape(step.maneuver, step)} color={colors[color]} />
      {step.exitNumber !== undefined && (
        <SvgText
          x={13.3}
          y={13.8}
          fill={colors[color]}
          fontFamily={BOLD_FONT_FAMILY}
          fontSize={9.5}
          textAnchor="middle">
          {step.exitNumber}
        </SvgText>
      )}
    </Svg>
  );
});
