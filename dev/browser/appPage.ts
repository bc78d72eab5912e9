import type {Browser, Page} from 'playwright-core';

import {createI18n} from '@i18n/createI18n';
import type {ColorScheme, Language} from '@types';

import {createDeviceStorages, type DeviceSetup} from '../standIns/deviceStorages';
import type {DeviceConditions} from '../standIns/simulatedDevice';
import type {PartialFix} from '../standIns/simulatedGps';

const ACTION_TIMEOUT_MS = 45_000;
/** The first load waits for Vite to bundle the dependencies. */
const LOAD_TIMEOUT_MS = 180_000;

export interface AppPageOptions extends DeviceSetup {
  language?: Language;
  colorScheme?: ColorScheme;
  viewport?: {width: number; height: number};
  deviceScaleFactor?: number;
}

export type AppPage = Awaited<ReturnType<typeof openAppPage>>;

async function createLocalStorageItems(setup: DeviceSetup) {
  const {profile, history, system} = await createDeviceStorages(setup);
  return Object.entries({profile, history, system}).flatMap(([storageName, storage]) =>
    storage
      .getAllKeys()
      .map(key => ({name: `${storageName}:${key}`, value: storage.getString(key)!})),
  );
}

/** Collects console errors, uncaught exceptions and requests that leave `origin`. */
function collectProblems(page: Page, origin: string): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(`Uncaught ${error.stack}`));
  page.on('console', message => message.type() === 'error' && problems.push(message.text()));
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) {
      problems.push(`Request to ${url}`);
    }
  });
  return problems;
}

/** Opens the app, without the control panel, on a new simulated phone. */
export async function openAppPage(browser: Browser, previewUrl: string, options: AppPageOptions) {
  const {
    language = 'en',
    viewport = {width: 390, height: 844},
    colorScheme,
    deviceScaleFactor,
    ...setup
  } = options;
  const {origin} = new URL(previewUrl);
  const localStorage = await createLocalStorageItems({
    ...setup,
    conditions: {languageCode: language, ...setup.conditions},
  });
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor,
    timezoneId: 'America/Argentina/Buenos_Aires',
    storageState: {cookies: [], origins: [{origin, localStorage}]},
  });
  const problems = collectProblems(page, origin);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  await page.goto(`${origin}/app.html`, {timeout: LOAD_TIMEOUT_MS});
  await page.waitForFunction('window.standIns !== undefined').catch(cause => {
    throw new Error(`The app did not start: ${problems.join('\n')}`, {cause});
  });

  const getControl = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, {name, exact: true}).first();

  return {
    page,
    problems,
    t: createI18n(language).t,
    getControl,
    pressButton: (name: string | RegExp) => getControl('button', name).click(),
    openTab: (name: string) => getControl('tab', name).click(),
    fillField: (name: string, text: string) => getControl('textbox', name).fill(text),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({visible: true}).first().waitFor(),
    /** Resolves when every visible map has drawn its tiles and stopped moving. */
    waitForMaps: () =>
      page.locator('[data-map-state=busy]:visible').first().waitFor({state: 'detached'}),
    getOutputs: () => page.evaluate(() => window.standIns.outputs.getState()),
    setConditions: (changes: Partial<DeviceConditions>) =>
      page.evaluate(value => window.standIns.conditions.setState(value), changes),
    receiveUrl: (url: string) => page.evaluate(value => window.standIns.receiveUrl(value), url),
    emitFixes: (fixes: PartialFix[]) =>
      page.evaluate(value => value.forEach(window.standIns.emitFix), fixes),
    simulateTravel: (durationS: number) =>
      page.evaluate(value => window.standIns.simulateTravel(value), durationS),
    leaveRoute: () => page.evaluate(() => window.standIns.leaveRoute()),
  };
}
