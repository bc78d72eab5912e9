import type {Announcement, NavState, NavUpdate} from '@domain/Navigation/navigationTypes';
import {
  completeReroute,
  failReroute,
  startNavSession,
  updateNavSession,
} from '@domain/Navigation/navSession';
import type {RoutingService} from '@domain/Routing/routingService';
import type {RouteRequest} from '@domain/Routing/routingTypes';
import type {Fix, Route} from '@types';
import {CodedError} from '@utils/CodedError';

type GuidanceEvent = {fixIndex: number} & ({state: NavState} | {announcements: Announcement[]});

/** Runs guidance over recorded fixes. Each reroute finishes before the next fix. */
export async function replayGuidance(
  routingService: RoutingService,
  route: Route,
  fixes: Fix[],
): Promise<GuidanceEvent[]> {
  const firstUpdate = startNavSession(route);
  let {session} = firstUpdate;
  const events: GuidanceEvent[] = [{fixIndex: 0, state: session.state}];

  async function runReroute(request: RouteRequest): Promise<NavUpdate> {
    try {
      return completeReroute(session, await routingService.findRoute(request));
    } catch (error) {
      if (error instanceof CodedError) {
        return failReroute(session);
      }
      throw error;
    }
  }

  async function applyUpdate(update: NavUpdate, fixIndex: number): Promise<void> {
    if (update.session.state !== session.state) {
      events.push({fixIndex, state: update.session.state});
    }
    session = update.session;
    for (const effect of update.effects) {
      if (effect.type === 'announce') {
        events.push({fixIndex, announcements: effect.announcements});
      } else {
        await applyUpdate(await runReroute(effect.request), fixIndex);
      }
    }
  }

  await applyUpdate(firstUpdate, 0);
  for (const [fixIndex, fix] of fixes.entries()) {
    await applyUpdate(updateNavSession(session, fix), fixIndex);
  }
  return events;
}
