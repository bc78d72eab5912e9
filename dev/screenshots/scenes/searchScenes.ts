import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {createRecentSearchService, type RecentSearch} from '@domain/Search/recentSearchService';
import type {StorageService} from '@services';

import type {AppPage} from '../../browser/appPage';
import type {Scene} from '../scene';
import {createQueryStatusScenes} from './queryStatusScenes';

const RECENT_SEARCHES: RecentSearch[] = [
  {type: 'query', query: 'ruta 40'},
  {
    type: 'place',
    place: {
      name: 'El Chaltén',
      kind: 'place',
      category: 'village',
      province: 'Santa Cruz',
      lat: -49.3315,
      lon: -72.8863,
    },
  },
  {
    type: 'place',
    place: {
      name: 'Café Tortoni',
      kind: 'poi',
      category: 'cafe',
      locality: 'Buenos Aires',
      lat: -34.6088,
      lon: -58.3784,
    },
  },
];

function seedStorage({profile, history}: StorageService): void {
  createBookmarkService(profile).createBookmark({
    name: 'Hostel Córdoba',
    note: 'Check-in 15:00',
    lat: -31.4242,
    lon: -64.1915,
  });
  RECENT_SEARCHES.forEach(createRecentSearchService(history).addSearch);
}

const openSearch = (app: AppPage) => app.pressButton(app.t('map.search'));

async function enterSearchQuery(app: AppPage, query: string): Promise<void> {
  await openSearch(app);
  await app.fillField(app.t('search.placeholder'), query);
}

async function showResults(app: AppPage, query: string): Promise<void> {
  await enterSearchQuery(app, query);
  const headings = [
    app.t('search.noResults'),
    ...Object.values(app.t('search.groups', {returnObjects: true})),
  ];
  await app.getControl('heading', new RegExp(headings.join('|'))).waitFor();
}

function createResultScene(name: string, query: string): Scene {
  return {name, setup: {seedStorage}, reachState: app => showResults(app, query)};
}

export const searchScenes: Scene[] = [
  {name: 'search-first-use', reachState: openSearch},
  {name: 'search-recents', setup: {seedStorage}, reachState: openSearch},
  createResultScene('search-results', 'cordoba'),
  createResultScene('search-stations', 'calla'),
  createResultScene('search-intersection', 'corrientes y callao'),
  createResultScene('search-approximate', 'corrientes 99999'),
  createResultScene('search-category', 'nafta'),
  createResultScene('search-no-results', 'xyzzy'),
  ...createQueryStatusScenes('search', {
    name: 'search',
    reachState: app => enterSearchQuery(app, 'tortoni'),
  }),
  {
    name: 'search-on-map',
    async reachState(app) {
      await showResults(app, app.t('search.shortcuts.pharmacy'));
      await app.pressButton(app.t('search.showOnMap'));
    },
  },
  {
    name: 'search-waypoint-picker',
    setup: {seedStorage},
    async reachState(app) {
      await openSearch(app);
      await app.pressButton(/Café Tortoni/);
      await app.pressButton(app.t('map.place.route'));
      await app.pressButton(app.t('planner.addStop'));
      await app.waitForText(app.t('search.chooseOnMap'));
    },
  },
];
