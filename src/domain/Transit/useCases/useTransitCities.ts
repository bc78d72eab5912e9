import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useCanDownloadTransit} from './useCanDownloadTransit';
import {useTransitService} from './useTransitService';

/** The known cities and the user's choice among them. The source adds its own when reachable. */
export function useTransitCities() {
  const service = useTransitService();
  const canDownload = useCanDownloadTransit();
  const {mutate: downloadCityList} = useMutation({mutationFn: service.downloadCityList});
  const selection = useMutation({
    mutationFn: async (cityId: string) => service.saveSelectedCityId(cityId),
  });

  useEffect(() => {
    if (canDownload) {
      downloadCityList();
    }
  }, [canDownload, downloadCityList]);

  const cities = service.listCities();
  const selectedCityId = selection.variables ?? service.getSelectedCityId();
  return {
    cities,
    selectedCity: cities.find(({id}) => id === selectedCityId) ?? cities.at(0),
    selectCity: selection.mutate,
  };
}
