import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {Button, Row, StatRow} from '@components';
import {useGuideEntry} from '@domain/Article/useCases/useGuideEntry';
import {useBookmarkAt} from '@domain/Bookmark/useCases/useBookmarkAt';
import {getArrivalAnnouncement} from '@domain/Navigation/arrival';
import type {NavSession} from '@domain/Navigation/navigationTypes';
import {useFormatter} from '@hooks/useFormatter';
import type {Formatter} from '@i18n/formatter';
import {getPlaceTitle} from '@i18n/placeText';
import type {Place} from '@types';
import {getCompassPoint} from '@utils/compassPoint';

import type {StackScreenProps} from '../screenParams';
import {getDurationMeasure} from './durationMeasure';
import {TripHeadline} from './TripHeadline';

function getHeadline(
  {state, indexedRoute, offsetM}: NavSession,
  destination: string,
  t: TFunction,
  {formatDistance}: Formatter,
) {
  if (state !== 'arrived') {
    const distance = formatDistance(indexedRoute.lengthM - offsetM);
    return {
      title: t('navigation.summary.ended'),
      detail: t('navigation.summary.remaining', {destination, distance}),
    };
  }
  const arrival = getArrivalAnnouncement(indexedRoute.route);
  if (arrival.type === 'road_ends') {
    const distance = formatDistance(arrival.distanceM);
    const direction = t(`routing.direction.${getCompassPoint(arrival.bearingDeg)}`);
    return {
      title: t('navigation.summary.roadEnds'),
      detail: t('navigation.summary.beyondRoad', {destination, distance, direction}),
    };
  }
  return {
    title: t('navigation.summary.arrived'),
    detail: t(`navigation.summary.side.${arrival.side ?? 'ahead'}`, {destination}),
  };
}

interface TripSummaryProps extends Pick<StackScreenProps<'Navigation'>, 'navigation'> {
  session: NavSession;
  destination: Place;
}

export function TripSummary({session, destination, navigation}: TripSummaryProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const bookmark = useBookmarkAt(destination);
  const articleId = useGuideEntry(destination);
  const headline = getHeadline(session, getPlaceTitle(destination, t), t, formatter);
  const {travelledM, elapsedS} = session;

  return (
    <>
      <TripHeadline {...headline} hasArrived={session.state === 'arrived'} />
      <StatRow
        marginBottom="sm"
        stats={[
          {label: t('navigation.summary.distance'), ...formatter.getDistanceMeasure(travelledM)},
          {label: t('navigation.summary.time'), ...getDurationMeasure(elapsedS)},
          {
            label: t('navigation.summary.average'),
            ...formatter.getSpeedMeasure(elapsedS > 0 ? travelledM / elapsedS : 0),
          },
        ]}
      />
      <Row flexWrap="wrap" gap="sm">
        <Button
          variant="tonal"
          flexGrow={1}
          paddingHorizontal="sm"
          icon={bookmark ? 'bookmark' : 'bookmark-border'}
          label={t(bookmark ? 'map.place.bookmarked' : 'map.place.bookmark')}
          onPress={() =>
            navigation.navigate('BookmarkEditor', bookmark ? {bookmark} : {place: destination})
          }
        />
        {articleId !== null && (
          <Button
            variant="tonal"
            flexGrow={1}
            paddingHorizontal="sm"
            icon="menu-book"
            label={t('map.place.guideEntry')}
            onPress={() => navigation.navigate('Article', {articleId})}
          />
        )}
      </Row>
    </>
  );
}
