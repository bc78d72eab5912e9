import {offsetPosition} from '@utils/geo';

import {openPlanner, startGuidance} from '../../dev/browser/plannerActions';
import {PALERMO} from '../../tools/common/positions';
import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';

const OBELISCO = {name: 'Obelisco', lat: -34.6037, lon: -58.3816};

async function openPlannedRoute(options = {}) {
  const app = await openBrowserApp({
    ...options,
    isAdvanced: true,
    conditions: {position: PALERMO, isOnline: false},
  });
  await openPlanner(app, OBELISCO);
  return app;
}

/** The first and last point of the drawn route, each as "lon,lat". */
async function getRouteEnds({page}) {
  return (await page.locator('[data-map-route]:visible').getAttribute('data-map-route')).split(' ');
}

function getLastFix({page}) {
  return page.evaluate(() => window.appContainer.locationStore.getState().fix);
}

function expectElement({page}, selector: string) {
  return expect(page.locator(selector).waitFor()).resolves.toBeUndefined();
}

it('shows distance, time and steps for an offline car route to the Obelisco', async () => {
  const app = await openPlannedRoute();

  await expectVisibleText(app, /^\d+ min$/);
  await expectVisibleText(app, /^\d\.\d km · arrive /);
  await expectVisibleText(app, /^Turn (left|right)$/);
});

it('expands the list from the Steps tab on a short screen', async () => {
  const app = await openPlannedRoute({viewport: {width: 320, height: 568}});

  await app.openTab('Steps');

  // A trial click waits until the sheet has stopped moving.
  await app.getControl('tab', 'Steps').click({trial: true});
  const firstStep = await app.getControl('button', /^Head /).boundingBox();
  const startButton = await app.getControl('button', 'Start').boundingBox();
  expect(firstStep.y + firstStep.height).toBeLessThan(startButton.y);
});

it('animates the preview marker from the start of the line to its end', async () => {
  const app = await openPlannedRoute();
  const [start, end] = await getRouteEnds(app);
  await app.openTab('Preview');
  await expectElement(app, `[data-map-puck="${start}"]`);

  await app.getControl('radio', '×4').click();
  await app.pressButton('Play');

  await expectElement(app, `[data-map-puck="${end}"]`);
});

it('speaks at 500 m and 150 m before a turn, and updates the speed', async () => {
  const app = await openPlannedRoute();
  await startGuidance(app);

  await app.simulateTravel(300);

  const {speedMps} = await getLastFix(app);
  await expectElement(app, `[aria-label="Speed ${Math.round(speedMps * 3.6)} km/h"]`);
  expect((await app.getOutputs()).spokenTexts).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^In 500 metres, turn/),
      expect.stringMatching(/^In 150 metres, turn/),
    ]),
  );
});

it('shows rerouting and draws a new line after 6 s at 60 m from the route', async () => {
  const app = await openPlannedRoute();
  await startGuidance(app);
  await app.simulateTravel(60);
  const [previousStart] = await getRouteEnds(app);
  const fix = await getLastFix(app);
  const position = offsetPosition(fix, fix.courseDeg + 90, 60);

  await Promise.all([
    app.page.waitForFunction(() => document.body.textContent.includes('Rerouting…')),
    app.emitFixes(
      [1, 2, 3, 4, 5, 6].map(second => ({
        ...position,
        timestampMs: fix.timestampMs + second * 1000,
      })),
    ),
  ]);

  await expectElement(app, `[data-map-route]:not([data-map-route^="${previousStart}"])`);
});
