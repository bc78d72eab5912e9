import {useTranslation} from 'react-i18next';

import {Chip, Icon, PressableBox, Row, Text} from '@components';
import {sizes} from '@theme/metrics';

interface PoiOriginRowProps {
  originName: string;
  onChangeCity(): void;
  /** Omitted while the list has no places. */
  onShowOnMap?(): void;
}

export function PoiOriginRow({originName, onChangeCity, onShowOnMap}: PoiOriginRowProps) {
  const {t} = useTranslation();

  return (
    <Row flexWrap="wrap" columnGap="sm" justifyContent="space-between" marginBottom="xs">
      <PressableBox
        aria-label={t('explore.pois.changeCity', {name: originName})}
        onPress={onChangeCity}
        flexDirection="row"
        alignItems="center"
        maxWidth="100%"
        minHeight={sizes.touchTarget}>
        <Text variant="section" flexShrink={1}>
          {originName}
        </Text>
        <Icon name="expand-more" color="primary" />
      </PressableBox>
      {onShowOnMap && (
        <Chip
          label={t('explore.showOnMap')}
          leading={<Icon name="map" color="primary" size={18} />}
          onPress={onShowOnMap}
        />
      )}
    </Row>
  );
}
