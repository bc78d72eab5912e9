import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  Box,
  Button,
  Card,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  MapCanvas,
  MapPanel,
  Text,
  useMapPanelInsets,
} from '@components';
import {getPlaceTitle} from '@i18n/placeText';
import {formatCoordinates} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';
import {usePinPickerScreen} from './usePinPickerScreen';

const PIN_SIZE = 48;

export function PinPickerScreen(props: StackScreenProps<'PinPicker'>) {
  const {t} = useTranslation();
  const {camera, place, ...actions} = usePinPickerScreen(props);
  const {left} = useSafeAreaInsets();
  const {insets, measurePanel} = useMapPanelInsets();

  return (
    <Box flex={1}>
      <MapCanvas
        camera={camera}
        insets={insets}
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
        <Text role="heading" variant="section" flexShrink={1}>
          {t('planner.pinPicker.title')}
        </Text>
      </Card>
      <MapPanel onLayout={measurePanel}>
        <ListRow
          title={place ? getPlaceTitle(place, t) : t('planner.pinPicker.hint')}
          subtitle={place && formatCoordinates(place)}
          leading={<IconTile icon="place" tone="danger" isRound />}
          numberOfLines={1}
          paddingHorizontal="none"
        />
        <Button
          label={t('planner.pinPicker.confirm')}
          disabled={!place}
          onPress={actions.confirmPlace}
        />
      </MapPanel>
    </Box>
  );
}
