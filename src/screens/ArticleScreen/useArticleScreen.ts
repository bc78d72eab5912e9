import {useArticle} from '@domain/Article/useCases/useArticle';
import {useUserPosition} from '@hooks/useLocation';
import type {Article, Place} from '@types';

import type {StackScreenProps} from '../screenParams';

export function useArticleScreen({navigation, route}: StackScreenProps<'Article'>) {
  const {data: article, status, refetch} = useArticle(route.params.articleId);

  return {
    article,
    status,
    userPosition: useUserPosition(),
    reloadArticle: refetch,
    openPlace: (place: Place) => navigation.popTo('Tabs', {screen: 'Map', params: {place}}),
    showOnMap: ({title, places}: Article) =>
      navigation.popTo('Tabs', {screen: 'Map', params: {pins: {title, places}}}),
    openHotels: (place: Place) => navigation.navigate('Hotels', {place}),
    goBack: () => navigation.goBack(),
  };
}
