import {useTranslation} from 'react-i18next';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useStore} from 'zustand';

import {PressableBox, Text} from '@components';
import {useAppTheme} from '@hooks/useAppTheme';
import {useHeading} from '@hooks/useHeading';
import {shadows, sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import {joinDetails} from '@utils/text';

import type {ViewportStore} from '../useCameraControl';

const DIAL_RADIUS = 15;
const TICK_COUNT = 12;
const TICK_WIDTH = 1.2;
const TICK_PATTERN = [TICK_WIDTH, (2 * Math.PI * DIAL_RADIUS) / TICK_COUNT - TICK_WIDTH];

interface CompassButtonProps {
  viewportStore: ViewportStore;
  onPress(): void;
}

/** The needle points to true north and needs the sensor. The dot marks the map's north. */
export function CompassButton({viewportStore, onPress}: CompassButtonProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {headingDeg, hasSensor} = useHeading();
  const mapBearingDeg = useStore(viewportStore, ({bearingDeg}) => Math.round(bearingDeg) % 360);
  const hasHeading = headingDeg !== null;
  const hasNeedle = hasSensor && hasHeading;

  if (!hasHeading && mapBearingDeg === 0) {
    return null;
  }
  return (
    <PressableBox
      aria-label={joinDetails(
        t('map.resetNorth'),
        hasHeading && t('map.heading', {degrees: headingDeg}),
      )}
      onPress={onPress}
      alignItems="center"
      width={sizes.mapButton}
      paddingVertical="xs"
      borderRadius="control"
      backgroundColor="surfaceFloating"
      style={shadows.floating}>
      <Svg width={38} height={38} viewBox="-19 -19 38 38">
        <G transform={`rotate(${-mapBearingDeg})`}>
          <Circle
            r={DIAL_RADIUS}
            fill="none"
            stroke={colors.outline}
            strokeWidth={2.5}
            strokeDasharray={TICK_PATTERN}
            strokeDashoffset={TICK_WIDTH / 2}
          />
          {(mapBearingDeg !== 0 || !hasNeedle) && (
            <Circle cy={-DIAL_RADIUS} r={3.2} fill={colors.primary} />
          )}
        </G>
        {hasNeedle && (
          <G transform={`rotate(${-headingDeg})`}>
            <Path d="M0-12 4 0H-4z" fill={colors.danger} />
            <Path d="M0 12 4 0H-4z" fill={colors.outline} />
          </G>
        )}
      </Svg>
      <Text variant="micro" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {hasHeading ? `${headingDeg}°` : 'N'}
      </Text>
    </PressableBox>
  );
}
