import type {Browser} from 'playwright-core';

import {type AppPage, type AppPageOptions, openAppPage} from '../../dev/browser/appPage';
import {launchChromium} from '../../dev/browser/launchChromium';

let browser: Browser;
const openApps: AppPage[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const apps = openApps.splice(0);
  const problems = apps.flatMap(app => app.problems);
  await Promise.all(apps.map(({page}) => page.close()));
  expect(problems).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the app in Chromium. A console error or a request beyond the preview fails the test. */
export async function openBrowserApp(options: AppPageOptions = {}) {
  const app = await openAppPage(browser, process.env.PREVIEW_URL!, options);
  openApps.push(app);
  return app;
}

export async function expectVisibleText(app: AppPage, text: string | RegExp) {
  await expect(app.waitForText(text)).resolves.toBeUndefined();
}
