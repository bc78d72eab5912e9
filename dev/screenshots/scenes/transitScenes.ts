import {millisecondsInDay} from 'date-fns/constants';

import type {AppPage} from '../../browser/appPage';
import {
  chooseStation,
  openStationPicker,
  openTransit,
  planTransitTrip,
  pressDiagramLabel,
  type StationChoice,
} from '../../browser/transitActions';
import {UNSEEDED_NETWORK} from '../../standIns/unseededNetwork';
import type {Scene} from '../scene';

type Step = (app: AppPage) => Promise<unknown>;

const CACHE_AGE_MS = 31 * millisecondsInDay;
const ONE_WAY_NETWORK = {
  ...UNSEEDED_NETWORK,
  lines: UNSEEDED_NETWORK.lines.map(line => ({...line, routes: line.routes.slice(0, 1)})),
};

function createScene(
  name: string,
  steps: Step[],
  setup: Scene['setup'] = {isAdvanced: true},
): Scene {
  return {
    name: `transit-${name}`,
    setup,
    async reachState(app) {
      for (const runStep of [openTransit, ...steps]) {
        await runStep(app);
      }
    },
  };
}

const createTripStep =
  (from: StationChoice, to: StationChoice): Step =>
  app =>
    planTransitTrip(app, from, to);

const createSearchStep =
  (text: string): Step =>
  app =>
    app.fillField(app.t('transit.picker.search'), text);

const createLineStep =
  (name: string): Step =>
  app =>
    app.pressButton(new RegExp(`^${app.t('transit.lineTitle', {name})},`));

/** `replyExpression` is JavaScript for the promise that the source then returns for any city. */
const createReplyStep =
  (replyExpression: string): Step =>
  ({page}) =>
    page.evaluate(`void (standIns.services.transitSource.fetchCity = () => ${replyExpression})`);

const showTrains: Step = app => app.getControl('radio', app.t('transit.modes.rail')).click();
const openLines: Step = app => app.pressButton(app.t('transit.line.listTitle'));
const openPicker: Step = app => openStationPicker(app, 'from');
const openCities: Step = app =>
  app.pressButton(app.t('transit.city.change', {name: 'Buenos Aires'}));
const chooseUnseededCity: Step = app => app.getControl('radio', /^Rosario/).click();

const zoomOut: Step = async app => {
  await app.pressButton(app.t('transit.diagram.zoomOut'));
  await app.page.waitForTimeout(500);
};

/** Has the effect of an update that renumbers every station. */
const removeStations: Step = ({page}) =>
  page.evaluate(`void appContainer.queryClient.setQueriesData({queryKey: ['transit']}, transit => ({
    ...transit,
    index: Object.assign(Object.create(transit.index), {findStation: () => undefined}),
  }))`);

const planAgainstOneWayLine: Step = async app => {
  await openStationPicker(app, 'from');
  await app.pressButton(/^Roldán/);
  await openStationPicker(app, 'to');
  await app.pressButton(/^Rosario Norte/);
  await app.pressButton(app.t('transit.planner.go'));
};

export const transitScenes: Scene[] = [
  createScene('subte', [
    app => chooseStation(app, 'from', ['Las Heras', 'H']),
    app => chooseStation(app, 'to', ['San Juan', 'C']),
  ]),
  createScene('subte-free', [], {}),
  createScene('subte-zoomed-out', [zoomOut, zoomOut]),
  createScene('trains', [showTrains]),
  createScene('trains-overview', [
    app => chooseStation(app, 'to', ['Tigre', 'Mitre']),
    ...Array<Step>(5).fill(zoomOut),
  ]),
  createScene('station', [app => pressDiagramLabel(app, '9 de Julio')]),
  createScene('picker', [openPicker]),
  createScene('picker-results', [openPicker, createSearchStep('san')]),
  createScene('picker-no-match', [
    openPicker,
    createSearchStep('zzz'),
    app => app.waitForText(app.t('transit.picker.noMatchTitle')),
  ]),
  createScene('picker-location-off', [openPicker], {conditions: {permission: 'denied'}}),
  createScene('lines', [openLines]),
  createScene('line', [openLines, createLineStep('C')]),
  createScene('line-rail', [showTrains, openLines, createLineStep('Mitre')]),
  createScene('cities', [openCities]),
  createScene('city-loading', [
    createReplyStep('new Promise(() => {})'),
    openCities,
    chooseUnseededCity,
  ]),
  createScene('city-downloaded', [openCities, chooseUnseededCity, app => app.waitForText('Funes')]),
  createScene('city-not-downloaded', [
    openCities,
    app => app.setConditions({isOnline: false}),
    chooseUnseededCity,
  ]),
  {
    name: 'transit-refresh-prompt',
    async reachState(app) {
      // Playwright's clock also replaces the timers, which stops the map from rendering.
      await app.page.evaluate(`{const {now} = Date; Date.now = () => now() + ${CACHE_AGE_MS};}`);
      await openTransit(app);
    },
  },
  {
    name: 'transit-no-cities',
    setup: {conditions: {isOnline: false}},
    async reachState(app) {
      await app.getControl('tab', app.t('common.tabs.Transit')).waitFor();
      await app.page.evaluate(() =>
        window.appContainer.mapPackStore.getState().pack?.manifest.transitCities.splice(0),
      );
      await app.openTab(app.t('common.tabs.Transit'));
    },
  },
  createScene('trip-outdated', [createTripStep(['Lima', 'A'], ['San Juan', 'C']), removeStations]),
  createScene('trip', [createTripStep(['Plaza Italia', 'D'], ['San Juan', 'C'])]),
  createScene('trip-expanded', [
    createTripStep(['Plaza Italia', 'D'], ['San Juan', 'C']),
    app => app.pressButton(app.t('common.sheet.expand')),
    app => app.pressButton(app.t('transit.trip.ride', {count: 4})),
  ]),
  createScene('trip-rail', [createTripStep(['Tigre', 'Mitre'], ['Morón', 'Sarmiento'])]),
  createScene('trip-same-station', [createTripStep(['Lima', 'A'], ['Lima', 'A'])]),
  createScene('trip-same-interchange', [createTripStep(['Perú', 'A'], ['Catedral', 'D'])]),
  createScene('trip-no-connection', [
    createReplyStep(`Promise.resolve(${JSON.stringify(ONE_WAY_NETWORK)})`),
    openCities,
    chooseUnseededCity,
    planAgainstOneWayLine,
  ]),
];
