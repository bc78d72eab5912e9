import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices} from '@hooks/useServices';

import {createRecentSearchService, type RecentSearch} from '../recentSearchService';

const queryKey = ['recentSearches'];

export function useRecentSearches() {
  const service = createRecentSearchService(useServices().storage.history);
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({queryKey});

  const {data: recentSearches} = useQuery({
    queryKey,
    queryFn: service.listSearches,
    initialData: service.listSearches,
  });
  const addition = useMutation({
    mutationFn: async (search: RecentSearch) => service.addSearch(search),
    onSuccess,
  });
  const removal = useMutation({mutationFn: async () => service.clearSearches(), onSuccess});

  return {recentSearches, addRecentSearch: addition.mutate, clearRecentSearches: removal.mutate};
}
