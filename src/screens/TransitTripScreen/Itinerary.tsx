import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components';
import type {TripSegment} from '@domain/Transit/transitTypes';
import {MINUTES_PER_TRANSFER} from '@domain/Transit/tripPlanner';
import {getTransferText} from '@i18n/transitText';
import type {Station} from '@types';

import {RideRows} from './RideRows';
import {getStationPairText} from './stationPairText';
import type {TripResult} from './useTransitTripScreen';
import {WalkRow} from './WalkRow';

export function Itinerary({result, segments}: {result: TripResult; segments: TripSegment[]}) {
  const {t} = useTranslation();

  function renderWalkRow(from: Station, to: Station) {
    const text = t('transit.trip.walk', getStationPairText(result.index, from, to));
    return from !== to && <WalkRow text={text} />;
  }

  return (
    <Box paddingTop="md">
      {renderWalkRow(result.from, segments[0].from)}
      {segments.map((segment, segmentIndex) => (
        <Fragment key={segment.from.id}>
          {segmentIndex > 0 && (
            <WalkRow
              text={getTransferText(segments[segmentIndex - 1].line, segment.line, t)}
              durationMinutes={MINUTES_PER_TRANSFER}
            />
          )}
          <RideRows segment={segment} />
        </Fragment>
      ))}
      {renderWalkRow(segments[segments.length - 1].to, result.to)}
    </Box>
  );
}
