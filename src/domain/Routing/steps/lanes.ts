import type {Lane, LaneDirection, Maneuver} from '@types';

/** Any other value, such as "through", "none" or "merge_to_left", goes straight on. */
const DIRECTION_BY_MARKING = new Map<string, LaneDirection>([
  ['left', 'left'],
  ['sharp_left', 'left'],
  ['slight_left', 'slight_left'],
  ['right', 'right'],
  ['sharp_right', 'right'],
  ['slight_right', 'slight_right'],
  ['reverse', 'u_turn'],
]);

/** The markings that can lead into a manoeuvre, best first. */
const DIRECTIONS_BY_MANEUVER: Partial<Record<Maneuver, LaneDirection[]>> = {
  left: ['left', 'slight_left'],
  right: ['right', 'slight_right'],
  slight_left: ['slight_left', 'left', 'straight'],
  slight_right: ['slight_right', 'right', 'straight'],
  u_turn: ['u_turn', 'left'],
};

/** Parses a `turn:lanes` value. Returns undefined unless a lane leads into `maneuver`. */
export function getLanes(turnLanes: string, maneuver: Maneuver): Lane[] | undefined {
  const lanes = turnLanes
    .split('|')
    .map(lane =>
      lane.split(';').map(marking => DIRECTION_BY_MARKING.get(marking.trim()) ?? 'straight'),
    );
  const activeDirection = DIRECTIONS_BY_MANEUVER[maneuver]?.find(direction =>
    lanes.some(directions => directions.includes(direction)),
  );
  return (
    activeDirection &&
    lanes.map(directions => ({directions, isActive: directions.includes(activeDirection)}))
  );
}
