import {useTranslation} from 'react-i18next';

import {Box, Divider, Row, Text} from '@components';
import type {Split} from '@domain/Track/splits';
import {getAverageSpeedMps} from '@domain/Track/trackTotals';
import {useFormatter} from '@hooks/useFormatter';
import {formatPace} from '@i18n/trackText';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import type {Track} from '@types';
import {findMinimum} from '@utils/findMinimum';

import {SectionHeading} from './SectionHeading';

/** Leaves room for the label of the fastest split. */
const MAX_BAR_PERCENT = 72;
const MIN_BAR_PERCENT = 6;
/** Paces differ by a few percent, which bars proportional to the speed would hide. */
const BAR_CONTRAST_EXPONENT = 3;

const getSpeedMps = (split: Split) => getAverageSpeedMps(split) ?? 0;

export function SplitList({track, splits}: {track: Track; splits: Split[]}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {longUnit, longUnitM} = formatter.unitSystem;
  const wholeSplits = splits.filter(split => split.endPosition);
  const fastestSplit =
    wholeSplits.length > 1 && findMinimum(wholeSplits, split => -getSpeedMps(split));
  const maxSpeedMps = Math.max(Number.EPSILON, ...splits.map(getSpeedMps));

  function getBarPercent(split: Split): number {
    const fraction = (getSpeedMps(split) / maxSpeedMps) ** BAR_CONTRAST_EXPONENT;
    return MIN_BAR_PERCENT + (MAX_BAR_PERCENT - MIN_BAR_PERCENT) * fraction;
  }

  return (
    <Box>
      <SectionHeading
        title={t('tracker.detail.splits')}
        detail={t('tracker.detail.paceUnit', {unit: longUnit})}
      />
      {splits.map(split => (
        <Row key={split.endOffsetM} accessible gap="xs" minHeight={30}>
          <Box minWidth={28}>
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
              <Text
                variant="micro"
                color="accentText"
                maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
                {t('tracker.detail.fastest')}
              </Text>
            )}
          </Row>
          <Text variant="label">{formatPace(getSpeedMps(split), formatter)}</Text>
        </Row>
      ))}
      <Divider marginVertical="sm" />
      <Row accessible gap="sm">
        <Text variant="label" color="textSecondary" flex={1}>
          {t('tracker.detail.averagePace')}
        </Text>
        <Text variant="action">{formatPace(getAverageSpeedMps(track), formatter)}</Text>
      </Row>
    </Box>
  );
}
