import {useQuery} from '@tanstack/react-query';

import {useLanguage} from '@hooks/useLanguage';
import {usePack} from '@hooks/usePack';

export function useArticle(articleId: string) {
  const {manifest, articleService} = usePack();
  const language = useLanguage();

  return useQuery({
    queryKey: ['articles', manifest.dataVersion, 'detail', articleId, language],
    queryFn: () => articleService.getArticle(articleId, language),
  });
}
