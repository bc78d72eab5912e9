import {useQuery} from '@tanstack/react-query';

import {usePack} from '@hooks/usePack';
import type {Place} from '@types';

/** Returns the ID of the article for a place, or null when it has none. */
export function useGuideEntry({name, kind, lat, lon}: Place): string | null {
  const {manifest, articleService} = usePack();

  const {data: articleId} = useQuery({
    queryKey: ['articles', manifest.dataVersion, 'entry', name, kind, lat, lon],
    queryFn: () => articleService.findArticleId({name, kind, lat, lon}),
  });
  return articleId ?? null;
}
