import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Box, Card, Divider, Icon, IconButton, PressableBox, Row, Text} from '@components';
import {MAX_VIA_COUNT} from '@domain/Routing/routingTypes';
import {useReverseGeocode} from '@domain/Search/useCases/useReverseGeocode';
import {useIsCompactLayout} from '@hooks/useIsCompactLayout';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {getPlaceTitle} from '@i18n/placeText';
import {sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import type {RoutePlanner} from './useRoutePlannerScreen';

/** The last row is cut, which shows that the list scrolls. */
const MAX_ROW_COUNTS = {compact: 2.6, regular: 4.6};
const SYMBOL_SIZE = 22;

function WaypointSymbol({index, isLast}: {index: number; isLast: boolean}) {
  if (isLast) {
    return <Icon name="place" color="danger" size={SYMBOL_SIZE} />;
  }
  if (index === 0) {
    return <Box width={15} height={15} borderRadius="pill" borderWidth={4} borderColor="primary" />;
  }
  return (
    <Box
      width={20}
      height={20}
      justifyContent="center"
      borderRadius="pill"
      backgroundColor="primary">
      <Text variant="micro" color="onPrimary" textAlign="center" maxFontSizeMultiplier={1}>
        {index}
      </Text>
    </Box>
  );
}

function WaypointRow({planner, index}: {planner: RoutePlanner; index: number}) {
  const {t} = useTranslation();
  const waypoint = planner.waypoints[index];
  const isCurrentLocation = waypoint === 'current_location';
  const hasAreaName = !useIsLargeText() && isCurrentLocation;
  const {data: address} = useReverseGeocode(hasAreaName ? planner.userPosition : null);
  const areaName = address?.neighbourhood ?? address?.locality;
  const name = isCurrentLocation ? t('planner.myLocation') : getPlaceTitle(waypoint, t);
  const isLast = index === planner.waypoints.length - 1;
  const isStop = index > 0 && !isLast;
  const fieldName = isStop
    ? t('planner.stop', {stopNumber: index})
    : t(isLast ? 'planner.to' : 'planner.from');

  return (
    <Row>
      {index > 0 && (
        <Divider
          position="absolute"
          top={0}
          left={SYMBOL_SIZE}
          right={0}
          marginLeft="sm"
          backgroundColor="outline"
          opacity={0.3}
        />
      )}
      <PressableBox
        aria-label={`${fieldName}: ${name}`}
        onPress={() => planner.pickWaypoint(index)}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        minHeight={sizes.touchTarget}>
        <Box width={SYMBOL_SIZE} alignItems="center">
          <WaypointSymbol index={index} isLast={isLast} />
        </Box>
        <Text
          variant="itemTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
          flex={1}>
          {name}
          {areaName ? (
            <Text variant="detail" color="textSecondary">{`\u2002${areaName}`}</Text>
          ) : null}
        </Text>
      </PressableBox>
      {isStop && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('planner.removeStop', {stopNumber: index})}
          onPress={() => planner.removeWaypoint(index)}
        />
      )}
    </Row>
  );
}

export function WaypointCard({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const maxRowCount = useIsCompactLayout() ? MAX_ROW_COUNTS.compact : MAX_ROW_COUNTS.regular;
  const {waypoints} = planner;

  return (
    <Card isFloating flexDirection="row" alignItems="center">
      <IconButton icon="arrow-back" label={t('common.back')} onPress={planner.goBack} />
      <Box flex={1} maxHeight={maxRowCount * sizes.touchTarget}>
        <ScrollView bounces={false} persistentScrollbar>
          {waypoints.map((_waypoint, index) => (
            <WaypointRow key={index} planner={planner} index={index} />
          ))}
        </ScrollView>
      </Box>
      <Box>
        <IconButton
          icon="swap-vert"
          color="primary"
          label={t('planner.swap')}
          onPress={planner.reverseWaypoints}
        />
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('planner.addStop')}
          disabled={waypoints.length - 2 >= MAX_VIA_COUNT}
          onPress={() => planner.pickWaypoint(waypoints.length)}
        />
      </Box>
    </Card>
  );
}
