import type {AppPage} from './appPage';

/** Clear of the controls, and above a resting sheet, at every phone size. */
const FREE_POINT = {x: 110, y: 205};

export async function longPressMap(app: AppPage): Promise<void> {
  await app.waitForText(app.t('map.credit'));
  await app.waitForMaps();
  await app.page.mouse.move(FREE_POINT.x, FREE_POINT.y);
  await app.page.mouse.down();
  await app.waitForText(app.t('map.place.hotelsNearby'));
  await app.page.mouse.up();
}

export async function dragMap(app: AppPage): Promise<void> {
  await app.waitForMaps();
  await app.page.mouse.move(FREE_POINT.x, FREE_POINT.y);
  await app.page.mouse.down();
  await app.page.mouse.move(FREE_POINT.x + 40, FREE_POINT.y, {steps: 4});
  await app.page.mouse.up();
}

/** Zooms by whole levels with MapLibre's keyboard shortcut; a negative count zooms out. */
export async function zoomMap(app: AppPage, levelCount: number): Promise<void> {
  await app.waitForText(app.t('map.credit'));
  await app.waitForMaps();
  // With reduced motion, each step is complete before the next key press.
  await app.page.emulateMedia({reducedMotion: 'reduce'});
  for (let level = 0; level < Math.abs(levelCount); level++) {
    await app.page.locator('canvas:visible').press(levelCount < 0 ? '-' : '=');
  }
}
