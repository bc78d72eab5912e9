import {useTranslation} from 'react-i18next';

import {Card, Icon, ListRow, Row, Text} from '@components';
import {FREE_TRACK_LIMIT} from '@domain/Entitlement/featureLocks';

const PAID_FEATURES = [
  {name: 'voice', icon: 'record-voice-over', tone: 'primary'},
  {name: 'tracks', icon: 'directions-run', tone: 'success'},
  {name: 'transit', icon: 'directions-subway', tone: 'accent'},
] as const;

const FREE_FEATURES = ['map', 'search', 'bookmarks', 'routes'] as const;

function FreeFeatureList() {
  const {t} = useTranslation();

  return (
    <>
      <Text variant="label" color="textSecondary" textAlign="center" marginTop="sm">
        {t('upgrade.alwaysFree')}
      </Text>
      <Row flexWrap="wrap" justifyContent="center" columnGap="md" rowGap="sm">
        {FREE_FEATURES.map(name => (
          <Row key={name} gap="xs">
            <Icon name="check-circle" color="success" size={16} />
            <Text variant="label">{t(`upgrade.free.${name}`)}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

export function FeatureList({isAdvanced}: {isAdvanced: boolean}) {
  const {t} = useTranslation();

  return (
    <>
      <Card padding="xs">
        {PAID_FEATURES.map(({name, icon, tone}, index) => (
          <ListRow
            key={name}
            title={t(`upgrade.features.${name}.title`)}
            subtitle={t(`upgrade.features.${name}.description`, {limit: FREE_TRACK_LIMIT})}
            tile={{icon, tone, size: 44}}
            trailing={
              <Icon
                name={isAdvanced ? 'check-circle' : 'lock'}
                color={isAdvanced ? 'success' : 'outline'}
                size={20}
              />
            }
            hasDivider={index > 0}
          />
        ))}
      </Card>
      {!isAdvanced && <FreeFeatureList />}
    </>
  );
}
