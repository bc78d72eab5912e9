import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {Box, Card, Icon, type IconName, Row, Spinner} from '@components';
import type {NavSession} from '@domain/Navigation/navigationTypes';
import {hasFollowedRoute} from '@domain/Navigation/progress';
import {startsOffRoad} from '@domain/Navigation/routeMatching';
import {shortenRoadName} from '@domain/Navigation/shortenRoadName';
import {formatRoadLabel} from '@domain/Routing/stepText';
import type {Route} from '@types';

import {BannerFooter} from './BannerFooter';
import {GuidanceText} from './GuidanceText';

const SYMBOL_COLUMN_WIDTH = 52;

interface ReroutingBannerProps {
  /** The session on the route that the user left. */
  session: NavSession;
  /** Null until it is found. Its first step is the road that the user is on. */
  newRoute: Route | null;
}

function getAdvice(
  {session, newRoute}: ReroutingBannerProps,
  t: TFunction,
): {icon: IconName; label: string} {
  if (newRoute === null && session.rerouteFailureCount > 0) {
    return {icon: 'warning', label: t('navigation.banner.rerouteFailed')};
  }
  const departure = newRoute && !startsOffRoad(newRoute) ? newRoute.steps[0] : null;
  if (departure?.maneuver === 'u_turn') {
    return {icon: 'u-turn-left', label: t('routing.action.u_turn')};
  }
  const road = departure && formatRoadLabel(departure);
  return {
    icon: 'arrow-upward',
    label: road
      ? t('navigation.banner.keepGoingOn', {road: shortenRoadName(road)})
      : t('navigation.banner.keepGoing'),
  };
}

export function ReroutingBanner({session, newRoute}: ReroutingBannerProps) {
  const {t} = useTranslation();
  const road =
    hasFollowedRoute(session) &&
    formatRoadLabel(session.indexedRoute.route.steps[session.currentStep]);
  const advice = getAdvice({session, newRoute}, t);

  return (
    <Card isFloating role="alert">
      <Row gap="sm" paddingHorizontal="xl" paddingVertical="xl">
        <Box width={SYMBOL_COLUMN_WIDTH} alignItems="flex-start">
          <Spinner color="accent" size="large" />
        </Box>
        <Box flex={1}>
          <GuidanceText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {t('navigation.banner.rerouting')}
          </GuidanceText>
          {!session.isOnRoute && (
            <GuidanceText color="textSecondary" numberOfLines={2}>
              {road
                ? t('navigation.banner.leftRoad', {road: shortenRoadName(road)})
                : t('navigation.banner.leftRoute')}
            </GuidanceText>
          )}
        </Box>
      </Row>
      <BannerFooter backgroundColor="surfaceMuted">
        <Box width={SYMBOL_COLUMN_WIDTH} paddingLeft="sm">
          <Icon name={advice.icon} color="accentText" size={20} />
        </Box>
        <GuidanceText variant="itemTitle" flex={1}>
          {advice.label}
        </GuidanceText>
      </BannerFooter>
    </Card>
  );
}
