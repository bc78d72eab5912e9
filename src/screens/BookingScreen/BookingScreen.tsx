import {useTranslation} from 'react-i18next';

import {Box, EmptyState, ErrorState, ProgressBar, Screen, ScreenScrollView} from '@components';
import {isHttpsUrl} from '@domain/Hotel/bookingUrl';
import {useBottomInset} from '@hooks/useBottomInset';
import {useServices} from '@hooks/useServices';

import type {StackScreenProps} from '../screenParams';
import {useBookingScreen} from './useBookingScreen';

const PROGRESS_BAR_HEIGHT = 3;

export function BookingScreen(props: StackScreenProps<'Booking'>) {
  const {t} = useTranslation();
  const {WebView} = useServices();
  const paddingBottom = useBottomInset();
  const screen = useBookingScreen(props);

  const failure = screen.isSecure ? (
    <ErrorState
      title={t('hotels.booking.failedTitle')}
      message={t('hotels.booking.failedMessage')}
      onRetry={screen.retryLoading}
    />
  ) : (
    <EmptyState
      icon="no-encryption"
      tone="danger"
      title={t('hotels.booking.insecureTitle')}
      message={t('hotels.booking.insecureMessage')}
    />
  );

  return (
    <Screen title={screen.hotelName} subtitle={screen.host} onBack={screen.goBack}>
      {screen.isSecure && !screen.hasFailed ? (
        <Box flex={1} backgroundColor="surface" style={{paddingBottom}}>
          <Box height={PROGRESS_BAR_HEIGHT}>
            {screen.progress < 1 && (
              <ProgressBar
                label={t('common.loading')}
                fraction={screen.progress}
                height={PROGRESS_BAR_HEIGHT}
              />
            )}
          </Box>
          <WebView
            url={screen.url}
            isUrlAllowed={isHttpsUrl}
            onUrlChange={screen.setCurrentUrl}
            onProgress={screen.setProgress}
            onError={screen.reportFailure}
          />
        </Box>
      ) : (
        <ScreenScrollView>{failure}</ScreenScrollView>
      )}
    </Screen>
  );
}
