import {useState} from 'react';

import {getHttpsHost, isHttpsUrl} from '@domain/Hotel/bookingUrl';

import type {StackScreenProps} from '../screenParams';

export function useBookingScreen({navigation, route}: StackScreenProps<'Booking'>) {
  const {hotelName, url} = route.params;
  const [currentUrl, setCurrentUrl] = useState(url);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  return {
    hotelName,
    url,
    host: getHttpsHost(currentUrl) ?? undefined,
    progress,
    hasFailed,
    isSecure: isHttpsUrl(url),
    setCurrentUrl,
    setProgress,
    reportFailure: () => setHasFailed(true),
    retryLoading() {
      setCurrentUrl(url);
      setProgress(0);
      setHasFailed(false);
    },
    goBack: navigation.goBack,
  };
}
