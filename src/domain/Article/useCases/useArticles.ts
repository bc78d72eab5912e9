import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {useLanguage} from '@hooks/useLanguage';
import {usePack} from '@hooks/usePack';
import type {ArticleType} from '@types';

export function useArticles(type: ArticleType, text = '') {
  const {manifest, articleService} = usePack();
  const filter = {type, text, language: useLanguage()};

  return useQuery({
    queryKey: ['articles', manifest.dataVersion, 'list', filter],
    queryFn: () => articleService.listArticles(filter),
    placeholderData: keepPreviousData,
  });
}
