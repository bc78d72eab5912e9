import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';

it('says that hotel search needs a connection when offline', async () => {
  const app = await openBrowserApp({conditions: {isOnline: false}});
  await app.openTab('Explore');
  await app.pressButton('Buenos Aires');

  await app.pressButton('Hotels');

  await expectVisibleText(app, 'Hotel search needs a connection');
});
