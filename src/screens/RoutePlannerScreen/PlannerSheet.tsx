import {useCallback, useEffect, useMemo, useState} from 'react';
import {FlatList} from 'react-native';

import {Box, EXPANDED_INDEX, RESTING_INDEX, SHEET_HANDLE_HEIGHT} from '@components';
import {useIsCompactLayout} from '@hooks/useIsCompactLayout';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {sizes, spacing} from '@theme/metrics';
import type {Step} from '@types';

import {PlannerControls} from './PlannerControls';
import {ResizableSheet} from './ResizableSheet';
import {RouteSummary} from './RouteSummary';
import {StepRow} from './StepRow';
import type {PlannerTab, RoutePlanner} from './useRoutePlannerScreen';

/** A row of facts and the tabs. */
const MIN_LIST_HEIGHT = sizes.tag + spacing.md + sizes.touchTarget;

interface PlannerSheetProps {
  planner: RoutePlanner;
  /** Height of the sheet with the list of steps, until the user drags it. */
  defaultHeight: number;
  /** Limit of the height until the user drags it, which keeps the card above in view. */
  maxRestingHeight: number;
  maxHeight: number;
  /** Reports the height that the map must keep clear. */
  onHeightChange(height: number): void;
}

export function PlannerSheet({
  planner,
  defaultHeight,
  maxRestingHeight,
  maxHeight,
  onHeightChange,
}: PlannerSheetProps) {
  const isCompact = useIsCompactLayout();
  const [summaryHeight, measureSummary] = useMeasuredHeight();
  const [controlsHeight, measureControls] = useMeasuredHeight();
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);
  const {status, tab, indexedRoute, playback, selectedStep, selectStep} = planner;
  const headerHeight = SHEET_HANDLE_HEIGHT + summaryHeight;

  function getRestingHeight(): number {
    const heightWithoutSteps = headerHeight + controlsHeight;
    if (tab === 'steps' && status === 'ready') {
      return Math.max(defaultHeight, headerHeight + MIN_LIST_HEIGHT);
    }
    // The sheet does not shrink for a recalculation, which usually takes a few frames.
    return status === 'calculating'
      ? Math.max(defaultHeight, heightWithoutSteps)
      : heightWithoutSteps;
  }

  const restingHeight = Math.max(headerHeight, Math.min(getRestingHeight(), maxRestingHeight));
  const snapHeights = useMemo(
    () => [headerHeight, restingHeight, maxHeight],
    [headerHeight, restingHeight, maxHeight],
  );
  const mapInset = snapHeights[Math.min(snapIndex, RESTING_INDEX)];
  useEffect(() => onHeightChange(mapInset), [mapInset, onHeightChange]);

  /** Steps expands the sheet where the list needs it, and toggles it without a drag. */
  function selectTab(nextTab: PlannerTab): void {
    const expandsList =
      nextTab === 'steps' && (isCompact || tab === 'steps') && snapIndex !== EXPANDED_INDEX;
    setSnapIndex(expandsList ? EXPANDED_INDEX : RESTING_INDEX);
    planner.selectTab(nextTab);
  }

  const showStepOnMap = useCallback(
    (step: Step) => {
      setSnapIndex(RESTING_INDEX);
      selectStep(step);
    },
    [selectStep],
  );

  return (
    <ResizableSheet
      snapHeights={snapHeights}
      snapIndex={snapIndex}
      onSnapIndexChange={setSnapIndex}
      header={
        <Box onLayout={measureSummary}>
          {!(playback && isCompact) && <RouteSummary planner={planner} />}
        </Box>
      }>
      <FlatList
        data={tab === 'steps' ? indexedRoute?.route.steps : undefined}
        extraData={selectedStep}
        keyExtractor={step => String(step.index)}
        renderItem={({item}) => (
          <StepRow step={item} isSelected={item === selectedStep} onSelect={showStepOnMap} />
        )}
        ListHeaderComponent={
          <Box onLayout={measureControls}>
            <PlannerControls planner={planner} isCompact={isCompact} onSelectTab={selectTab} />
          </Box>
        }
      />
    </ResizableSheet>
  );
}
