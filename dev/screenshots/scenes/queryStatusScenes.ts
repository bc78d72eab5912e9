import type {Scene} from '../scene';

/** Text, because tsx adds a helper to named functions that the page does not have. */
const QUERY_OPTIONS_BY_STATUS = {
  loading: '{persister: () => new Promise(() => {})}',
  error: '{select() { throw new Error("disk I/O error"); }}',
};

/** Returns `scene` with the queries whose key starts with `queryName` loading, then failed. */
export function createQueryStatusScenes(queryName: string, scene: Scene): Scene[] {
  return Object.entries(QUERY_OPTIONS_BY_STATUS).map(([status, options]) => ({
    name: `${scene.name}-${status}`,
    setup: scene.setup,
    async reachState(app) {
      await app.waitForText(app.t('map.credit'));
      await app.page.evaluate(`
        appContainer.queryClient.setQueryDefaults(['${queryName}'], ${options});
        appContainer.queryClient.removeQueries({queryKey: ['${queryName}']});
      `);
      await scene.reachState?.(app);
    },
  }));
}
