import {useTranslation} from 'react-i18next';

import {IconButton} from '@components';
import {isInCoverage} from '@domain/MapStyle/framing';
import {useLocationStatus, useUserPosition} from '@hooks/useLocation';
import {useToast} from '@hooks/useToast';

interface LocateButtonProps {
  isFollowing: boolean;
  onFollow(): void;
}

export function LocateButton({isFollowing, onFollow}: LocateButtonProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {status, enableLocation} = useLocationStatus();
  const position = useUserPosition();
  const isLocationOn = status === 'granted' || status === 'approximate';
  const isCentered = isFollowing && position !== null && isInCoverage(position);
  const locationOnIcon = position ? 'my-location' : 'location-searching';

  function handlePress() {
    onFollow();
    if (!isLocationOn) {
      enableLocation();
    } else if (!position) {
      showToast({message: t('map.locating')});
    } else if (!isInCoverage(position)) {
      showToast({message: t('map.outsideCoverage')});
    }
  }

  return (
    <IconButton
      variant="floating"
      icon={isLocationOn ? locationOnIcon : 'location-disabled'}
      color={isCentered ? 'primary' : 'textSecondary'}
      label={t(isCentered ? 'map.following' : 'map.locate')}
      onPress={handlePress}
    />
  );
}
