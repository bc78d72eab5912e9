import type {TFunction} from 'i18next';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Row, Tag} from '@components';
import {getArrivalAnnouncement} from '@domain/Navigation/arrival';
import {shortenRoadName} from '@domain/Navigation/shortenRoadName';
import {useFormatter} from '@hooks/useFormatter';
import type {Formatter} from '@i18n/formatter';
import type {AvoidOption, Route} from '@types';

type Fact = ComponentProps<typeof Tag>;

const TONES_BY_URGENCY: Fact['tone'][] = ['danger', 'accent', undefined, 'success'];

function getFacts(route: Route, t: TFunction, {formatDistance}: Formatter): Fact[] {
  const {tolls, ferries, borders, fuelGap, unpavedM, unmappedSurfaceM, isFullyPaved} = route.facts;
  const isCar = route.mode === 'car';
  const arrival = getArrivalAnnouncement(route);
  const tollRoad = tolls.length === 1 ? tolls[0].routeRef ?? tolls[0].streetName : undefined;

  function createWarning(icon: Fact['icon'], label: string, option?: AvoidOption): Fact {
    return option && route.avoid.includes(option)
      ? {icon, tone: 'danger', label: t('planner.fact.unavoidable', {fact: label})}
      : {icon, tone: 'accent', label};
  }

  // Within a tone, what can strand a driver comes first.
  const facts: (Fact | false)[] = [
    isCar &&
      fuelGap !== null &&
      createWarning(
        'local-gas-station',
        t('planner.fact.fuelGap', {distance: formatDistance(fuelGap.distanceM)}),
      ),
    isCar &&
      isFullyPaved && {icon: 'check-circle', tone: 'success', label: t('planner.fact.noGravel')},
    isCar &&
      unpavedM > 0 &&
      createWarning(
        'grain',
        t('planner.fact.gravel', {distance: formatDistance(unpavedM)}),
        'unpaved',
      ),
    isCar &&
      unmappedSurfaceM > 0 && {
        icon: 'help-outline',
        label: t('planner.fact.unmappedSurface', {distance: formatDistance(unmappedSurfaceM)}),
      },
    ferries.length > 0 &&
      createWarning('directions-boat', t('planner.fact.ferries', {count: ferries.length}), 'ferry'),
    borders.length > 0 &&
      createWarning('badge', t('planner.fact.borders', {count: borders.length})),
    isCar &&
      tolls.length > 0 &&
      createWarning(
        'toll',
        tollRoad
          ? t('planner.fact.tollOn', {road: shortenRoadName(tollRoad)})
          : t('planner.fact.tolls', {count: tolls.length}),
        'toll',
      ),
    arrival.type === 'road_ends' &&
      createWarning(
        'hiking',
        t('planner.fact.roadEnds', {distance: formatDistance(arrival.distanceM)}),
      ),
  ];
  return facts
    .filter(fact => fact !== false)
    .sort(
      (first, second) =>
        TONES_BY_URGENCY.indexOf(first.tone) - TONES_BY_URGENCY.indexOf(second.tone),
    );
}

export function RouteFacts({route, isSingleRow}: {route: Route; isSingleRow: boolean}) {
  const {t} = useTranslation();
  const facts = getFacts(route, t, useFormatter());
  if (facts.length === 0) {
    return null;
  }

  const tags = (
    <Row
      flexWrap={isSingleRow ? 'nowrap' : 'wrap'}
      gap="sm"
      paddingHorizontal="lg"
      paddingVertical="xs">
      {facts.map(fact => (
        <Tag key={fact.icon} {...fact} />
      ))}
    </Row>
  );
  return isSingleRow ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {tags}
    </ScrollView>
  ) : (
    tags
  );
}
