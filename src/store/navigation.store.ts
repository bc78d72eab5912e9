import {createStore} from 'zustand/vanilla';

import {isFixCurrent} from '@domain/Navigation/motion';
import type {Itinerary, NavSession, NavUpdate} from '@domain/Navigation/navigationTypes';
import {
  completeReroute,
  endNavSession,
  failReroute,
  isSessionActive,
  skipNextStop,
  startNavSession,
  updateNavSession,
} from '@domain/Navigation/navSession';
import {
  createSavedGuidanceService,
  type SavedGuidance,
} from '@domain/Navigation/savedGuidanceService';
import type {RouteRequest} from '@domain/Routing/routingTypes';
import type {Unsubscribe} from '@services';
import type {Fix, Route} from '@types';

import {acquireGuidanceResources} from './guidanceResources';
import {createGuidanceVoice} from './guidanceVoice';
import type {StoreDependencies} from './storeDependencies';

const SAVE_INTERVAL_S = 30;

interface NavigationState {
  /** Null from `closeSession` to the next start. So is `itinerary`. */
  session: NavSession | null;
  itinerary: Itinerary | null;
  isMuted: boolean;
  hasSpeechFailed: boolean;
  hasFixTimedOut: boolean;
  /** Guidance that was running when the previous process was killed. */
  interruptedGuidance: SavedGuidance | null;
  startGuidance(route: Route, itinerary: Itinerary): void;
  /** Rejects, and keeps `interruptedGuidance`, when no route is found. */
  resumeGuidance(guidance: SavedGuidance): Promise<void>;
  discardInterruptedGuidance(): void;
  skipStop(): void;
  setMuted(isMuted: boolean): void;
  /** Stops guidance and keeps the session for the summary. */
  endGuidance(): void;
  closeSession(): void;
  getGuidedRoute(): Route | null;
}

/** Runs guidance outside React, so that it continues while no screen is mounted. */
export function createNavigationStore(dependencies: StoreDependencies) {
  const {services, locationStore, mapPackStore, reportWriteError} = dependencies;
  const savedGuidanceService = createSavedGuidanceService(services.storage.history);
  const voice = createGuidanceVoice(dependencies, hasSpeechFailed => {
    store.setState({hasSpeechFailed});
  });
  let releaseResources: Unsubscribe | null = null;
  let rerouteController: AbortController | null = null;
  let savedSession: NavSession | null = null;
  let hasWriteFailed = false;

  const store = createStore<NavigationState>((set, get) => ({
    session: null,
    itinerary: null,
    isMuted: false,
    hasSpeechFailed: false,
    hasFixTimedOut: false,
    interruptedGuidance: savedGuidanceService.readGuidance(),
    startGuidance: (route, itinerary) => openSession(startNavSession(route), itinerary),
    async resumeGuidance({mode, avoid, position, stops, destination, isMuted, ...totals}) {
      const fix = getCurrentFix();
      const route = await findRoute({
        mode,
        avoid,
        from: fix ?? position,
        via: stops,
        to: destination,
        headingDeg: fix?.courseDeg,
      });
      const {session, effects} = startNavSession(route);
      set({isMuted});
      // Without a fix the user may be far from `position`, so its departure is not spoken.
      openSession(
        {session: {...session, ...totals}, effects: fix ? effects : []},
        {stops, destination},
      );
    },
    discardInterruptedGuidance() {
      set({interruptedGuidance: null});
      persistSession();
    },
    skipStop: () => updateSession(skipNextStop),
    setMuted(isMuted) {
      set({isMuted});
      persistSession();
      if (isMuted) {
        voice.stopSpeaking();
      }
    },
    endGuidance() {
      updateSession(endNavSession);
      voice.stopSpeaking();
    },
    closeSession() {
      get().endGuidance();
      set({session: null, itinerary: null, isMuted: false});
    },
    getGuidedRoute: () => get().session?.indexedRoute.route ?? null,
  }));

  function getCurrentFix(): Fix | null {
    const {fix} = locationStore.getState();
    return isFixCurrent(fix, Date.now()) ? fix : null;
  }

  async function findRoute(request: RouteRequest, signal?: AbortSignal): Promise<Route> {
    const {pack} = mapPackStore.getState();
    if (pack === null) {
      throw new Error('findRoute was called with no open pack');
    }
    return pack.routingService.findRoute(request, {signal});
  }

  function openSession(update: NavUpdate, itinerary: Itinerary): void {
    releaseResources?.();
    releaseResources = acquireGuidanceResources(dependencies, {
      destination: itinerary.destination,
      onFix: handleFix,
      onFixTimeout: () => store.setState({hasFixTimedOut: true}),
    });
    store.setState({
      itinerary,
      hasSpeechFailed: false,
      hasFixTimedOut: false,
      interruptedGuidance: null,
    });
    applyUpdate(update);
    const fix = getCurrentFix();
    if (fix) {
      handleFix(fix);
    }
  }

  function handleFix(fix: Fix): void {
    store.setState({hasFixTimedOut: false});
    updateSession(session => updateNavSession(session, fix));
  }

  function updateSession(getUpdate: (session: NavSession) => NavUpdate): void {
    const {session} = store.getState();
    if (session && isSessionActive(session)) {
      applyUpdate(getUpdate(session));
    }
  }

  function applyUpdate({session, effects}: NavUpdate): void {
    store.setState({session});
    if (session.state !== 'rerouting') {
      cancelReroute();
    }
    for (const effect of effects) {
      if (effect.type === 'reroute') {
        runReroute(effect.request);
      } else if (!store.getState().isMuted) {
        voice.speakAnnouncements(effect.announcements);
      }
    }
    if (!isSessionActive(session)) {
      releaseResources?.();
      releaseResources = null;
    }
    if (isSaveDue(session)) {
      persistSession();
    }
  }

  function cancelReroute(): void {
    rerouteController?.abort();
    rerouteController = null;
  }

  async function runReroute(request: RouteRequest): Promise<void> {
    cancelReroute();
    rerouteController = new AbortController();
    const {signal} = rerouteController;
    const getUpdate = await findRoute(request, signal).then(
      route => (session: NavSession) => completeReroute(session, route),
      () => failReroute,
    );
    if (!signal.aborted) {
      updateSession(getUpdate);
    }
  }

  function isSaveDue(session: NavSession): boolean {
    return (
      session.state !== savedSession?.state ||
      session.remainingVia !== savedSession.remainingVia ||
      session.elapsedS >= savedSession.elapsedS + SAVE_INTERVAL_S
    );
  }

  function persistSession(): void {
    const {session, itinerary, isMuted} = store.getState();
    savedSession = session;
    try {
      if (session && itinerary && isSessionActive(session)) {
        savedGuidanceService.saveGuidance(session, itinerary, isMuted);
      } else {
        savedGuidanceService.removeGuidance();
      }
      hasWriteFailed = false;
    } catch {
      // A full disk fails every save; the driver is told once.
      if (!hasWriteFailed) {
        reportWriteError();
      }
      hasWriteFailed = true;
    }
  }

  return store;
}
