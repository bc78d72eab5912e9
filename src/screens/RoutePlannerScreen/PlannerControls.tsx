import {useIsLargeText} from '@hooks/useIsLargeText';

import {AvoidChips} from './AvoidChips';
import {PlannerTabs} from './PlannerTabs';
import {PlanStatusNotice} from './PlanStatusNotice';
import {PreviewControls} from './PreviewControls';
import {RouteFacts} from './RouteFacts';
import {TravelModeControl} from './TravelModeControl';
import type {PlannerTab, RoutePlanner} from './useRoutePlannerScreen';

interface PlannerControlsProps {
  planner: RoutePlanner;
  /** Puts the facts in one row and the options below the tabs, so that the tabs stay in view. */
  isCompact: boolean;
  onSelectTab(tab: PlannerTab): void;
}

/** What the sheet shows between the summary and the steps. */
export function PlannerControls({planner, isCompact, onSelectTab}: PlannerControlsProps) {
  const {status, indexedRoute, playback} = planner;
  const isLargeText = useIsLargeText();
  const hasAvoidChips =
    planner.mode === 'car' && (status === 'ready' || (status === 'calculating' && !isCompact));
  const options = !playback && (
    <>
      {isLargeText && (
        <TravelModeControl planner={planner} marginHorizontal="lg" marginVertical="sm" />
      )}
      {hasAvoidChips && <AvoidChips />}
    </>
  );

  return (
    <>
      {indexedRoute && !playback && (
        <RouteFacts route={indexedRoute.route} isSingleRow={isCompact} />
      )}
      {!isCompact && options}
      {status === 'ready' ? (
        <PlannerTabs activeTab={planner.tab} onSelect={onSelectTab} />
      ) : (
        <PlanStatusNotice status={status} planner={planner} />
      )}
      {isCompact && options}
      {indexedRoute && playback && (
        <PreviewControls indexedRoute={indexedRoute} playback={playback} />
      )}
    </>
  );
}
