import {openBrowserApp} from '../support/openBrowserApp';

it('draws the map and finds the city of Mendoza on a fresh install in airplane mode', async () => {
  const app = await openBrowserApp({isFreshInstall: true, conditions: {isOnline: false}});
  await app.pressButton('Allow while using the app');
  await app.page.locator('[data-map-state=idle] canvas').waitFor();

  await app.pressButton('Search Argentina');
  await app.fillField('Place, address or corner', 'Mendoza');

  expect(await app.getControl('button', /Mendoza/).innerText()).toMatch(/Mendoza\s+City/);
});
