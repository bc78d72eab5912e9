import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';

import {Box, Icon, Row, SwipeableCard, Text} from '@components';
import {getTrackDateMs} from '@domain/Track/trackCalendar';
import {useFormatter} from '@hooks/useFormatter';
import {formatTrackDate, formatTrackDistance} from '@i18n/trackText';
import {activityStyles} from '@theme/activityStyles';
import {tones} from '@theme/tones';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import type {Track} from '@types';
import {joinDetails} from '@utils/text';

import {TrackThumbnail} from './TrackThumbnail';

interface TrackCardProps {
  track: Track;
  onPress(): void;
  onDelete(): void;
}

export function TrackCard({track, onPress, onDelete}: TrackCardProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {icon, tone} = activityStyles[track.activity];
  const dateMs = getTrackDateMs(track);
  const dateText = isToday(dateMs) ? t('tracker.list.today') : formatTrackDate(dateMs, formatter);

  return (
    <Box marginBottom="sm">
      <SwipeableCard onPress={onPress} onDelete={onDelete}>
        <Row gap="md" padding="md">
          <TrackThumbnail track={track} />
          <Box flex={1} gap="xxs" paddingRight="xs">
            <Row gap="sm" alignItems="baseline">
              <Text variant="itemTitle" numberOfLines={2} flex={1}>
                {track.name}
              </Text>
              <Text variant="action" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
                {formatTrackDistance(track.distanceM, formatter)}
              </Text>
            </Row>
            <Row gap="xs">
              <Icon name={icon} color={tones[tone].content} size={16} />
              <Text variant="detail" color="textSecondary" flex={1}>
                {joinDetails(t(`tracker.activities.${track.activity}`), dateText)}
              </Text>
              {track.movingTimeS > 0 && (
                <Text
                  variant="detail"
                  color="textSecondary"
                  maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
                  {formatter.formatStopwatch(track.movingTimeS)}
                </Text>
              )}
            </Row>
          </Box>
        </Row>
      </SwipeableCard>
    </Box>
  );
}
