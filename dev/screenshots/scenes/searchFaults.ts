import type {SearchService} from '@domain/Search/searchService';

import type {AppPage} from '../../browser/appPage';

/** `source` is text because tsx adds a helper to named functions that the page does not have. */
async function replaceSearchMethod(app: AppPage, name: keyof SearchService, source: string) {
  await app.waitForText(app.t('map.credit'));
  await app.page.evaluate(
    `void (appContainer.mapPackStore.getState().pack.searchService.${name} = ${source})`,
  );
}

/** Keeps the map's category results loading. */
export function stallNearbySearch(app: AppPage): Promise<void> {
  return replaceSearchMethod(app, 'findNearbyPlaces', '() => new Promise(() => {})');
}

export function failSearchMethod(app: AppPage, name: keyof SearchService): Promise<void> {
  return replaceSearchMethod(app, name, '() => { throw new Error("disk I/O error"); }');
}
