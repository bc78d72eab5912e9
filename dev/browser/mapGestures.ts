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

/** Uses MapLibre's keyboard shortcuts: on a busy machine, a slow drag turns into a long press. */
async function pressMapKeys(app: AppPage, keys: string[]): Promise<void> {
  await app.waitForText(app.t('map.credit'));
  await app.waitForMaps();
  // With reduced motion, each step is complete before the next key press.
  await app.page.emulateMedia({reducedMotion: 'reduce'});
  const canvas = app.page.locator('canvas:visible');
  for (const key of keys) {
    await canvas.press(key);
  }
  await canvas.blur();
}

export function panMap(app: AppPage): Promise<void> {
  return pressMapKeys(app, ['ArrowLeft']);
}

export function zoomMapOut(app: AppPage, levelCount: number): Promise<void> {
  return pressMapKeys(app, Array(levelCount).fill('-'));
}
