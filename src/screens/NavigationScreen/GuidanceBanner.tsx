import {useEffect, useState} from 'react';

import {LocationRequiredBanner} from '@components';
import type {Itinerary, NavSession} from '@domain/Navigation/navigationTypes';
import {useContainer} from '@hooks/useContainer';
import {useIsForeground} from '@hooks/useIsForeground';
import {useLocationStatus} from '@hooks/useLocation';
import {shadows} from '@theme/metrics';

import {ManeuverBanner} from './ManeuverBanner';
import {ReroutingBanner} from './ReroutingBanner';

const MIN_REROUTING_NOTICE_MS = 1500;

/** The session as it began rerouting, for long enough to read: a reroute can take under a frame. */
function useRecentReroute(): NavSession | null {
  const {navigationStore} = useContainer();
  const isForeground = useIsForeground();
  const [reroutingSession, setReroutingSession] = useState<NavSession | null>(null);

  useEffect(
    () =>
      navigationStore.subscribe(({session}, previous) => {
        if (
          isForeground &&
          session?.state === 'rerouting' &&
          previous.session?.state !== 'rerouting'
        ) {
          setReroutingSession(session);
        }
      }),
    [isForeground, navigationStore],
  );
  useEffect(() => {
    if (reroutingSession) {
      const timer = setTimeout(() => setReroutingSession(null), MIN_REROUTING_NOTICE_MS);
      return () => clearTimeout(timer);
    }
  }, [reroutingSession]);

  return reroutingSession;
}

export function GuidanceBanner({session, itinerary}: {session: NavSession; itinerary: Itinerary}) {
  const {status} = useLocationStatus();
  const recentReroute = useRecentReroute();
  const reroutingSession = session.state === 'rerouting' ? session : recentReroute;

  if (status !== 'granted') {
    return <LocationRequiredBanner style={shadows.floating} />;
  }
  return reroutingSession ? (
    <ReroutingBanner session={reroutingSession} />
  ) : (
    <ManeuverBanner session={session} itinerary={itinerary} />
  );
}
