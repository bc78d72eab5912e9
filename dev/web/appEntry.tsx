import {createRoot} from 'react-dom/client';

import {type AppContainer, getAppContainer} from '@store/createAppContainer';

import {App} from '../../App';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {loadPackContents} from '../standIns/packContents';
import {pickBrowserFile} from './browserFiles';
import {createBrowserStorage} from './browserStorage';
import {webMapRenderer} from './map/webMapRenderer';
import {loadWasmSqlite} from './wasmDatabase';

declare global {
  interface Window {
    /** For the control panel and the browser tests. */
    standIns: StandIns;
    appContainer: AppContainer;
  }
}

async function fetchBundledFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(`/bundled-pack/${path}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function startApp(): Promise<void> {
  const [openDatabase, bundledContents] = await Promise.all([
    loadWasmSqlite(),
    loadPackContents(fetchBundledFile),
    // A phone has its fonts before the first layout.
    ...Array.from(document.fonts, font => font.load()),
  ]);

  window.standIns = createStandIns({
    storages: {
      profile: createBrowserStorage('profile'),
      history: createBrowserStorage('history'),
      system: createBrowserStorage('system'),
    },
    initialConditions: {languageCode: navigator.language.startsWith('es') ? 'es' : 'en'},
    bundledContents,
    packBaseUrl: `${window.location.origin}/published-pack`,
    mapRenderer: webMapRenderer,
    openDatabase,
    pickFile: pickBrowserFile,
  });
  window.appContainer = getAppContainer(window.standIns.services);

  createRoot(document.getElementById('root')!).render(<App services={window.standIns.services} />);
  window.parent.dispatchEvent(new Event('appstarted'));
}

startApp();
