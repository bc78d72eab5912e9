import {useTranslation} from 'react-i18next';

import {Box, Card, Icon, Row, Spinner} from '@components';
import type {NavSession} from '@domain/Navigation/navigationTypes';
import {hasFollowedRoute} from '@domain/Navigation/progress';
import {shortenRoadName} from '@domain/Navigation/shortenRoadName';
import {formatRoadLabel} from '@domain/Routing/stepText';

import {BannerFooter} from './BannerFooter';
import {GuidanceText} from './GuidanceText';

const SYMBOL_COLUMN_WIDTH = 52;

export function ReroutingBanner({session}: {session: NavSession}) {
  const {t} = useTranslation();
  const road =
    hasFollowedRoute(session) &&
    formatRoadLabel(session.indexedRoute.route.steps[session.currentStep]);
  const hasFailed = session.rerouteFailureCount > 0;

  return (
    <Card isFloating role="alert">
      <Row gap="sm" paddingHorizontal="xl" paddingVertical="xl">
        <Box width={SYMBOL_COLUMN_WIDTH} alignItems="flex-start">
          <Spinner color="accent" size="large" />
        </Box>
        <Box flex={1}>
          <GuidanceText variant="title">{t('navigation.banner.rerouting')}</GuidanceText>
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
          <Icon name={hasFailed ? 'warning' : 'arrow-upward'} color="accentText" size={20} />
        </Box>
        <GuidanceText variant="itemTitle" flex={1}>
          {t(hasFailed ? 'navigation.banner.rerouteFailed' : 'navigation.banner.keepGoing')}
        </GuidanceText>
      </BannerFooter>
    </Card>
  );
}
