import {useMutation} from '@tanstack/react-query';

import {useContainer} from '@hooks/useContainer';

/** Fetches the published pack's manifest, on the user's request only. */
export function useRemoteManifestCheck() {
  const {fetchRemoteManifest} = useContainer().mapPackStore.getState();
  return useMutation({mutationFn: fetchRemoteManifest});
}
