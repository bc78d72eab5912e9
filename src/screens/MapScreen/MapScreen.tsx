import {useTranslation} from 'react-i18next';

import {Box, Chip, Icon, IconButton} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';

import type {TabScreenProps} from '../screenParams';
import {CategoryChips} from './controls/CategoryChips';
import {CompassButton} from './controls/CompassButton';
import {LocateButton} from './controls/LocateButton';
import {LocationBanner} from './controls/LocationBanner';
import {MapSearchBar} from './controls/MapSearchBar';
import {ScaleBar} from './controls/ScaleBar';
import {HomeMap} from './HomeMap';
import {LayersSheet} from './sheets/LayersSheet';
import {PlaceSheet} from './sheets/PlaceSheet';
import {ResultsSheet} from './sheets/ResultsSheet';
import {useMapLayout} from './useMapLayout';
import {useMapScreen} from './useMapScreen';

export function MapScreen(props: TabScreenProps<'Map'>) {
  const {t} = useTranslation();
  const screen = useMapScreen(props);
  const {camera, pinned, selectedPlace, sheet} = screen;
  const {actions, mode, viewportStore} = camera;
  const {group} = pinned;
  const layout = useMapLayout(sheet !== null);
  const isLargeText = useIsLargeText();
  const hasRoomForBanner = !sheet || (sheet === 'layers' && !isLargeText);
  const sheetProps = {onClose: screen.closeSheet, onHeightChange: layout.setSheetHeight};

  return (
    <Box position="absolute" top={0} left={0} right={0} height={layout.height}>
      <HomeMap
        cameraMode={mode}
        viewportStore={viewportStore}
        bookmarks={screen.bookmarks}
        pinnedPlaces={pinned.places}
        selectedPlace={selectedPlace}
        insets={layout.mapInsets}
        scaleBar={!sheet && <ScaleBar viewportStore={viewportStore} />}
        onPress={screen.handleMapPress}
        onLongPress={screen.dropPin}
        onUserGesture={actions.handleUserGesture}
        onViewportChange={actions.handleViewportChange}
        onViewportIdle={actions.handleViewportIdle}
      />

      <Box position="absolute" paddingTop="sm" pointerEvents="box-none" {...layout.controlInsets}>
        <MapSearchBar onSearch={screen.openSearch} onSettings={screen.openSettings} />
        {hasRoomForBanner && <LocationBanner viewportStore={viewportStore} />}
        {!sheet && <CategoryChips onSelect={pinned.searchGroup} />}
        {sheet === 'results' && group && mode.type === 'free' && (
          <Box alignSelf="center" marginTop="xs">
            <Chip
              isFloating
              label={t('map.results.searchHere')}
              leading={<Icon name="refresh" color="primary" size={18} />}
              onPress={() => pinned.searchGroup(group)}
            />
          </Box>
        )}
        <Box
          flex={1}
          flexDirection={layout.isLandscape ? 'row' : 'column'}
          alignItems="flex-end"
          justifyContent="flex-end"
          gap="sm"
          margin="lg"
          marginTop="none"
          pointerEvents="box-none">
          {!sheet && <CompassButton viewportStore={viewportStore} onPress={actions.resetNorth} />}
          {!layout.isLandscape && <Box flex={1} pointerEvents="none" />}
          {!sheet && (
            <IconButton
              variant="floating"
              icon="layers"
              label={t('map.layers.title')}
              onPress={screen.openLayers}
            />
          )}
          <LocateButton isFollowing={mode.type === 'follow'} onFollow={actions.followUser} />
        </Box>
      </Box>

      {sheet === 'layers' && <LayersSheet {...sheetProps} />}
      {sheet === 'results' && (
        <ResultsSheet {...sheetProps} pinned={pinned} onSelect={screen.selectResult} />
      )}
      {selectedPlace && (
        <PlaceSheet key={screen.selectionKey} {...sheetProps} place={selectedPlace} />
      )}
    </Box>
  );
}
