import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Box, Divider, Row, Text} from '@components';
import type {Split} from '@domain/Track/splits';
import {getAverageSpeedMps} from '@domain/Track/trackTotals';
import {useFormatter} from '@hooks/useFormatter';
import {formatPace, getTrackSpeedMeasure} from '@i18n/trackText';
import type {Track} from '@types';
import {findMinimum} from '@utils/findMinimum';

import {SectionHeading} from './SectionHeading';

const LABEL_WIDTH = 28;
/** Leaves room for the label of the fastest split. */
const MAX_BAR_PERCENT = 72;
const MIN_BAR_PERCENT = 6;
/** Paces differ by a few percent, which bars proportional to the speed would hide. */
const BAR_CONTRAST_EXPONENT = 3;

const getSpeedMps = (split: Split) => getAverageSpeedMps(split) ?? 0;

export function SplitList({track, splits}: {track: Track; splits: Split[]}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const formatter = useFormatter();
  const {longUnit, longUnitM, speedUnit} = formatter.unitSystem;
  // Cyclists think in speed, and runners and walkers in pace.
  const showsSpeed = track.activity === 'cycle';
  const wholeSplits = splits.filter(split => split.endPosition);
  const fastestSplit =
    wholeSplits.length > 1 && findMinimum(wholeSplits, split => -getSpeedMps(split));
  const maxSpeedMps = Math.max(Number.EPSILON, ...splits.map(getSpeedMps));

  function formatRate(speedMps: number | null): string {
    return showsSpeed
      ? getTrackSpeedMeasure(speedMps, formatter).value
      : formatPace(speedMps, formatter);
  }

  function getBarPercent(split: Split): number {
    const fraction = (getSpeedMps(split) / maxSpeedMps) ** BAR_CONTRAST_EXPONENT;
    return MIN_BAR_PERCENT + (MAX_BAR_PERCENT - MIN_BAR_PERCENT) * fraction;
  }

  return (
    <Box>
      <SectionHeading
        title={t('tracker.detail.splits')}
        detail={showsSpeed ? speedUnit : t('tracker.detail.paceUnit', {unit: longUnit})}
      />
      {splits.map(split => (
        <Row key={split.endOffsetM} accessible gap="xs" minHeight={30}>
          <Box minWidth={LABEL_WIDTH * fontScale}>
            <Text variant="label" color="textSecondary">
              {formatter.formatNumber(split.endOffsetM / longUnitM, split.endPosition ? 0 : 1)}
            </Text>
          </Box>
          <Row flex={1} gap="sm">
            <Box
              width={`${getBarPercent(split)}%`}
              height={12}
              flexShrink={1}
              borderRadius="pill"
              backgroundColor={split === fastestSplit ? 'accent' : 'success'}
            />
            {split === fastestSplit && (
              <Text variant="micro" color="accentText">
                {t('tracker.detail.fastest')}
              </Text>
            )}
          </Row>
          <Text variant="label">{formatRate(getSpeedMps(split))}</Text>
        </Row>
      ))}
      <Divider marginVertical="sm" />
      <Row accessible gap="sm">
        <Text variant="label" color="textSecondary" flex={1}>
          {t(showsSpeed ? 'tracker.detail.averageSpeed' : 'tracker.detail.averagePace')}
        </Text>
        <Text variant="action">{formatRate(getAverageSpeedMps(track))}</Text>
      </Row>
    </Box>
  );
}
