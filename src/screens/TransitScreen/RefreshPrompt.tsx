import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton, Row, Text} from '@components';
import {isCacheStale} from '@domain/Transit/transitService';
import type {CityTransit} from '@domain/Transit/transitTypes';
import {useCanDownloadTransit} from '@domain/Transit/useCases/useCanDownloadTransit';
import {useRefreshCity} from '@domain/Transit/useCases/useRefreshCity';
import {useIsLargeText} from '@hooks/useIsLargeText';

/** Offers to download an old network again. It is empty unless the download is possible. */
export function RefreshPrompt({transit}: {transit: CityTransit}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const canDownload = useCanDownloadTransit();
  const refresh = useRefreshCity(transit.network.id);
  const [isDismissed, setIsDismissed] = useState(false);

  if (isDismissed || !canDownload || !isCacheStale(transit.fetchedAt, Date.now())) {
    return null;
  }
  return (
    <Row
      flexWrap="wrap"
      justifyContent="flex-end"
      marginHorizontal="lg"
      marginBottom="xs"
      paddingLeft="lg"
      borderRadius="control"
      backgroundColor="accentContainer">
      <Text variant="label" flexGrow={1} flexBasis={isLargeText ? '100%' : 0} paddingVertical="sm">
        {t('transit.refresh.prompt')}
      </Text>
      <Button
        isCompact
        variant="text"
        label={t('transit.refresh.action')}
        isLoading={refresh.isPending}
        onPress={() => refresh.mutate()}
        paddingHorizontal="sm"
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.notNow')}
        onPress={() => setIsDismissed(true)}
      />
    </Row>
  );
}
