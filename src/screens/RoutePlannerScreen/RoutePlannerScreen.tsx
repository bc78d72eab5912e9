import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box, Dialog, ScreenFooter} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import {getPlaceTitle} from '@i18n/placeText';
import {spacing} from '@theme/metrics';

import type {StackScreenProps} from '../screenParams';
import {PlannerAction} from './PlannerAction';
import {PlannerMap} from './PlannerMap';
import {PlannerSheet} from './PlannerSheet';
import {PreviewStepCard, StepCard} from './StepCard';
import {type RoutePlanner, useRoutePlannerScreen} from './useRoutePlannerScreen';
import {WaypointCard} from './WaypointCard';

/** The default share of a portrait screen for the sheet with the footer. */
const PANEL_HEIGHT_FRACTION = 0.56;
const MIN_MAP_HEIGHT = 204;
/** Holds the map's credit between the card and the tallest notice. */
const MIN_MAP_STRIP_HEIGHT = 48;

function HeaderCard({planner}: {planner: RoutePlanner}) {
  const {indexedRoute, playback, selectedStep, showWholeRoute} = planner;
  if (indexedRoute && playback) {
    return (
      <PreviewStepCard indexedRoute={indexedRoute} playback={playback} onBack={showWholeRoute} />
    );
  }
  if (indexedRoute && selectedStep) {
    return (
      <StepCard
        indexedRoute={indexedRoute}
        stepIndex={selectedStep.index}
        onBack={showWholeRoute}
      />
    );
  }
  return <WaypointCard planner={planner} />;
}

export function RoutePlannerScreen(props: StackScreenProps<'RoutePlanner'>) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const planner = useRoutePlannerScreen(props);
  const safeArea = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const sidePanelWidth = useSidePanelWidth();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const [sheetHeight, setSheetHeight] = useState(0);

  const isLandscape = sidePanelWidth > 0;

  const panelHeight = Math.min(
    height * PANEL_HEIGHT_FRACTION,
    height - safeArea.top - headerHeight - MIN_MAP_HEIGHT,
  );
  const maxSheetHeight = height - footerHeight - safeArea.top - spacing.sm;

  return (
    <Box flex={1}>
      <PlannerMap
        planner={planner}
        insets={{
          top: safeArea.top + headerHeight,
          right: safeArea.right,
          bottom: isLandscape ? safeArea.bottom : sheetHeight + footerHeight,
          left: sidePanelWidth,
        }}
      />
      <Box
        position="absolute"
        top={safeArea.top}
        left={sidePanelWidth}
        right={safeArea.right}
        paddingHorizontal="lg"
        paddingTop="sm"
        onLayout={measureHeader}>
        <HeaderCard planner={planner} />
      </Box>
      <Box
        position="absolute"
        top={0}
        bottom={0}
        left={safeArea.left}
        width={isLandscape ? sidePanelWidth - safeArea.left : '100%'}
        pointerEvents="box-none">
        <Box flex={1} justifyContent="flex-end" pointerEvents="box-none">
          <PlannerSheet
            planner={planner}
            defaultHeight={isLandscape ? maxSheetHeight : panelHeight - footerHeight}
            maxRestingHeight={
              maxSheetHeight - (isLandscape ? 0 : headerHeight + MIN_MAP_STRIP_HEIGHT)
            }
            maxHeight={maxSheetHeight}
            onHeightChange={setSheetHeight}
          />
        </Box>
        <ScreenFooter onLayout={measureFooter}>
          <PlannerAction planner={planner} />
        </ScreenFooter>
      </Box>
      {planner.distantOrigin && (
        <Dialog
          icon="my-location"
          title={t('planner.startElsewhere.title')}
          message={t('planner.startElsewhere.message', {
            origin: getPlaceTitle(planner.distantOrigin.place, t),
            distance: formatDistance(planner.distantOrigin.distanceM),
          })}
          actions={[
            {label: t('planner.startElsewhere.confirm'), onPress: planner.routeFromCurrentLocation},
            {label: t('common.cancel'), variant: 'text', onPress: planner.dismissDistantOrigin},
          ]}
          onDismiss={planner.dismissDistantOrigin}
        />
      )}
    </Box>
  );
}
