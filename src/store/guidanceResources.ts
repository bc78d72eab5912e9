import {isFixAccurate} from '@domain/Navigation/fixSpeed';
import {FIX_TIMEOUT_MS} from '@domain/Navigation/motion';
import {getPlaceTitle} from '@i18n/placeText';
import type {Unsubscribe} from '@services';
import type {Fix, Place} from '@types';

import type {StoreDependencies} from './storeDependencies';

interface GuidanceConsumer {
  destination: Place;
  onFix(fix: Fix): void;
  /** Called when no accurate fix has arrived for `FIX_TIMEOUT_MS`. */
  onFixTimeout(): void;
}

/** Holds GPS, the background task and the open pack until the returned function is called. */
export function acquireGuidanceResources(
  {i18n: {t}, locationStore, mapPackStore}: StoreDependencies,
  {destination, onFix, onFixTimeout}: GuidanceConsumer,
): Unsubscribe {
  let fixTimer = setTimeout(onFixTimeout, FIX_TIMEOUT_MS);
  const releasePack = mapPackStore.getState().holdPack();
  const releaseLocation = locationStore.getState().acquireLocation({
    backgroundNotification: {
      title: t('navigation.notification.title', {destination: getPlaceTitle(destination, t)}),
      description: t('navigation.notification.description'),
    },
    onFix(fix) {
      if (isFixAccurate(fix)) {
        clearTimeout(fixTimer);
        fixTimer = setTimeout(onFixTimeout, FIX_TIMEOUT_MS);
        onFix(fix);
      }
    },
  });

  return () => {
    clearTimeout(fixTimer);
    releaseLocation();
    releasePack();
  };
}
