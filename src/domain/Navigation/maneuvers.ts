import type {Route, Step} from '@types';

/** Whether the step only gives the road a new name, which needs no action from the user. */
export function isRenaming({steps}: Route, stepIndex: number): boolean {
  const {maneuver, departBearingDeg, ramp, ferry, border} = steps[stepIndex];
  return (
    maneuver === 'straight' &&
    departBearingDeg === undefined &&
    !(ramp || ferry || border || steps[stepIndex - 1].ferry)
  );
}

/** The first step after `stepIndex` that is not a renaming. */
export function getNextManeuver(route: Route, stepIndex: number): Step {
  let index = stepIndex + 1;
  while (isRenaming(route, index)) {
    index++;
  }
  return route.steps[index];
}

/** The last step before `stepIndex` that is not a renaming. */
export function getPreviousManeuver(route: Route, stepIndex: number): Step {
  let index = stepIndex - 1;
  while (isRenaming(route, index)) {
    index--;
  }
  return route.steps[index];
}

/** Distance to the manoeuvre at `stepIndex` from the previous one. */
export function getApproachM(route: Route, stepIndex: number): number {
  return route.steps
    .slice(getPreviousManeuver(route, stepIndex).index, stepIndex)
    .reduce((sumM, step) => sumM + step.distanceM, 0);
}
