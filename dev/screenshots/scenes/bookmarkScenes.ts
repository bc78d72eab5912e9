import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import type {StorageService} from '@services';

import type {AppPage} from '../../browser/appPage';
import {longPressMap} from '../../browser/mapGestures';
import type {Scene} from '../scene';
import {createQueryStatusScenes} from './queryStatusScenes';

const BOOKMARKS = [
  {name: 'Hotel base', note: 'Check-in 15:00', lat: -34.5983, lon: -58.3772},
  {name: 'Parrilla en San Telmo', note: '', lat: -34.6205, lon: -58.3718},
  {
    name: 'Última estación de servicio antes del ripio de la Ruta 40',
    note: 'Llevar efectivo y cargar el bidón: no hay señal hasta Gobernador Gregores',
    lat: -47.4123,
    lon: -70.9238,
  },
];

function seedStorage({profile}: StorageService): void {
  BOOKMARKS.forEach(createBookmarkService(profile).createBookmark);
}

const openBookmarks = (app: AppPage) => app.openTab(app.t('common.tabs.Bookmarks'));

async function openEditor(app: AppPage): Promise<void> {
  await openBookmarks(app);
  await app.pressButton(app.t('bookmarks.editNamed', {name: 'Hotel base'}));
}

async function clearName(app: AppPage): Promise<void> {
  await openEditor(app);
  await app.fillField(app.t('bookmarks.name'), '');
}

export const bookmarkScenes: Scene[] = [
  {name: 'bookmarks-empty', reachState: openBookmarks},
  ...createQueryStatusScenes('bookmarks', {name: 'bookmarks', reachState: openBookmarks}),
  {name: 'bookmarks-list', setup: {seedStorage}, reachState: openBookmarks},
  {
    name: 'bookmarks-no-match',
    setup: {seedStorage},
    async reachState(app) {
      await openBookmarks(app);
      await app.fillField(app.t('bookmarks.filter'), 'museo');
    },
  },
  {
    name: 'bookmarks-editor-new',
    async reachState(app) {
      await longPressMap(app);
      await app.pressButton(app.t('map.place.bookmark'));
    },
  },
  {name: 'bookmarks-editor', setup: {seedStorage}, reachState: openEditor},
  {name: 'bookmarks-editor-invalid', setup: {seedStorage}, reachState: clearName},
  {
    name: 'bookmarks-editor-discard',
    setup: {seedStorage},
    async reachState(app) {
      await clearName(app);
      await app.pressButton(app.t('common.back'));
    },
  },
  {
    name: 'bookmarks-save-failed',
    setup: {seedStorage},
    async reachState(app) {
      await openEditor(app);
      await app.setConditions({isDiskFull: true});
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'bookmarks-undo',
    setup: {seedStorage},
    async reachState(app) {
      await openEditor(app);
      await app.pressButton(app.t('bookmarks.delete'));
    },
  },
];
