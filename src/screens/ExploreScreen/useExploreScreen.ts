import {useState} from 'react';

import {useUserPosition} from '@hooks/useLocation';
import type {ArticleSummary, ArticleType, Place} from '@types';

import type {TabScreenProps} from '../screenParams';

export function useExploreScreen({navigation}: TabScreenProps<'Explore'>) {
  const [section, setSection] = useState<ArticleType | 'pois'>('guide');

  return {
    section,
    userPosition: useUserPosition(),
    setSection,
    openArticle: ({id}: ArticleSummary) => navigation.navigate('Article', {articleId: id}),
    openPlace: (place: Place) => navigation.navigate('Map', {place}),
    showOnMap: (title: string, places: Place[]) =>
      navigation.navigate('Map', {pins: {title, places}}),
  };
}
