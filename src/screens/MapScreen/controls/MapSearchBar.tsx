import {useTranslation} from 'react-i18next';

import {Card, Icon, IconButton, PressableBox, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

interface MapSearchBarProps {
  onSearch(): void;
  onSettings(): void;
}

export function MapSearchBar({onSearch, onSettings}: MapSearchBarProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card
      isFloating
      flexDirection="row"
      alignItems="center"
      marginHorizontal="lg"
      paddingRight="xs">
      <PressableBox
        aria-label={t('map.search')}
        onPress={onSearch}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="md"
        height={sizes.searchBar}
        paddingLeft="lg">
        <Icon name="search" color="primary" />
        <Text color="textSecondary" numberOfLines={1} flex={1}>
          {t(isLargeText ? 'search.shortPlaceholder' : 'map.search')}
        </Text>
      </PressableBox>
      <IconButton
        icon="settings"
        color="textSecondary"
        label={t('settings.title')}
        onPress={onSettings}
      />
    </Card>
  );
}
