import {useTranslation} from 'react-i18next';

import {Box, Card, Text} from '@components';
import {isOverSpeedLimit} from '@domain/Navigation/guidanceDisplay';
import {useFormatter} from '@hooks/useFormatter';
import {lightColors} from '@theme/colors';
import {KMH_PER_MPS} from '@utils/speed';

import {GuidanceText} from './GuidanceText';

const SIGN_SIZE = 46;
/** A road sign has the same colours by day and by night. */
const SIGN_STYLE = {borderColor: lightColors.danger, boxShadow: `0 0 0 1.5px ${lightColors.white}`};

export function SpeedGauge({
  speedMps,
  limitKmh,
}: {
  speedMps: number | null;
  limitKmh: number | null;
}) {
  const {t} = useTranslation();
  const {formatSpeed, getSpeedMeasure, unitSystem} = useFormatter();
  const isOverLimit =
    speedMps !== null && limitKmh !== null && isOverSpeedLimit(speedMps, limitKmh);
  const limitMps = limitKmh === null ? null : limitKmh / KMH_PER_MPS;

  return (
    <Card
      isFloating
      flexDirection="row"
      alignItems="center"
      gap="xs"
      paddingHorizontal="sm"
      paddingVertical="xs"
      minHeight={64}
      backgroundColor={isOverLimit ? 'danger' : 'surfaceFloating'}>
      <Box
        accessible
        role="img"
        aria-label={
          speedMps === null
            ? t('navigation.speedUnknown')
            : t('navigation.speed', {speed: formatSpeed(speedMps)})
        }
        minWidth={SIGN_SIZE}
        alignItems="center">
        <GuidanceText variant="display" color={isOverLimit ? 'onDanger' : 'text'}>
          {speedMps === null ? '–' : getSpeedMeasure(speedMps).value}
        </GuidanceText>
        <GuidanceText variant="micro" color={isOverLimit ? 'onDanger' : 'textSecondary'}>
          {unitSystem.speedUnit}
        </GuidanceText>
      </Box>
      {limitMps !== null && (
        <Box
          accessible
          role="img"
          aria-label={t(isOverLimit ? 'navigation.overSpeedLimit' : 'navigation.speedLimit', {
            limit: formatSpeed(limitMps),
          })}
          width={SIGN_SIZE}
          height={SIGN_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          borderWidth={5}
          backgroundColor="white"
          style={SIGN_STYLE}>
          <Text variant="section" color="onAccent" maxFontSizeMultiplier={1}>
            {getSpeedMeasure(limitMps).value}
          </Text>
        </Box>
      )}
    </Card>
  );
}
