import {ThemeProvider} from '@shopify/restyle';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box, Button, Dialog, MapPanel, ScreenStatusBar, useMapPanelInsets} from '@components';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {getPlaceTitle} from '@i18n/placeText';
import {themes} from '@theme/theme';

import type {StackScreenProps} from '../screenParams';
import {GuidanceBanner} from './GuidanceBanner';
import {GuidanceControls} from './GuidanceControls';
import {GuidanceMap} from './GuidanceMap';
import {GuidanceWarnings} from './GuidanceWarnings';
import {TripProgress} from './TripProgress';
import {TripSummary} from './TripSummary';
import {useNavigationScreen} from './useNavigationScreen';

export function NavigationScreen(props: StackScreenProps<'Navigation'>) {
  const {t} = useTranslation();
  const {session, itinerary, colorScheme, cameraMode, ...screen} = useNavigationScreen(props);
  const safeArea = useSafeAreaInsets();
  const {insets, isLandscape, measurePanel} = useMapPanelInsets();
  const [bannerHeight, measureBanner] = useMeasuredHeight();
  if (!session || !itinerary) {
    return null;
  }
  const mapInsets =
    screen.isActive && !isLandscape ? {...insets, top: insets.top + bannerHeight} : insets;

  return (
    <ThemeProvider theme={themes[colorScheme]}>
      <ScreenStatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <GuidanceMap
        session={session}
        itinerary={itinerary}
        cameraMode={cameraMode}
        colorScheme={colorScheme}
        insets={mapInsets}
        onUserGesture={() => screen.setCameraMode('free')}
      />
      {screen.isActive && (
        <>
          <Box
            position="absolute"
            top={safeArea.top}
            left={safeArea.left}
            width={isLandscape ? insets.left - safeArea.left : '100%'}
            paddingTop="sm"
            paddingLeft="lg"
            paddingRight={isLandscape ? 'none' : 'lg'}
            onLayout={measureBanner}>
            <GuidanceBanner session={session} itinerary={itinerary} />
          </Box>
          <Box position="absolute" {...mapInsets} pointerEvents="box-none">
            <GuidanceControls
              session={session}
              hasFixTimedOut={screen.hasFixTimedOut}
              cameraMode={cameraMode}
              onCameraModeChange={screen.setCameraMode}
              onUpgrade={() => props.navigation.navigate('Upgrade')}
            />
            <GuidanceWarnings />
          </Box>
        </>
      )}
      <MapPanel
        onLayout={measurePanel}
        footer={
          !screen.isActive && <Button label={t('common.done')} onPress={screen.returnToMap} />
        }>
        {screen.isActive ? (
          <TripProgress
            session={session}
            itinerary={itinerary}
            onSkipStop={screen.skipStop}
            onEnd={screen.endGuidance}
          />
        ) : (
          <TripSummary
            session={session}
            destination={itinerary.destination}
            navigation={props.navigation}
          />
        )}
      </MapPanel>
      {screen.isConfirmingEnd && (
        <Dialog
          icon="navigation"
          title={t('navigation.endDialog.title')}
          message={t('navigation.endDialog.message', {
            destination: getPlaceTitle(itinerary.destination, t),
          })}
          actions={[
            {
              label: t('navigation.endDialog.confirm'),
              variant: 'danger',
              onPress: screen.endGuidance,
            },
            {label: t('navigation.endDialog.cancel'), variant: 'text', onPress: screen.cancelEnd},
          ]}
          onDismiss={screen.cancelEnd}
        />
      )}
    </ThemeProvider>
  );
}
