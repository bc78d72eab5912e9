import {useTranslation} from 'react-i18next';

import {ArticleCover, Box, Card, Icon, PressableBox, Row, Tag, Text} from '@components';
import {spacing} from '@theme/metrics';
import type {ArticleSummary} from '@types';

interface ArticleCardProps {
  article: ArticleSummary;
  /** The large card for the guide that covers the user's position. */
  isLocalGuide?: boolean;
  onPress(): void;
}

export function ArticleCard({article, isLocalGuide, onPress}: ArticleCardProps) {
  const {t} = useTranslation();

  return (
    <Card flexGrow={1}>
      <PressableBox
        aria-label={article.title}
        accessibilityHint={article.summary}
        onPress={onPress}
        flexGrow={1}
        borderRadius="card"
        overflow="hidden">
        <ArticleCover svg={article.coverSvg} height={isLocalGuide ? 184 : 104} />
        <Row padding="md" paddingHorizontal={isLocalGuide ? 'lg' : 'md'}>
          <Box flex={1}>
            <Text variant={isLocalGuide ? 'section' : 'itemTitle'}>{article.title}</Text>
            <Text variant="detail" color="textSecondary">
              {article.summary}
            </Text>
          </Box>
          {isLocalGuide && <Icon name="chevron-right" color="outline" />}
        </Row>
        {isLocalGuide && (
          <Box position="absolute" top={spacing.md} left={spacing.md}>
            <Tag label={t('explore.youAreHere')} icon="near-me" tone="primary" isFloating />
          </Box>
        )}
      </PressableBox>
    </Card>
  );
}
