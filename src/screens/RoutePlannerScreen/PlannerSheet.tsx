import {useEffect, useMemo, useState} from 'react';
import {FlatList} from 'react-native';

import {Box, SHEET_HANDLE_HEIGHT} from '@components';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {clampNumber} from '@utils/number';

import {AvoidChips} from './AvoidChips';
import {PlannerTabs} from './PlannerTabs';
import {PlanStatusNotice} from './PlanStatusNotice';
import {PreviewControls} from './PreviewControls';
import {ResizableSheet} from './ResizableSheet';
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
  const [summaryHeight, measureSummary] = useMeasuredHeight();
  const [controlsHeight, measureControls] = useMeasuredHeight();
  const [snapIndex, setSnapIndex] = useState(DEFAULT_SNAP_INDEX);
  const {status, tab, indexedRoute, playback, selectedStep, selectStep} = planner;

  // The sheet keeps its height through a recalculation, which usually takes a few frames.
  const hasListHeight = tab === 'steps' && (status === 'ready' || status === 'calculating');
  const hasSummary = !playback || maxHeight >= MIN_HEIGHT_WITH_PREVIEW_SUMMARY;
  const headerHeight = SHEET_HANDLE_HEIGHT + summaryHeight;
  const contentHeight = hasListHeight ? defaultHeight : headerHeight + controlsHeight;
  const snapHeights = useMemo(
    () => [headerHeight, clampNumber(contentHeight, headerHeight, maxHeight), maxHeight],
    [headerHeight, contentHeight, maxHeight],
  );
  const mapInset = snapHeights[Math.min(snapIndex, DEFAULT_SNAP_INDEX)];

  useEffect(() => onHeightChange(mapInset), [mapInset, onHeightChange]);
  // A pressed step and the preview are shown on the map, which an expanded sheet covers.
  useEffect(() => setSnapIndex(DEFAULT_SNAP_INDEX), [tab, selectedStep]);

  return (
    <ResizableSheet
      snapHeights={snapHeights}
      snapIndex={snapIndex}
      onSnapIndexChange={setSnapIndex}
      header={
        <Box onLayout={measureSummary}>{hasSummary && <RouteSummary planner={planner} />}</Box>
      }>
      <FlatList
        data={tab === 'steps' ? indexedRoute?.route.steps : undefined}
        extraData={selectedStep}
        keyExtractor={step => String(step.index)}
        renderItem={({item}) => (
          <StepRow step={item} isSelected={item === selectedStep} onSelect={selectStep} />
        )}
        ListHeaderComponent={
          <Box onLayout={measureControls}>
            <SheetControls planner={planner} />
          </Box>
        }
      />
    </ResizableSheet>
  );
}
