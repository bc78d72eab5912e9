import {useIsOnline} from '@hooks/useIsOnline';
import {useServices} from '@hooks/useServices';

export function useCanDownloadTransit(): boolean {
  const {transitSource} = useServices();
  return useIsOnline() && transitSource.isConfigured;
}
