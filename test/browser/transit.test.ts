import {isDeepStrictEqual} from 'node:util';

import {
  getLabelBox,
  openTransit,
  planTransitTrip,
  pressDiagramLabel,
} from '../../dev/browser/transitActions';
import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';

const ANIMATION_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 150;
const REST_DURATION_MS = 150;
const LABEL_TEXT = 'Congreso';

/** Returns the label's box once it differs from `initialBox` and is equal in two polls. */
async function waitForSettledBox(app, initialBox) {
  const deadlineMs = Date.now() + ANIMATION_TIMEOUT_MS;
  let previousBox = initialBox;
  while (Date.now() < deadlineMs) {
    await app.page.waitForTimeout(POLL_INTERVAL_MS);
    // On a busy machine, the interval may pass without an animation frame.
    await app.page.evaluate('new Promise(requestAnimationFrame)');
    const box = await getLabelBox(app, LABEL_TEXT);
    if (!isDeepStrictEqual(box, initialBox) && isDeepStrictEqual(box, previousBox)) {
      return box;
    }
    previousBox = box;
  }
  throw new Error(`Label "${LABEL_TEXT}" did not move and settle in ${ANIMATION_TIMEOUT_MS} ms`);
}

/** Returns the box of a label before and after `moveCamera`. */
async function measureLabel(app, moveCamera) {
  await openTransit(app);
  const before = await getLabelBox(app, LABEL_TEXT);
  await moveCamera(app.page);
  return {before, after: await waitForSettledBox(app, before)};
}

it('plans an offline trip between two lines, with one transfer and an estimated time', async () => {
  const app = await openBrowserApp({isAdvanced: true, conditions: {isOnline: false}});

  await planTransitTrip(app, ['Plaza Italia', 'D'], ['San Juan', 'C']);

  await expectVisibleText(app, /^12 stops · 1 transfer · arrive/);
  await expectVisibleText(app, '28 min');
});

it('expands the itinerary with a drag', async () => {
  const app = await openBrowserApp({isAdvanced: true});
  await planTransitTrip(app, ['Plaza Italia', 'D'], ['San Juan', 'C']);
  const {mouse} = app.page;

  await app.getControl('heading', '28 min').hover();
  await mouse.down();
  await mouse.move(60, 80, {steps: 8});
  await mouse.up();

  await app.getControl('button', 'Collapse the panel').waitFor();
  expect((await app.getControl('heading', '28 min').boundingBox())!.y).toBeLessThan(200);
});

it('opens a station that a drag has brought into view', async () => {
  const app = await openBrowserApp();
  await measureLabel(app, async ({mouse}) => {
    await mouse.move(30, 370);
    await mouse.down();
    await mouse.move(330, 370, {steps: 6});
    // Without a rest before the release, a fast machine turns the drag into a fling.
    await app.page.waitForTimeout(REST_DURATION_MS);
    await mouse.move(331, 370);
    await mouse.up();
  });

  await pressDiagramLabel(app, 'Acoyte');

  await expectVisibleText(app, 'towards San Pedrito or Plaza de Mayo');
});

it('enlarges the diagram with the zoom button', async () => {
  const app = await openBrowserApp();

  const {before, after} = await measureLabel(app, () => app.pressButton('Zoom in'));

  expect(after.width / before.width).toBeCloseTo(Math.SQRT2, 1);
});

it('enlarges the diagram with a pinch', async () => {
  const {before, after} = await measureLabel(await openBrowserApp(), async page => {
    const session = await page.context().newCDPSession(page);
    for (const [step, spread] of [40, 50, 60, 80, 100, 120].entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((side, id) => ({id, x: 180 + side * spread, y: 400})),
      });
    }
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  });

  expect(after.width / before.width).toBeGreaterThan(1.3);
});
