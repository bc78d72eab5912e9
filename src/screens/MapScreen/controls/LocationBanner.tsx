import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';

import {Box, Icon, PressableBox, Text} from '@components';
import {useLocationStatus} from '@hooks/useLocation';
import {shadows, sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

import type {ViewportStore} from '../useCameraControl';

const CAPITAL_RADIUS_M = 15_000;
const MIN_WIDTH_WITH_ICON = 380;

export function LocationBanner({viewportStore}: {viewportStore: ViewportStore}) {
  const {t} = useTranslation();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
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
      flexDirection="row"
      alignItems="center"
      gap="md"
      marginHorizontal="lg"
      marginTop="sm"
      padding="md"
      borderRadius="control"
      backgroundColor="accentContainer"
      style={shadows.floating}>
      {hasIcon && (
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
      <Box flex={1}>
        <Text variant="itemTitle" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {t(isApproximate ? 'common.location.approximate' : 'common.location.off')}
        </Text>
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {t(`map.locationBanner.${isApproximate ? 'approximate' : offMessage}`)}
        </Text>
      </Box>
      <Text
        variant="action"
        color="primary"
        marginRight="xs"
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {t('map.locationBanner.turnOn')}
      </Text>
    </PressableBox>
  );
}
