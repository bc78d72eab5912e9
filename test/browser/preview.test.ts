import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';

it('keeps its data across a reload', async () => {
  const app = await openBrowserApp({isFreshInstall: true});
  await app.pressButton('Not now');
  await app.waitForText('Location off');
  await app.waitForMaps();

  await app.page.reload();

  await expectVisibleText(app, 'Location off');
});

it('drives the app from the control panel', async () => {
  const {page} = await openBrowserApp({isFreshInstall: true, viewport: {width: 1200, height: 900}});
  await page.goto(process.env.PREVIEW_URL);

  await page.getByLabel('Language').selectOption('es');
  await page.getByRole('button', {name: 'Restart the app'}).click();

  await expect(
    page.frameLocator('iframe').getByText('Mirá dónde estás').waitFor(),
  ).resolves.toBeUndefined();
});
