import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Box, Icon, PressableBox, Text} from '@components';
import {useLocationStatus} from '@hooks/useLocation';
import {useScaledWindowSize} from '@hooks/useScaledWindowSize';
import {shadows, sizes} from '@theme/metrics';
import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

import type {ViewportStore} from '../useCameraControl';

const CAPITAL_RADIUS_M = 15_000;
// Window sizes at the default text size. The banner sheds its extras to leave room for the map.
const MIN_ROW_WIDTH = 260;
const MIN_WIDTH_WITH_ICON = 380;
const MIN_HEIGHT_WITH_MESSAGE = 500;

export function LocationBanner({viewportStore}: {viewportStore: ViewportStore}) {
  const {t} = useTranslation();
  const {width, height} = useScaledWindowSize();
  const isRow = width >= MIN_ROW_WIDTH;
  const {status, enableLocation} = useLocationStatus();
  const offMessage = useStore(viewportStore, ({center}) =>
    getDistanceM(center, CAPITAL_POSITION) < CAPITAL_RADIUS_M ? 'showingCapital' : 'positionHidden',
  );

  if (status === null || status === 'granted') {
    return null;
  }
  const isApproximate = status === 'approximate';
  return (
    <PressableBox
      onPress={enableLocation}
      flexDirection={isRow ? 'row' : 'column'}
      alignItems={isRow ? 'center' : 'stretch'}
      columnGap="md"
      marginHorizontal="lg"
      marginTop="sm"
      padding="md"
      borderRadius="control"
      backgroundColor="accentContainer"
      style={shadows.floating}>
      {width >= MIN_WIDTH_WITH_ICON && (
        <Box
          width={sizes.chip}
          height={sizes.chip}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor="accent">
          <Icon name="location-off" color="onAccent" size={20} />
        </Box>
      )}
      <Box flexGrow={1} flexShrink={1}>
        <Text variant="itemTitle">
          {t(isApproximate ? 'map.locationBanner.approximateTitle' : 'common.location.off')}
        </Text>
        {height >= MIN_HEIGHT_WITH_MESSAGE && (
          <Text variant="detail" color="textSecondary">
            {t(`map.locationBanner.${isApproximate ? 'approximate' : offMessage}`)}
          </Text>
        )}
      </Box>
      <Text variant="action" color="primary" marginRight="xs">
        {t('map.locationBanner.turnOn')}
      </Text>
    </PressableBox>
  );
}
