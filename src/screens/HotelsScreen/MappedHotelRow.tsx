import {useTranslation} from 'react-i18next';

import {IconButton, PlaceRow, Row} from '@components';
import {getPhoneUrl, getWebsiteUrl} from '@domain/Place/placeLinks';
import {useFormatter} from '@hooks/useFormatter';
import {useOpenUrl} from '@hooks/useOpenUrl';
import type {LatLon, Place} from '@types';
import {getDistanceM} from '@utils/geo';
import {joinDetails} from '@utils/text';

interface MappedHotelRowProps {
  hotel: Place;
  center: LatLon;
  hasDivider: boolean;
  onRoute(): void;
}

export function MappedHotelRow({hotel, center, hasDivider, onRoute}: MappedHotelRowProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const openUrl = useOpenUrl();
  const {phone, website} = hotel;
  const distance = formatDistance(getDistanceM(center, hotel));

  return (
    <PlaceRow
      place={hotel}
      origin={center}
      subtitle={joinDetails(t(`category.names.${hotel.category}`), distance)}
      hasDivider={hasDivider}
      trailing={
        <Row flexWrap="wrap" justifyContent="flex-end" maxWidth="52%">
          {phone ? (
            <IconButton
              icon="call"
              color="primary"
              label={t('hotels.call')}
              onPress={() => openUrl(getPhoneUrl(phone))}
            />
          ) : null}
          {website ? (
            <IconButton
              icon="language"
              color="primary"
              label={t('hotels.website')}
              onPress={() => openUrl(getWebsiteUrl(website))}
            />
          ) : null}
          <IconButton
            icon="directions"
            color="primary"
            label={t('hotels.route')}
            onPress={onRoute}
          />
        </Row>
      }
    />
  );
}
