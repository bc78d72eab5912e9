import {useTranslation} from 'react-i18next';

import {
  Box,
  Card,
  Icon,
  ListRow,
  Logo,
  Screen,
  ScreenScrollView,
  SectionLabel,
  Text,
} from '@components';

import type {StackScreenProps} from '../screenParams';
import {useAboutScreen} from './useAboutScreen';

const CREDITS = [
  {name: 'articles', icon: 'menu-book'},
  {name: 'fonts', icon: 'text-fields'},
  {name: 'icons', icon: 'category'},
  {name: 'rendering', icon: 'layers'},
] as const;

export function AboutScreen(props: StackScreenProps<'About'>) {
  const {t} = useTranslation();
  const screen = useAboutScreen(props);

  return (
    <Screen title={t('settings.about.title')} onBack={screen.goBack}>
      <ScreenScrollView>
        <Box alignItems="center" marginBottom="xl">
          <Logo size={72} />
          <Text variant="title" marginTop="sm">
            {t('common.appName')}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t('settings.about.version', {version: screen.appVersion})}
          </Text>
        </Box>
        <Card>
          <ListRow
            title={t('settings.about.privacy')}
            subtitle={t('settings.about.privacyDescription')}
            tile={{icon: 'lock', tone: 'success'}}
          />
        </Card>

        <SectionLabel>{t('settings.about.mapData')}</SectionLabel>
        <Card>
          <ListRow
            role="link"
            title={t('settings.about.osm')}
            subtitle={t('settings.about.osmLicense')}
            tile={{icon: 'public'}}
            trailing={<Icon name="open-in-new" color="primary" size={20} />}
            onPress={screen.openOsmCopyright}
          />
          <ListRow
            hasDivider
            title={t('settings.about.sources')}
            subtitle={screen.packSources
              .map(({name, license}) => `${name} (${license})`)
              .join('\n')}
            tile={{icon: 'map'}}
          />
        </Card>

        <SectionLabel>{t('settings.about.credits')}</SectionLabel>
        <Card>
          {CREDITS.map(({name, icon}, index) => (
            <ListRow
              key={name}
              hasDivider={index > 0}
              title={t(`settings.about.${name}`)}
              subtitle={t(`settings.about.${name}Description`)}
              tile={{icon, tone: 'neutral'}}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
