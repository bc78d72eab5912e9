import {Box, Row, Text} from '@components';
import {ITALIC_FONT_FAMILY, typography} from '@theme/typography';
import type {Article, ArticleBlock, ArticleSpan, Place} from '@types';

const FONT_FAMILIES = {
  none: typography.body.fontFamily,
  bold: typography.action.fontFamily,
  italic: ITALIC_FONT_FAMILY,
};

interface ArticleBodyProps {
  article: Article;
  onOpenPlace(place: Place): void;
}

export function ArticleBody({article, onOpenPlace}: ArticleBodyProps) {
  function renderSpan({text, emphasis, placeIndex}: ArticleSpan, index: number) {
    if (placeIndex === undefined) {
      return (
        <Text key={index} fontFamily={FONT_FAMILIES[emphasis ?? 'none']}>
          {text}
        </Text>
      );
    }
    return (
      <Text
        key={index}
        role="link"
        fontFamily={typography.itemTitle.fontFamily}
        color="primary"
        textDecorationLine="underline"
        onPress={() => onOpenPlace(article.places[placeIndex])}>
        {text}
      </Text>
    );
  }

  function renderBlock({type, spans}: ArticleBlock, index: number) {
    if (type === 'heading') {
      return (
        <Text key={index} role="heading" variant="section" marginTop="md">
          {spans.map(span => span.text)}
        </Text>
      );
    }
    return (
      <Row key={index} gap="sm" alignItems="flex-start">
        {type === 'list_item' && (
          <Text aria-hidden color="primary" marginLeft="xs">
            •
          </Text>
        )}
        <Text flex={1}>{spans.map(renderSpan)}</Text>
      </Row>
    );
  }

  return <Box gap="md">{article.body.map(renderBlock)}</Box>;
}
