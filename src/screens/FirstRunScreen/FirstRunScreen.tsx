import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {
  Box,
  Button,
  Card,
  HeroScreen,
  ListRow,
  Logo,
  PackDownloadOffer,
  PackErrorBanner,
  PackProgressCard,
  Text,
} from '@components';

import {LocationCard} from './LocationCard';
import {useFirstRunScreen} from './useFirstRunScreen';

/** In a shorter window, the logo and the progress would hide the reason for the location request. */
const FULL_LAYOUT_MIN_HEIGHT = 700;

/** Shown on the first launch, and again whenever no usable pack is open. */
export function FirstRunScreen() {
  const {t} = useTranslation();
  const screen = useFirstRunScreen();
  const isShortWindow = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;

  const hero = (
    <>
      {!isShortWindow && <Logo size={80} />}
      <Text role="heading" variant="display" color="white" marginTop="md">
        {t('common.appName')}
      </Text>
      <Text color="onGuidanceSecondary" textAlign="center">
        {t('common.tagline')}
      </Text>
    </>
  );

  if (screen.packProblem) {
    return (
      <HeroScreen
        hero={hero}
        footer={
          !screen.hasInstallError && (
            <Button
              variant="text"
              isCompact
              label={t('mapPack.checkAgain')}
              onPress={screen.checkPackAgain}
            />
          )
        }>
        <Card padding="xs">
          <ListRow
            title={t(`mapPack.${screen.packProblem}Title`)}
            subtitle={t('mapPack.dataIsSafe')}
            tile={{icon: 'map', tone: 'danger', size: 48}}
          />
        </Card>
        {screen.hasInstallError && <PackErrorBanner />}
        {screen.canOfferDownload && <PackDownloadOffer />}
      </HeroScreen>
    );
  }

  const locationActions = (
    <>
      <Button label={t('mapPack.firstRun.allow')} onPress={screen.allowLocation} />
      <Button variant="text" isCompact label={t('common.notNow')} onPress={screen.skipLocation} />
    </>
  );

  return (
    <HeroScreen hero={hero} footer={screen.isAskingForLocation && locationActions}>
      <Box gap="md" flexDirection={isShortWindow ? 'column-reverse' : 'column'}>
        <PackProgressCard />
        {screen.isAskingForLocation && <LocationCard />}
      </Box>
    </HeroScreen>
  );
}
