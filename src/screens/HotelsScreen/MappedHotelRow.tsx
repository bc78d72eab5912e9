import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip, Icon, IconButton, PlaceRow, Row} from '@components';
import {getPhoneUrl, getWebsiteUrl} from '@domain/Place/placeLinks';
import {useFormatter} from '@hooks/useFormatter';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {sizes, spacing} from '@theme/metrics';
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
    <>
      <PlaceRow
        place={hotel}
        origin={center}
        subtitle={joinDetails(t(`category.names.${hotel.category}`), distance)}
        hasDivider={hasDivider}
        trailing={
          <IconButton
            icon="directions"
            color="primary"
            label={t('hotels.route')}
            onPress={onRoute}
          />
        }
      />
      {phone || website ? (
        <Row flexWrap="wrap" columnGap="sm" paddingBottom="xs" style={styles.contacts}>
          {phone ? (
            <Chip
              label={t('hotels.call')}
              leading={<Icon name="call" color="primary" size={18} />}
              onPress={() => openUrl(getPhoneUrl(phone))}
            />
          ) : null}
          {website ? (
            <Chip
              label={t('hotels.website')}
              leading={<Icon name="language" color="primary" size={18} />}
              onPress={() => openUrl(getWebsiteUrl(website))}
            />
          ) : null}
        </Row>
      ) : null}
    </>
  );
}

// Aligned with the row's text.
const styles = StyleSheet.create({
  contacts: {marginLeft: sizes.iconContainer + 2 * spacing.md, marginTop: -spacing.sm},
});
