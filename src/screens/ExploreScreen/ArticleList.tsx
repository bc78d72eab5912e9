import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {Box, EmptyState, ListFallback, SearchField, Text} from '@components';
import {findGuideAt} from '@domain/Article/articleService';
import {useArticles} from '@domain/Article/useCases/useArticles';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useScrollProps} from '@hooks/useScrollProps';
import type {ArticleSummary, ArticleType, LatLon} from '@types';

import {ArticleCard} from './ArticleCard';

interface ArticleListProps {
  type: ArticleType;
  userPosition: LatLon | null;
  onOpenArticle(article: ArticleSummary): void;
}

export function ArticleList({type, userPosition, onOpenArticle}: ArticleListProps) {
  const {t} = useTranslation();
  const scrollProps = useScrollProps();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [filterText, setFilterText] = useState('');
  const {data: articles = [], status, refetch} = useArticles(type, filterText);
  const localGuide = userPosition && !filterText ? findGuideAt(articles, userPosition) : undefined;

  const emptyContent = (
    <ListFallback status={status} onRetry={refetch}>
      <EmptyState
        icon="search-off"
        title={t('explore.noMatchTitle')}
        message={t('explore.noMatchMessage')}
      />
    </ListFallback>
  );

  return (
    <FlatList
      {...scrollProps}
      data={articles.filter(article => article !== localGuide)}
      // A FlatList cannot change its column count while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      initialNumToRender={4}
      ListEmptyComponent={emptyContent}
      ListHeaderComponent={
        <Box gap="md" marginBottom="md">
          <SearchField
            placeholder={t(`explore.filter.${type}`)}
            value={filterText}
            onChangeText={setFilterText}
          />
          {localGuide && (
            <>
              <ArticleCard
                article={localGuide}
                isLocalGuide
                onPress={() => onOpenArticle(localGuide)}
              />
              <Text role="heading" variant="section" marginTop="xs">
                {t('explore.acrossArgentina')}
              </Text>
            </>
          )}
        </Box>
      }
      columnWrapperStyle={columnCount > 1 ? styles.gridRow : undefined}
      renderItem={({item: article}) => (
        <Box width={columnCount > 1 ? '48.3%' : '100%'} marginBottom="md">
          <ArticleCard article={article} onPress={() => onOpenArticle(article)} />
        </Box>
      )}
    />
  );
}

const styles = StyleSheet.create({gridRow: {justifyContent: 'space-between'}});
