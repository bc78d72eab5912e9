import {LocationRequiredBanner} from '@components';
import type {Itinerary, NavSession} from '@domain/Navigation/navigationTypes';
import {useLocationStatus} from '@hooks/useLocation';
import {shadows} from '@theme/metrics';

import {ManeuverBanner} from './ManeuverBanner';
import {ReroutingBanner} from './ReroutingBanner';
import {useReroutingNotice} from './useReroutingNotice';

export function GuidanceBanner({session, itinerary}: {session: NavSession; itinerary: Itinerary}) {
  const {status} = useLocationStatus();
  const reroutingSession = useReroutingNotice(session);

  if (status !== 'granted') {
    return <LocationRequiredBanner style={shadows.floating} />;
  }
  if (reroutingSession === null) {
    return <ManeuverBanner session={session} itinerary={itinerary} />;
  }
  const hasNewRoute = session.indexedRoute !== reroutingSession.indexedRoute;
  return (
    <ReroutingBanner
      session={reroutingSession}
      newRoute={hasNewRoute ? session.indexedRoute.route : null}
    />
  );
}
