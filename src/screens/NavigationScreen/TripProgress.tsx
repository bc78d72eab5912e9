import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';

import {Box, Divider, IconTile, Row, Skeleton} from '@components';
import {getLegRange, getRemainingDurationS} from '@domain/Navigation/indexedRoute';
import type {Itinerary, NavSession} from '@domain/Navigation/navigationTypes';
import {getRemainingStops} from '@domain/Navigation/navSession';
import {useFormatter} from '@hooks/useFormatter';
import {getPlaceTitle} from '@i18n/placeText';
import {joinDetails} from '@utils/text';

import {getDurationMeasure} from './durationMeasure';
import {GuidanceText} from './GuidanceText';
import {TripAction} from './TripAction';

function RemainingFigures({session: {indexedRoute, offsetM, state}}: {session: NavSession}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const remainingS = getRemainingDurationS(indexedRoute, offsetM);
  const remainingM = indexedRoute.lengthM - offsetM;
  const arrivalMs = Date.now() + remainingS * 1000;
  const arrivalTime = formatter.formatClockTime(arrivalMs);
  const arrivalDay = isToday(arrivalMs) ? null : formatter.formatDate(arrivalMs, 'EEE d');
  const figures = [
    {value: arrivalTime, unit: arrivalDay ?? t('navigation.progress.arrival')},
    getDurationMeasure(remainingS),
    formatter.getDistanceMeasure(remainingM),
  ];

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('navigation.progress.label', {
        arrival: arrivalDay ? `${arrivalDay} ${arrivalTime}` : arrivalTime,
        duration: formatter.formatDuration(remainingS),
        distance: formatter.formatDistance(remainingM),
      })}
      flex={1}>
      {figures.map(({value, unit}, index) => (
        <Box
          key={index}
          flexGrow={1}
          flexShrink={1}
          alignItems="center"
          borderLeftWidth={index > 0 ? 1 : 0}
          borderColor="divider">
          {state === 'rerouting' ? (
            <Skeleton width={40} height={20} marginVertical="xs" />
          ) : (
            <GuidanceText variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </GuidanceText>
          )}
          <GuidanceText variant="detail" color="textSecondary" numberOfLines={1}>
            {unit}
          </GuidanceText>
        </Box>
      ))}
    </Row>
  );
}

interface TripProgressProps {
  session: NavSession;
  itinerary: Itinerary;
  onSkipStop(): void;
  onEnd(): void;
}

export function TripProgress({session, itinerary, onSkipStop, onEnd}: TripProgressProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const nextStop = getRemainingStops(session, itinerary).at(0);
  const stopDistanceM = getLegRange(session.indexedRoute, session.legIndex).endM - session.offsetM;

  return (
    <>
      {nextStop && (
        <>
          <Row gap="md">
            <IconTile icon="place" />
            <Box flex={1}>
              <GuidanceText variant="detail" color="textSecondary" numberOfLines={1}>
                {joinDetails(
                  t('navigation.nextStop'),
                  session.state === 'guiding' && formatDistance(stopDistanceM),
                )}
              </GuidanceText>
              <GuidanceText variant="itemTitle" numberOfLines={1}>
                {getPlaceTitle(nextStop, t)}
              </GuidanceText>
            </Box>
            <TripAction
              icon="skip-next"
              isCompact
              variant="tonal"
              label={t('navigation.skipStop')}
              onPress={onSkipStop}
            />
          </Row>
          <Divider />
        </>
      )}
      <Row gap="sm">
        <RemainingFigures session={session} />
        <TripAction icon="close" variant="danger" label={t('navigation.end')} onPress={onEnd} />
      </Row>
    </>
  );
}
