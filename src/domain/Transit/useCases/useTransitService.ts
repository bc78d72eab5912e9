import {useMemo} from 'react';

import {usePack} from '@hooks/usePack';
import {useServices} from '@hooks/useServices';

import {createTransitService} from '../transitService';

export function useTransitService() {
  const {storage, transitSource} = useServices();
  const pack = usePack();
  return useMemo(
    () => createTransitService({storage: storage.profile, source: transitSource, pack}),
    [storage, transitSource, pack],
  );
}
