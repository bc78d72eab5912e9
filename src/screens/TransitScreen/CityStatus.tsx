import {useTranslation} from 'react-i18next';

import {Box, EmptyState, ScreenScrollView, Spinner, Text} from '@components';
import {useIsOnline} from '@hooks/useIsOnline';

/** Takes the place of the diagram while a city has no network. */
export function CityStatus({isLoading, onRetry}: {isLoading: boolean; onRetry(): void}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (isLoading) {
    return (
      <Box flex={1} gap="lg" alignItems="center" justifyContent="center" padding="xxl">
        <Spinner size="large" />
        <Text color="textSecondary" textAlign="center">
          {t('transit.status.loading')}
        </Text>
      </Box>
    );
  }
  return (
    <ScreenScrollView>
      <EmptyState
        icon="cloud-off"
        title={t('transit.status.notDownloaded')}
        message={t(isOnline ? 'transit.status.failed' : 'transit.status.offline')}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </ScreenScrollView>
  );
}
