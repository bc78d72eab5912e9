import {useTranslation} from 'react-i18next';

import {Card, Divider, Icon, ListRow, Row, Text} from '@components';

export function LocationCard() {
  const {t} = useTranslation();

  return (
    <Card paddingTop="sm">
      <ListRow
        paddingHorizontal="lg"
        title={t('mapPack.firstRun.locationTitle')}
        subtitle={t('mapPack.firstRun.locationMessage')}
        tile={{icon: 'near-me', tone: 'success', size: 48}}
      />
      <Divider marginHorizontal="lg" marginTop="xs" />
      <Row gap="sm" paddingHorizontal="lg" paddingVertical="md">
        <Icon name="lock" color="textSecondary" size={16} />
        <Text variant="label" color="textSecondary" flex={1}>
          {t('mapPack.firstRun.privacy')}
        </Text>
      </Row>
    </Card>
  );
}
