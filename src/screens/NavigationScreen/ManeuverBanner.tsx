import {useTranslation} from 'react-i18next';

import {Box, Card, LaneIcon, ManeuverIcon, Row} from '@components';
import {getApproachM, getNextManeuver} from '@domain/Navigation/maneuvers';
import type {Itinerary, NavSession} from '@domain/Navigation/navigationTypes';
import {getRemainingStops} from '@domain/Navigation/navSession';
import {getUpcomingStep} from '@domain/Navigation/progress';
import {shortenRoadName} from '@domain/Navigation/shortenRoadName';
import {describeStep} from '@domain/Routing/stepText';
import {useFormatter} from '@hooks/useFormatter';
import {useScaledWindowSize} from '@hooks/useScaledWindowSize';
import {getPlaceTitle} from '@i18n/placeText';
import type {Lane, Maneuver, Step} from '@types';

import {BannerFooter} from './BannerFooter';
import {GuidanceText} from './GuidanceText';

const NOW_DISTANCE_M = 10;
const LANE_DISTANCE_M = 600;
/** A longer road name is set in smaller type, so that it fits in two lines. */
const MAX_LARGE_NAME_LENGTH = 18;
/** With less window height per unit of font scale, the "Then" row would cover the road ahead. */
const MIN_HEIGHT_WITH_FOOTER = 340;

function LaneRow({lanes, maneuver}: {lanes: Lane[]; maneuver: Maneuver}) {
  const {t} = useTranslation();
  const laneNumbers = lanes.flatMap((lane, index) => (lane.isActive ? index + 1 : []));

  return (
    <Row
      accessible
      role="img"
      aria-label={t('navigation.banner.lanes', {
        lanes: laneNumbers.join(', '),
        laneCount: lanes.length,
      })}
      flexWrap="wrap"
      justifyContent="center"
      gap="xs"
      paddingBottom="md">
      {lanes.map((lane, index) => (
        <LaneIcon key={index} lane={lane} maneuver={maneuver} />
      ))}
    </Row>
  );
}

export function ManeuverBanner({session, itinerary}: {session: NavSession; itinerary: Itinerary}) {
  const {t} = useTranslation();
  const {language, formatDistance, getDistanceMeasure} = useFormatter();
  const {height} = useScaledWindowSize();
  const {route, stepOffsetsM} = session.indexedRoute;
  const step = getUpcomingStep(session);
  const followingStep = step.maneuver === 'arrive' ? null : getNextManeuver(route, step.index);
  const remainingM = stepOffsetsM[step.index] - session.offsetM;
  const {value, unit} =
    remainingM < NOW_DISTANCE_M
      ? {value: t('navigation.banner.now'), unit: ''}
      : getDistanceMeasure(remainingM);

  function getStepTitle(titledStep: Step): string {
    if (titledStep.maneuver === 'arrive') {
      return getPlaceTitle(getRemainingStops(session, itinerary)[0] ?? itinerary.destination, t);
    }
    const {action, road} = describeStep(titledStep, language);
    const isRoadSecondary =
      titledStep.ferry || titledStep.border || titledStep.maneuver === 'u_turn';
    return road === null || isRoadSecondary ? action : shortenRoadName(road);
  }

  const hasFooter = height >= MIN_HEIGHT_WITH_FOOTER;
  const title = getStepTitle(step);
  return (
    <Card isFloating backgroundColor="guidance">
      <Row
        accessible
        role="heading"
        aria-label={`${value} ${unit}: ${describeStep(step, language).sentence}`}
        gap="lg"
        paddingHorizontal="xl"
        paddingVertical="lg">
        <ManeuverIcon step={step} color="onGuidance" size={60} />
        <Box flex={1}>
          <GuidanceText variant="metric" color="onGuidance">
            {value}
            <GuidanceText variant="title" color="onGuidance">{` ${unit}`}</GuidanceText>
          </GuidanceText>
          <GuidanceText
            variant={title.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title'}
            color="onGuidance"
            numberOfLines={2}>
            {title}
          </GuidanceText>
        </Box>
      </Row>
      {step.lanes && remainingM <= LANE_DISTANCE_M && (
        <LaneRow lanes={step.lanes} maneuver={step.maneuver} />
      )}
      {followingStep && hasFooter && (
        <BannerFooter backgroundColor="guidanceVariant">
          <GuidanceText color="onGuidanceSecondary">{t('navigation.banner.then')}</GuidanceText>
          <ManeuverIcon step={followingStep} color="onGuidance" size={20} />
          <GuidanceText
            aria-label={describeStep(followingStep, language).sentence}
            variant="itemTitle"
            color="onGuidance"
            numberOfLines={1}
            flex={1}>
            {getStepTitle(followingStep)}
          </GuidanceText>
          <GuidanceText color="onGuidanceSecondary">
            {formatDistance(getApproachM(route, followingStep.index))}
          </GuidanceText>
        </BannerFooter>
      )}
    </Card>
  );
}
