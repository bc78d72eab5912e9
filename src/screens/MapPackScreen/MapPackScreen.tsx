import {useTranslation} from 'react-i18next';

import {
  Banner,
  Box,
  Card,
  Divider,
  ListRow,
  PackDownloadOffer,
  PackErrorBanner,
  PackProgressCard,
  Row,
  Screen,
  ScreenScrollView,
  SectionLabel,
  Tag,
  Text,
} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';

import type {StackScreenProps} from '../screenParams';
import {useMapPackScreen} from './useMapPackScreen';

export function MapPackScreen(props: StackScreenProps<'MapPack'>) {
  const {t} = useTranslation();
  const screen = useMapPackScreen(props);
  const isLargeText = useIsLargeText();

  function renderUpdateSection() {
    if (screen.activity === 'installing') {
      return <PackProgressCard />;
    }
    if (screen.activity === 'switching') {
      return <Banner icon="schedule" tone="primary" title={t('mapPack.switchPending')} />;
    }
    return (
      <Box gap="md">
        <PackErrorBanner />
        <PackDownloadOffer />
      </Box>
    );
  }

  return (
    <Screen title={t('mapPack.title')} onBack={screen.goBack}>
      <ScreenScrollView>
        <Card padding="xs">
          <ListRow
            title={screen.region}
            subtitle={t(screen.isReleasePack ? 'mapPack.wholeCountry' : 'mapPack.notForNavigation')}
            tile={{icon: 'map', size: 48}}
          />
          <Box gap="md" padding="md" paddingTop="xs">
            <Row>
              <Tag
                label={t(`mapPack.states.${screen.state}`)}
                icon={screen.state === 'ready' ? 'check-circle' : 'download'}
                tone={screen.state === 'ready' ? 'success' : 'primary'}
              />
            </Row>
            <Divider />
            {screen.details.map(({label, value}) => (
              <Box
                key={label}
                accessible
                flexDirection={isLargeText ? 'column' : 'row'}
                justifyContent="space-between"
                columnGap="md">
                <Text variant="detail" color="textSecondary">
                  {label}
                </Text>
                <Text variant="label" flexShrink={1}>
                  {value}
                </Text>
              </Box>
            ))}
          </Box>
        </Card>
        <SectionLabel>{t('mapPack.updates')}</SectionLabel>
        {renderUpdateSection()}
      </ScreenScrollView>
    </Screen>
  );
}
