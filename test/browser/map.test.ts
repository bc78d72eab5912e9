import {longPressMap, panMap} from '../../dev/browser/mapGestures';
import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';

const TEATRO_COLON = {lat: -34.6011, lon: -58.3831};

it('opens the Place sheet for the POI that is drawn under a tap', async () => {
  const app = await openBrowserApp({conditions: {position: TEATRO_COLON}});
  await app.getControl('button', 'Following your location').waitFor();
  await app.waitForMaps();

  await app.page.getByTestId('map-view').click();

  await expectVisibleText(app, 'Teatro Colón');
});

it('drops a pin on a long press', async () => {
  const app = await openBrowserApp();

  await longPressMap(app);

  expect(await app.page.getByTestId('map-view').getAttribute('data-map-overlays')).toContain(
    'markers',
  );
});

it('offers a new search after a pan', async () => {
  const app = await openBrowserApp();
  await app.pressButton('Food');

  await panMap(app);

  await expectVisibleText(app, 'Search this area');
});
