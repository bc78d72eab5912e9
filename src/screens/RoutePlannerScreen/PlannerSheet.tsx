import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {Box, DRAGGABLE_SHEET_PROPS, SHEET_HANDLE_HEIGHT} from '@components';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {spacing} from '@theme/metrics';
import type {Step} from '@types';
import {clampNumber} from '@utils/number';

import {AvoidChips} from './AvoidChips';
import {PlannerTabs} from './PlannerTabs';
import {PlanStatusNotice} from './PlanStatusNotice';
import {PreviewControls} from './PreviewControls';
import {RouteFacts} from './RouteFacts';
import {RouteSummary} from './RouteSummary';
import {StepRow} from './StepRow';
import type {RoutePlanner} from './useRoutePlannerScreen';

const DEFAULT_SNAP_INDEX = 1;
/** With less room than this, the preview hides the summary to leave some map. */
const MIN_HEIGHT_WITH_PREVIEW_SUMMARY = 520;

interface PlannerSheetProps {
  planner: RoutePlanner;
  /** Height of the sheet with the list of steps, until the user drags it. */
  defaultHeight: number;
  maxHeight: number;
  /** Reports the height that the map must keep clear. */
  onHeightChange(height: number): void;
}

function SheetControls({planner}: {planner: RoutePlanner}) {
  const {status, indexedRoute, playback} = planner;

  return (
    <>
      {indexedRoute && !playback && <RouteFacts route={indexedRoute.route} />}
      {planner.mode === 'car' && !playback && <AvoidChips />}
      {status === 'ready' ? (
        <PlannerTabs activeTab={planner.tab} onSelect={planner.selectTab} />
      ) : (
        <PlanStatusNotice status={status} planner={planner} />
      )}
      {indexedRoute && playback && (
        <PreviewControls indexedRoute={indexedRoute} playback={playback} />
      )}
    </>
  );
}

export function PlannerSheet({
  planner,
  defaultHeight,
  maxHeight,
  onHeightChange,
}: PlannerSheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const [summaryHeight, measureSummary] = useMeasuredHeight();
  const [controlsHeight, measureControls] = useMeasuredHeight();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const {status, tab, indexedRoute, playback, selectedStep, selectStep} = planner;

  // The sheet keeps its height through a recalculation, which usually takes a few frames.
  const hasListHeight = tab === 'steps' && (status === 'ready' || status === 'calculating');
  const collapsedHeight = SHEET_HANDLE_HEIGHT + summaryHeight + spacing.sm;
  const contentHeight = hasListHeight
    ? defaultHeight
    : SHEET_HANDLE_HEIGHT + summaryHeight + controlsHeight;
  // Snap points must be distinct.
  const middleHeight = clampNumber(contentHeight, collapsedHeight + 1, maxHeight - 1);
  const snapPoints = useMemo(
    () => [collapsedHeight, middleHeight, maxHeight],
    [collapsedHeight, middleHeight, maxHeight],
  );

  useEffect(
    () => onHeightChange(isCollapsed ? collapsedHeight : middleHeight),
    [isCollapsed, collapsedHeight, middleHeight, onHeightChange],
  );

  useEffect(() => sheetRef.current?.snapToIndex(DEFAULT_SNAP_INDEX), [middleHeight]);

  const showStep = useCallback(
    (step: Step) => {
      selectStep(step);
      sheetRef.current?.snapToIndex(DEFAULT_SNAP_INDEX);
    },
    [selectStep],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      index={DEFAULT_SNAP_INDEX}
      snapPoints={snapPoints}
      animateOnMount={false}
      onChange={index => setIsCollapsed(index === 0)}
      {...DRAGGABLE_SHEET_PROPS}>
      <Box onLayout={measureSummary}>
        {(!playback || maxHeight >= MIN_HEIGHT_WITH_PREVIEW_SUMMARY) && (
          <RouteSummary planner={planner} />
        )}
      </Box>
      <BottomSheetFlatList
        data={tab === 'steps' ? indexedRoute?.route.steps : undefined}
        extraData={selectedStep}
        keyExtractor={(step: Step) => String(step.index)}
        renderItem={({item}: {item: Step}) => (
          <StepRow step={item} isSelected={item === selectedStep} onSelect={showStep} />
        )}
        ListHeaderComponent={
          <Box onLayout={measureControls}>
            <SheetControls planner={planner} />
          </Box>
        }
      />
    </BottomSheet>
  );
}
