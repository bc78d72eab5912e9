import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';

import {Box, Icon, Row, SwipeableCard, Text} from '@components';
import {getTrackDateMs} from '@domain/Track/trackCalendar';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {formatTrackDate, formatTrackDistance} from '@i18n/trackText';
import {activityStyles} from '@theme/activityStyles';
import {tones} from '@theme/tones';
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
  const isLargeText = useIsLargeText();
  const {icon, tone} = activityStyles[track.activity];
  const dateMs = getTrackDateMs(track);
  const dateText = isToday(dateMs) ? t('tracker.list.today') : formatTrackDate(dateMs, formatter);

  const name = (
    <Text variant="itemTitle" numberOfLines={isLargeText ? 4 : 2} flex={1}>
      {track.name}
    </Text>
  );
  const description = (
    <Text variant="detail" color="textSecondary" flexGrow={1} flexShrink={1}>
      {joinDetails(t(`tracker.activities.${track.activity}`), dateText)}
    </Text>
  );
  const distance = <Text variant="action">{formatTrackDistance(track.distanceM, formatter)}</Text>;
  const duration = track.movingTimeS > 0 && (
    <Text variant="detail" color="textSecondary">
      {formatter.formatStopwatch(track.movingTimeS)}
    </Text>
  );

  return (
    <Box marginBottom="sm">
      <SwipeableCard onPress={onPress} onDelete={onDelete}>
        {isLargeText ? (
          <Box gap="xs" padding="md">
            <Row gap="md">
              <TrackThumbnail track={track} />
              {name}
            </Row>
            {distance}
            <Row flexWrap="wrap" columnGap="md">
              {description}
              {duration}
            </Row>
          </Box>
        ) : (
          <Row gap="md" padding="md">
            <TrackThumbnail track={track} />
            <Box flex={1} gap="xxs" paddingRight="xs">
              <Row gap="sm" alignItems="baseline">
                {name}
                {distance}
              </Row>
              <Row gap="xs">
                <Icon name={icon} color={tones[tone].content} size={16} />
                {description}
                {duration}
              </Row>
            </Box>
          </Row>
        )}
      </SwipeableCard>
    </Box>
  );
}
