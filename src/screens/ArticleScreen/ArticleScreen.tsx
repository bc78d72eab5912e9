import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  ArticleCover,
  Box,
  Button,
  EmptyState,
  ListFallback,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SheetPanel,
  Text,
} from '@components';
import {radii, sizes, spacing} from '@theme/metrics';
import {joinDetails} from '@utils/text';

import type {StackScreenProps} from '../screenParams';
import {ArticleBody} from './ArticleBody';
import {ArticlePlaces} from './ArticlePlaces';
import {ArticleTopBar} from './ArticleTopBar';
import {useArticleScreen} from './useArticleScreen';

const COVER_HEIGHT_FRACTION = 0.36;

export function ArticleScreen(props: StackScreenProps<'Article'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const coverHeight = useWindowDimensions().height * COVER_HEIGHT_FRACTION;
  const [isPastCover, setIsPastCover] = useState(false);
  const {article, ...screen} = useArticleScreen(props);

  if (!article) {
    return (
      <Screen title="" onBack={screen.goBack}>
        <ScreenScrollView>
          <ListFallback status={screen.status} onRetry={screen.reloadArticle}>
            <EmptyState
              icon="menu-book"
              title={t('explore.article.missing')}
              message={t('explore.article.missingMessage')}
            />
          </ListFallback>
        </ScreenScrollView>
      </Screen>
    );
  }
  const {destination} = article;
  const coverScrollLimit = coverHeight - radii.sheet - insets.top - sizes.listRow;

  return (
    <Box
      flex={1}
      backgroundColor="surface"
      style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsPastCover(nativeEvent.contentOffset.y > coverScrollLimit)
        }>
        <ArticleCover svg={article.coverSvg} height={coverHeight} />
        <SheetPanel
          padding="lg"
          paddingTop="xl"
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.lg}]}>
          <Text variant="label" color="textSecondary">
            {joinDetails(
              t(`explore.article.${article.type}`),
              t('explore.article.readingTime', {minutes: article.readingMinutes}),
            )}
          </Text>
          <Text role="heading" variant="display" marginBottom="sm">
            {article.title}
          </Text>
          <ArticleBody article={article} onOpenPlace={screen.openPlace} />
          {article.places.length > 0 && (
            <ArticlePlaces
              article={article}
              userPosition={screen.userPosition}
              onOpenPlace={screen.openPlace}
            />
          )}
        </SheetPanel>
      </ScrollView>

      <ArticleTopBar title={article.title} isOpaque={isPastCover} onBack={screen.goBack} />

      {article.places.length > 0 && (
        <ScreenFooter flexDirection="row" flexWrap="wrap">
          <Button
            flexGrow={1}
            flexShrink={1}
            paddingHorizontal="md"
            icon="map"
            label={t('explore.showOnMap')}
            onPress={() => screen.showOnMap(article)}
          />
          {destination && (
            <Button
              flexGrow={1}
              paddingHorizontal="md"
              variant="tonal"
              icon="hotel"
              label={t('hotels.title')}
              onPress={() => screen.openHotels(destination.place)}
            />
          )}
        </ScreenFooter>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({panel: {marginTop: -radii.sheet}});
