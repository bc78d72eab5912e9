import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useToast} from '@hooks/useToast';
import {isStorageWriteError} from '@infra/recordCollection';

import {useCityQueryKey} from './useCityTransit';
import {useTransitService} from './useTransitService';

/** Downloads a cached city again, and reports the outcome in a toast. */
export function useRefreshCity(cityId: string) {
  const {t} = useTranslation();
  const service = useTransitService();
  const queryClient = useQueryClient();
  const queryKey = useCityQueryKey(cityId);
  const showToast = useToast();

  return useMutation({
    mutationFn: () => service.downloadCity(cityId),
    onSuccess(transit) {
      queryClient.setQueryData(queryKey, transit);
      showToast({message: t('transit.refresh.done'), tone: 'success'});
    },
    onError(error) {
      // A failed write has its own toast.
      if (!isStorageWriteError(error)) {
        showToast({message: t('transit.refresh.failed'), tone: 'danger'});
      }
    },
  });
}
