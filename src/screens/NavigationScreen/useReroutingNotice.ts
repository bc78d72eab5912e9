import {useEffect, useState} from 'react';

import {MIN_REROUTING_NOTICE_MS} from '@domain/Navigation/guidanceDisplay';
import type {NavSession} from '@domain/Navigation/navigationTypes';
import {useContainer} from '@hooks/useContainer';
import {useIsForeground} from '@hooks/useIsForeground';

/** The rerouting session, which is kept long enough to read: a reroute can take under a frame. */
export function useReroutingNotice(session: NavSession): NavSession | null {
  const {navigationStore} = useContainer();
  const isForeground = useIsForeground();
  const [recentSession, setRecentSession] = useState<NavSession | null>(null);

  useEffect(
    () =>
      navigationStore.subscribe((state, previous) => {
        if (
          isForeground &&
          state.session?.state === 'rerouting' &&
          previous.session?.state !== 'rerouting'
        ) {
          setRecentSession(state.session);
        }
      }),
    [isForeground, navigationStore],
  );
  useEffect(() => {
    if (recentSession) {
      const timer = setTimeout(() => setRecentSession(null), MIN_REROUTING_NOTICE_MS);
      return () => clearTimeout(timer);
    }
  }, [recentSession]);

  return session.state === 'rerouting' ? session : recentSession;
}
