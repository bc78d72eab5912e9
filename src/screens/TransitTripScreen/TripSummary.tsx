import {addMinutes} from 'date-fns/addMinutes';
import {minutesToSeconds} from 'date-fns/minutesToSeconds';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Box, Icon, LineBadge, Row, Text} from '@components';
import type {TransitTrip} from '@domain/Transit/transitTypes';
import {useFormatter} from '@hooks/useFormatter';
import {joinDetails} from '@utils/text';

export function TripSummary({trip}: {trip: TransitTrip}) {
  const {t} = useTranslation();
  const {formatClockTime, formatDuration} = useFormatter();
  // The rider returns to this screen on the way, when the arrival must not have moved.
  const [departureMs] = useState(Date.now);
  const arrivalTime = formatClockTime(addMinutes(departureMs, trip.durationMinutes));

  return (
    <Box paddingHorizontal="lg" paddingBottom="md" borderBottomWidth={1} borderColor="divider">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="md">
        <Text role="heading" variant="display">
          {formatDuration(minutesToSeconds(trip.durationMinutes))}
        </Text>
        <Row aria-hidden flexWrap="wrap" flexShrink={1}>
          {trip.segments.map(({line, from}, segmentIndex) => (
            <Fragment key={from.id}>
              {segmentIndex > 0 && <Icon name="chevron-right" color="outline" size={22} />}
              <LineBadge label={line.ref} color={line.color} size={32} />
            </Fragment>
          ))}
        </Row>
      </Row>
      <Text variant="detail" color="textSecondary">
        {joinDetails(
          t('transit.stopCount', {count: trip.stopCount}),
          t('transit.trip.transferCount', {count: trip.transferCount}),
          t('transit.trip.arrival', {time: arrivalTime}),
        )}
      </Text>
    </Box>
  );
}
