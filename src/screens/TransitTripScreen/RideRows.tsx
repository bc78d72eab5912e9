import {minutesToSeconds} from 'date-fns/minutesToSeconds';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon, LineBadge, PressableBox, StopRow, Text} from '@components';
import type {TripSegment} from '@domain/Transit/transitTypes';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {getDirectionText, getLineTitle} from '@i18n/transitText';
import {sizes} from '@theme/metrics';

export function RideRows({segment}: {segment: TripSegment}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {formatDuration} = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const {line, intermediateStations} = segment;
  const {color} = line;
  const directionText = getDirectionText(segment.headsigns, t);
  const lineAndDirectionText = `${getLineTitle(line, t)} ${directionText}`;
  const rideText = t('transit.trip.ride', {count: segment.stopCount});
  const duration = (
    <Text variant="itemTitle">{formatDuration(minutesToSeconds(segment.durationMinutes))}</Text>
  );

  return (
    <>
      <StopRow isFirst color={color} marker="ring" paddingVertical="xs">
        <Text variant="section" flex={1}>
          {segment.from.name}
        </Text>
        {!isLargeText && duration}
      </StopRow>
      {isLargeText && <StopRow color={color}>{duration}</StopRow>}
      <StopRow accessible aria-label={lineAndDirectionText} color={color}>
        <LineBadge label={line.ref} color={color} size={22} />
        <Text variant="detail" color="textSecondary" flex={1}>
          {line.ref.length === 1 ? directionText : lineAndDirectionText}
        </Text>
      </StopRow>
      <StopRow color={color} minHeight={sizes.touchTarget}>
        {intermediateStations.length === 0 ? (
          <Text variant="label" color="textSecondary" flex={1}>
            {rideText}
          </Text>
        ) : (
          <PressableBox
            aria-label={rideText}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            flex={1}
            flexDirection="row"
            alignItems="center"
            alignSelf="stretch"
            gap="xs">
            <Text variant="label" color="primary" flexShrink={1}>
              {rideText}
            </Text>
            <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="primary" size={20} />
          </PressableBox>
        )}
      </StopRow>
      {isExpanded &&
        intermediateStations.map(station => (
          <StopRow key={station.id} color={color} marker="dot" paddingVertical="xs">
            <Text variant="detail" color="textSecondary" flex={1}>
              {station.name}
            </Text>
          </StopRow>
        ))}
      <StopRow isLast color={color} marker="ring" paddingVertical="xs">
        <Text variant="section" flex={1}>
          {segment.to.name}
        </Text>
      </StopRow>
    </>
  );
}
