import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import type {StorageService} from '@services';

import type {AppPage} from '../../browser/appPage';
import {longPressMap, panMap, zoomMapOut} from '../../browser/mapGestures';
import type {Scene} from '../scene';
import {createQueryStatusScenes} from './queryStatusScenes';

const TRANSIT_LAYERS = {streets: true, transit: true, pois: false};
const LANDSCAPE = {width: 844, height: 390};
const LA_PAMPA = {lat: -39.5, lon: -64};
const BARILOCHE = {lat: -41.1335, lon: -71.3103};
const TRES_LAGOS = {lat: -49.599, lon: -71.446};
const OPEN_SEA = {lat: -47, lon: -56};

function seedStorage({profile}: StorageService): void {
  const {createBookmark} = createBookmarkService(profile);
  createBookmark({name: 'Hotel base', note: 'Check-in 15:00', lat: -34.6057, lon: -58.3752});
  createBookmark({name: 'Empanadas', note: '', lat: -34.6105, lon: -58.3722});
}

async function openSearchResult(app: AppPage, name: string): Promise<void> {
  await app.pressButton(app.t('map.search'));
  await app.page.getByRole('searchbox').or(app.page.getByRole('textbox')).fill(name);
  await app.pressButton(new RegExp(name));
  await app.waitForText(app.t('map.place.hotelsNearby'));
  // An action on a sheet that is still sliding in scrolls its clipped container, and raises it.
  await app.waitForMaps();
}

const pressFoodChip = (app: AppPage) => app.pressButton(app.t('category.groups.food'));

export const mapScenes: Scene[] = [
  {name: 'map-home', setup: {seedStorage}},
  {
    name: 'map-country',
    setup: {conditions: {position: LA_PAMPA}},
    reachState: app => zoomMapOut(app, 12),
  },
  {
    name: 'map-lakes',
    setup: {conditions: {position: BARILOCHE}},
    reachState: app => zoomMapOut(app, 7),
  },
  {
    name: 'map-gravel',
    setup: {conditions: {position: TRES_LAGOS}},
    reachState: app => zoomMapOut(app, 9),
  },
  {
    name: 'map-transit',
    setup: {settings: {mapLayers: TRANSIT_LAYERS}},
    reachState: app => zoomMapOut(app, 2),
  },
  {name: 'map-no-compass', setup: {conditions: {magneticHeadingDeg: null}}},
  {name: 'map-location-off', setup: {conditions: {permission: 'denied'}}},
  {name: 'map-location-approximate', setup: {conditions: {permission: 'approximate'}}},
  {
    name: 'map-layers',
    setup: {conditions: {permission: 'denied'}, settings: {mapLayers: TRANSIT_LAYERS}},
    reachState: app => app.pressButton(app.t('map.layers.title')),
  },
  {name: 'map-category', reachState: app => app.pressButton(app.t('category.groups.sights'))},
  {
    name: 'map-category-moved',
    async reachState(app) {
      await app.pressButton(app.t('category.groups.fuel'));
      await panMap(app);
    },
  },
  {
    name: 'map-category-empty',
    setup: {conditions: {position: OPEN_SEA}},
    reachState: pressFoodChip,
  },
  ...createQueryStatusScenes('search', {name: 'map-category', reachState: pressFoodChip}),
  {name: 'map-dropped-pin', reachState: longPressMap},
  {name: 'map-place', reachState: app => openSearchResult(app, 'Teatro Colón')},
  {
    name: 'map-place-expanded',
    async reachState(app) {
      await openSearchResult(app, 'Café Tortoni');
      await app.getControl('heading', 'Café Tortoni').hover();
      await app.page.mouse.down();
      await app.page.mouse.move(160, 40, {steps: 10});
      await app.page.mouse.up();
    },
  },
  {name: 'map-place-city', reachState: app => openSearchResult(app, 'Mendoza')},
  {name: 'map-place-station', reachState: app => openSearchResult(app, 'Tribunales')},
  {
    name: 'map-place-bookmark',
    setup: {seedStorage},
    reachState: app => openSearchResult(app, 'Hotel base'),
  },
  {name: 'map-landscape', setup: {viewport: LANDSCAPE, conditions: {permission: 'denied'}}},
  {
    name: 'map-place-landscape',
    setup: {viewport: LANDSCAPE},
    reachState: app => openSearchResult(app, 'Teatro Colón'),
  },
];
