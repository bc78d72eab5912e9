import {MIN_REROUTING_NOTICE_MS} from '@domain/Navigation/guidanceDisplay';

import {PALERMO, RIO_GALLEGOS, USHUAIA} from '../../../tools/common/positions';
import type {AppPage} from '../../browser/appPage';
import {openPlanner, startGuidance} from '../../browser/plannerActions';
import type {Scene} from '../scene';

const TEATRO_COLON = {name: 'Teatro Colón', lat: -34.6011, lon: -58.3832};
const USHUAIA_PLACE = {name: 'Ushuaia', ...USHUAIA};
const RESERVA = {name: 'Reserva Ecológica', lat: -34.607, lon: -58.3535};
const SAO_PAULO = {name: 'São Paulo', lat: -23.55, lon: -46.63};
const AVENIDA_CORRIENTES = {lat: -34.60435, lon: -58.3916};
const LANDSCAPE = {width: 844, height: 390};
/** By day, guidance follows the light and the dark theme of the capture. */
const NOON = new Date('2027-01-15T12:00:00-03:00');

type SceneStep = (app: AppPage) => Promise<unknown>;

/** Keeps the no-fix indicator away during a slow capture. */
function repeatLastFix(): void {
  const {fix} = window.appContainer.locationStore.getState();
  setInterval(() => fix && window.standIns.emitFix(fix), 8000);
}

function createScene(name: string, steps: SceneStep[], setup: Scene['setup'] = {}): Scene {
  return {
    name,
    setup: {isAdvanced: true, ...setup, conditions: {position: PALERMO, ...setup.conditions}},
    async reachState(app) {
      await app.page.clock.setSystemTime(NOON);
      for (const runStep of steps) {
        await runStep(app);
      }
      await app.page.evaluate(repeatLastFix);
    },
  };
}

const planTo =
  (destination: typeof USHUAIA_PLACE): SceneStep =>
  app =>
    openPlanner(app, destination);
const travelFor =
  (durationS: number): SceneStep =>
  app =>
    app.simulateTravel(durationS);
const waitForRoute: SceneStep = app => app.waitForText(app.t('planner.tab.steps'));
const expandSteps: SceneStep = app => app.openTab(app.t('planner.tab.steps'));
const selectWalk: SceneStep = app => app.getControl('radio', app.t('planner.mode.walk')).click();

async function pickPlace(app: AppPage, fieldLabel: string, name: string) {
  await app.pressButton(fieldLabel);
  await app.page.getByPlaceholder(app.t('search.placeholder')).fill(name);
  await app.pressButton(new RegExp(name));
}

const addStop =
  (name: string): SceneStep =>
  app =>
    pickPlace(app, app.t('planner.addStop'), name);

/** Real routing finishes too quickly to capture, and does not fail on the sample map. */
function replaceRouting(outcome: 'pending' | 'failed'): SceneStep {
  const result = outcome === 'pending' ? 'new Promise(() => {})' : 'Promise.reject(new Error())';
  return async app => {
    await app.getControl('button', /./).waitFor();
    await app.page.evaluate(
      `void (appContainer.mapPackStore.getState().pack.routingService.findRoute = () => ${result})`,
    );
  };
}

/** Drops the timer that would dismiss the notice before the capture. */
const holdReroutingNotice: SceneStep = app =>
  app.page.evaluate(`{
    const schedule = setTimeout;
    window.setTimeout = (handler, delayMs) =>
      delayMs === ${MIN_REROUTING_NOTICE_MS} ? 0 : schedule(handler, delayMs);
    undefined;
  }`);

const waitForNewRoute: SceneStep = app =>
  app.page.waitForFunction(
    () => window.appContainer.navigationStore.getState().session?.state === 'guiding',
  );

async function scrubPreview(app: AppPage) {
  await app.openTab(app.t('planner.tab.preview'));
  await app.waitForMaps();
  await app.getControl('slider', app.t('planner.preview.position')).click();
}

/** Travels until the next manoeuvre is about 150 m ahead. */
function approachTurn(app: AppPage) {
  return app.page.evaluate(() => {
    const {indexedRoute, currentStep, offsetM, motion} =
      window.appContainer.navigationStore.getState().session!;
    const distanceM = indexedRoute.stepOffsetsM[currentStep + 1] - offsetM - 150;
    window.standIns.simulateTravel(distanceM / motion!.speedMps!);
  });
}

const planCityRoute = [planTo(TEATRO_COLON), waitForRoute];
const driveInCity = [...planCityRoute, startGuidance, travelFor(60), approachTurn];
const leaveRoute: SceneStep[] = [app => app.leaveRoute(), travelFor(12)];

