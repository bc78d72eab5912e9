import type {LatLon} from '@types';

import type {AppPage} from './appPage';

/** Opens the Route planner for a destination, through its Place sheet. */
export async function openPlanner(app: AppPage, {name, lat, lon}: LatLon & {name: string}) {
  await app.getControl('tab', app.t('common.tabs.Map')).waitFor();
  await app.receiveUrl(`geo:0,0?q=${lat},${lon}(${encodeURIComponent(name)})`);
  await app.pressButton(app.t('map.place.route'));
}

export async function startGuidance(app: AppPage) {
  await app.pressButton(app.t('planner.start'));
  await app.getControl('button', app.t('navigation.end')).waitFor();
}
