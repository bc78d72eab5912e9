import {skipToken, useQuery} from '@tanstack/react-query';

import {usePack} from '@hooks/usePack';

import type {SearchService} from '../searchService';

/** Runs one lookup on the current pack. It is disabled while `request` is null. */
export function useSearchQuery<Request, Result>(
  name: string,
  request: Request | null,
  runLookup: (service: SearchService, request: Request) => Result,
) {
  const {manifest, searchService} = usePack();

  return useQuery({
    queryKey: ['search', manifest.dataVersion, name, request],
    queryFn: request === null ? skipToken : () => runLookup(searchService, request),
  });
}