export const navigationScenes: Scene[] = [
  createScene('planner-steps', planCityRoute),
  createScene('planner-steps-expanded', [...planCityRoute, expandSteps]),
  createScene('planner-step-selected', [
    ...planCityRoute,
    expandSteps,
    app => app.page.getByRole('button', {name: /· \d/}).nth(1).click(),
  ]),
  createScene('planner-preview', [...planCityRoute, scrubPreview]),
  createScene('planner-walk', [...planCityRoute, selectWalk]),
  createScene('planner-long-route', [planTo(USHUAIA_PLACE), waitForRoute], {
    settings: {avoid: ['ferry']},
  }),
  createScene('planner-long-preview', [planTo(USHUAIA_PLACE), scrubPreview]),
  createScene('planner-stops', [
    ...planCityRoute,
    addStop('Café Tortoni'),
    addStop('Obelisco'),
    waitForRoute,
  ]),
  createScene('planner-landscape', planCityRoute, {viewport: LANDSCAPE}),
  createScene('planner-pin-picker', [
    ...planCityRoute,
    app => app.pressButton(app.t('planner.addStop')),
    app => app.pressButton(app.t('search.chooseOnMap')),
  ]),
  createScene('planner-start-elsewhere', [
    ...planCityRoute,
    app =>
      pickPlace(app, `${app.t('planner.from')}: ${app.t('planner.myLocation')}`, 'Café Tortoni'),
    app => app.pressButton(app.t('planner.start')),
  ]),
  createScene('planner-calculating', [replaceRouting('pending'), planTo(USHUAIA_PLACE)]),
  createScene('planner-cancelled', [
    replaceRouting('pending'),
    planTo(USHUAIA_PLACE),
    app => app.pressButton(app.t('common.cancel')),
  ]),
  createScene('planner-failed', [replaceRouting('failed'), planTo(TEATRO_COLON)]),
  createScene('planner-same-point', [planTo({name: 'Plaza Serrano', ...PALERMO})]),
  createScene('planner-outside-map', [planTo(SAO_PAULO)]),
  createScene('planner-abroad', [planTo(TEATRO_COLON)], {conditions: {position: SAO_PAULO}}),
  createScene('planner-walk-too-long', [planTo(USHUAIA_PLACE), selectWalk]),
  createScene('planner-locating', [planTo(TEATRO_COLON)], {conditions: {hasGpsSignal: false}}),
  createScene('planner-location-off', [planTo(TEATRO_COLON)], {conditions: {permission: 'denied'}}),

  createScene('navigation-guiding', driveInCity),
  createScene('navigation-lanes', [...planCityRoute, startGuidance, travelFor(10), approachTurn], {
    conditions: {position: AVENIDA_CORRIENTES},
  }),
  createScene('navigation-landscape', driveInCity, {viewport: LANDSCAPE}),
  createScene(
    'navigation-free-walk',
    [...planCityRoute, selectWalk, startGuidance, travelFor(30)],
    {isAdvanced: false},
  ),
  createScene('navigation-long-route', [planTo(USHUAIA_PLACE), startGuidance, travelFor(200)]),
  createScene('navigation-rural', [planTo(USHUAIA_PLACE), startGuidance, travelFor(1500)], {
    conditions: {position: RIO_GALLEGOS},
  }),
  createScene('navigation-overview', [
    ...driveInCity,
    app => app.pressButton(app.t('navigation.overview')),
  ]),
  createScene('navigation-stop', [
    ...planCityRoute,
    addStop('Café Tortoni'),
    startGuidance,
    travelFor(60),
  ]),
  createScene('navigation-rerouting', [...driveInCity, replaceRouting('pending'), ...leaveRoute]),
  createScene('navigation-rerouted', [
    ...driveInCity,
    holdReroutingNotice,
    ...leaveRoute,
    waitForNewRoute,
    travelFor(1),
  ]),
  createScene('navigation-reroute-failed', [
    ...driveInCity,
    replaceRouting('failed'),
    ...leaveRoute,
  ]),
  createScene(
    'navigation-warnings',
    [
      ...driveInCity,
      app => app.setConditions({hasGpsSignal: false}),
      app => app.waitForText(app.t('navigation.status.noFix')),
    ],
    {conditions: {isSpeechFailing: true}},
  ),
  createScene('navigation-location-off', [
    ...driveInCity,
    app => app.setConditions({permission: 'denied'}),
  ]),
  createScene('navigation-arrived', [...driveInCity, travelFor(900)]),
  createScene('navigation-road-ends', [planTo(RESERVA), startGuidance, travelFor(1500)]),
  createScene('navigation-ended', [
    ...driveInCity,
    app => app.pressButton(app.t('navigation.end')),
  ]),
  createScene('navigation-resume', [
    ...driveInCity,
    app => app.page.reload(),
    app => app.waitForText(app.t('navigation.resume.title')),
  ]),
];
