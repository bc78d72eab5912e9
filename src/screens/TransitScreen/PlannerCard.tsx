import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {
  Box,
  Button,
  Card,
  Divider,
  IconButton,
  LineBadgeRow,
  PressableBox,
  Row,
  Text,
} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import {sizes} from '@theme/metrics';
import {getShortStationName} from '@utils/transitNames';

import {useIsNarrow} from './useIsNarrow';
import type {TransitScreenState, TripEnd} from './useTransitScreen';

const END_LABEL_WIDTH = 50;
const GO_BUTTON_WIDTH = 60;

interface PlannerCardProps {
  index: TransitIndex;
  screen: TransitScreenState;
}

function EndField({end, index, screen}: PlannerCardProps & {end: TripEnd}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrow() || isLargeText;
  const station = screen.ends[end];
  const endLabel = t(`transit.planner.${end}`);
  const stationLabel = station ? getShortStationName(station.name) : t('transit.planner.choose');

  return (
    <PressableBox
      aria-label={t('transit.planner.field', {end: endLabel, station: stationLabel})}
      onPress={() => screen.openSheet({kind: 'picker', end})}
      flexDirection={isStacked ? 'column' : 'row'}
      alignItems={isStacked ? 'stretch' : 'center'}
      minHeight={sizes.touchTarget}
      paddingVertical="xs">
      <Text variant="detail" color="textSecondary" minWidth={END_LABEL_WIDTH} paddingRight="sm">
        {endLabel}
      </Text>
      <Row gap="sm" flexShrink={1}>
        {station && <LineBadgeRow lines={index.getStationLines(station.id)} />}
        <Text
          variant={station ? 'itemTitle' : 'body'}
          color={station ? 'text' : 'textSecondary'}
          flexShrink={1}
          numberOfLines={3}>
          {!station && isLargeText ? t('transit.planner.chooseShort') : stationLabel}
        </Text>
      </Row>
    </PressableBox>
  );
}

export function PlannerCard({index, screen}: PlannerCardProps) {
  const {t} = useTranslation();
  const {isPlannerLocked} = screen;
  const isLargeText = useIsLargeText();

  return (
    <Card isFloating flexShrink={1} marginHorizontal="lg" marginBottom="md">
      <ScrollView bounces={false}>
        <Row paddingVertical="sm" paddingLeft="lg" paddingRight="md">
          <Box flex={1}>
            <EndField end="from" index={index} screen={screen} />
            <Divider backgroundColor="outline" opacity={0.3} />
            <EndField end="to" index={index} screen={screen} />
          </Box>
          <Box flexDirection={isLargeText ? 'column' : 'row'} alignItems="center">
            <IconButton
              icon="swap-vert"
              color="primary"
              label={t('transit.planner.swap')}
              onPress={screen.swapEnds}
            />
            <Button
              label={t('transit.planner.go')}
              icon={isPlannerLocked ? 'lock' : undefined}
              accessibilityHint={isPlannerLocked ? t('transit.planner.lockedHint') : undefined}
              onPress={screen.openTrip}
              flexDirection="column"
              gap="none"
              minWidth={GO_BUTTON_WIDTH}
              paddingHorizontal="sm"
              paddingVertical="sm"
            />
          </Box>
        </Row>
      </ScrollView>
    </Card>
  );
}
