import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  Box,
  Button,
  Card,
  Icon,
  IconButton,
  IconTile,
  MapCanvas,
  MapPanel,
  Row,
  Text,
  useMapPanelInsets,
} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useLocationOverlay} from '@hooks/useLocationOverlay';
import {getPlaceTitle} from '@i18n/placeText';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import type {StackScreenProps} from '../screenParams';
import {usePinPickerScreen} from './usePinPickerScreen';

const PIN_SIZE = 48;

export function PinPickerScreen(props: StackScreenProps<'PinPicker'>) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {left} = useSafeAreaInsets();
  const {insets, measurePanel} = useMapPanelInsets();
  const {camera, place, ...actions} = usePinPickerScreen(props, insets);
  const locationOverlay = useLocationOverlay();

  return (
    <Box flex={1}>
      <MapCanvas
        camera={camera}
        insets={insets}
        overlays={[locationOverlay]}
        onUserGesture={actions.clearPosition}
        onViewportIdle={actions.updatePosition}
      />
      <Box
        position="absolute"
        {...insets}
        alignItems="center"
        justifyContent="center"
        pointerEvents="none">
        <Icon name="place" color="danger" size={PIN_SIZE} />
        <Box width={6} height={6} borderRadius="pill" backgroundColor="text" />
        <Box height={PIN_SIZE} />
      </Box>
      <Card
        isFloating
        position="absolute"
        top={insets.top}
        left={left}
        flexDirection="row"
        alignItems="center"
        maxWidth="90%"
        marginTop="sm"
        marginLeft="lg"
        paddingRight="xl"
        borderRadius="control">
        <IconButton icon="arrow-back" label={t('common.back')} onPress={actions.goBack} />
        <Text
          role="heading"
          variant="section"
          flexShrink={1}
          maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {t('planner.pinPicker.title')}
        </Text>
      </Card>
      <MapPanel
        onLayout={measurePanel}
        footer={
          <Button
            label={t('planner.pinPicker.confirm')}
            disabled={!place}
            onPress={actions.confirmPlace}
          />
        }>
        <Row gap="md" paddingBottom="sm">
          {!isLargeText && <IconTile icon="place" tone="danger" isRound />}
          <Box flex={1}>
            {/* One line keeps the panel's height, and so the pin, still during a drag. */}
            <Text variant="section" numberOfLines={1} aria-live="polite">
              {place ? getPlaceTitle(place, t) : t('planner.pinPicker.moving')}
            </Text>
            <Text variant="detail" color="textSecondary">
              {t('planner.pinPicker.hint')}
            </Text>
          </Box>
        </Row>
      </MapPanel>
    </Box>
  );
}
