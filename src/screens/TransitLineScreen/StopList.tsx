import {useTranslation} from 'react-i18next';

import {Box, LineBadgeRow, PressableBox, StopRow, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {getLinesText} from '@i18n/transitText';
import {sizes} from '@theme/metrics';
import type {Place} from '@types';
import {joinDetails} from '@utils/text';

import type {LineView} from './useTransitLineScreen';

export function StopList({view, onSelect}: {view: LineView; onSelect(place: Place): void}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {line, stops} = view;

  return (
    <Box paddingHorizontal="lg" paddingVertical="sm" marginLeft="xxs">
      {stops.map(({place, connections}, stopIndex) => (
        <PressableBox
          key={stopIndex}
          aria-label={joinDetails(
            place.name,
            connections.length > 0 &&
              t('transit.line.connections', {lines: getLinesText(connections, t)}),
          )}
          accessibilityHint={t('transit.station.showOnMap')}
          onPress={() => onSelect(place)}>
          <StopRow
            color={line.color}
            marker="ring"
            isFirst={stopIndex === 0}
            isLast={stopIndex === stops.length - 1}
            minHeight={sizes.touchTarget}
            paddingVertical="xs"
            flexWrap={isLargeText ? 'wrap' : 'nowrap'}
            alignContent="center"
            rowGap="none">
            <Text
              variant={connections.length > 0 ? 'itemTitle' : 'body'}
              flexGrow={1}
              flexShrink={1}>
              {place.name}
            </Text>
            <LineBadgeRow lines={connections} />
          </StopRow>
        </PressableBox>
      ))}
    </Box>
  );
}
