import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton, Row, ScreenStatusBar, Text} from '@components';
import {spacing} from '@theme/metrics';

interface ArticleTopBarProps {
  title: string;
  /** False while the cover is behind the bar, which then shows only Back. */
  isOpaque: boolean;
  onBack(): void;
}

export function ArticleTopBar({title, isOpaque, onBack}: ArticleTopBarProps) {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <Row
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      position="absolute"
      top={0}
      left={left}
      right={right}
      gap="sm"
      paddingHorizontal="lg"
      paddingBottom="sm"
      borderBottomWidth={isOpaque ? 1 : 0}
      borderColor="divider"
      backgroundColor={isOpaque ? 'surface' : 'transparent'}
      style={{paddingTop: top + spacing.sm}}>
      {!isOpaque && <ScreenStatusBar barStyle="dark-content" />}
      <IconButton
        variant={isOpaque ? 'plain' : 'floating'}
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack}
      />
      {isOpaque && (
        <Text variant="section" numberOfLines={1} flex={1}>
          {title}
        </Text>
      )}
    </Row>
  );
}
