import Svg from 'react-native-svg';

import {useAppTheme} from '@hooks/useAppTheme';
import type {Lane, LaneDirection, Maneuver} from '@types';

import {Arrow, type ArrowShape, FADED_OPACITY, mirrorArrow} from './Arrow';

const SIZE = 32;
const HEAD_SCALE = 0.72;

const TURN = {
  path: 'M12 22V17a4 4 0 0 1 4-4h2',
  head: {x: 18.5, y: 13, angleDeg: 90, scale: HEAD_SCALE},
};
const SLIGHT_TURN = {
  path: 'M12 22V19a5 5 0 0 1 1.5-3.5L18 11',
  head: {x: 18, y: 11, angleDeg: 45, scale: HEAD_SCALE},
};

/** The arrows share one stem, so that those of a lane merge into one symbol. */
const ARROWS: Record<LaneDirection, ArrowShape> = {
  straight: {path: 'M12 22V6.5', head: {x: 12, y: 6, angleDeg: 0, scale: HEAD_SCALE}},
  right: TURN,
  left: mirrorArrow(TURN),
  slight_right: SLIGHT_TURN,
  slight_left: mirrorArrow(SLIGHT_TURN),
  u_turn: {
    path: 'M12 22V12a3.8 3.8 0 0 0-7.6 0v3',
    head: {x: 4.4, y: 15, angleDeg: 180, scale: HEAD_SCALE},
  },
};

/** A lane's painted arrows. Those that do not lead into `maneuver` are faded. */
export function LaneIcon({lane, maneuver}: {lane: Lane; maneuver: Maneuver}) {
  const {colors} = useAppTheme();
  const exactDirection = lane.directions.find(direction => direction === maneuver);

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 24 24">
      {lane.directions.map((direction, index) => (
        <Arrow
          key={index}
          shape={ARROWS[direction]}
          color={colors.onGuidance}
          opacity={
            lane.isActive && (!exactDirection || direction === exactDirection) ? 1 : FADED_OPACITY
          }
        />
      ))}
    </Svg>
  );
}
