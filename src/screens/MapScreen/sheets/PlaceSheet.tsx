import {useTranslation} from 'react-i18next';

import {Box, Button, Icon, type IconName, PressableBox, Row, Text} from '@components';
import {getPlaceSubtitle} from '@i18n/placeText';
import {sizes} from '@theme/metrics';
import {type Tone, tones} from '@theme/tones';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import type {Place} from '@types';

import {MapSheet, type SheetCallbacks} from './MapSheet';
import {PlaceFacts} from './PlaceFacts';
import {PlaceTags} from './PlaceTags';
import {usePlaceSheet} from './usePlaceSheet';

interface ActionTileProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

function ActionTile({icon, label, tone = 'primary', onPress}: ActionTileProps) {
  const {fill, content} = tones[tone];
  return (
    <PressableBox
      aria-label={label}
      onPress={onPress}
      flex={1}
      alignItems="center"
      justifyContent="center"
      gap="xxs"
      minHeight={sizes.listRow}
      padding="xs"
      borderRadius="control"
      backgroundColor={fill}>
      <Icon name={icon} color={content} size={22} />
      <Text
        variant="label"
        color={content}
        textAlign="center"
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {label}
      </Text>
    </PressableBox>
  );
}

export function PlaceSheet({place, ...sheetProps}: SheetCallbacks & {place: Place}) {
  const {t} = useTranslation();
  const sheet = usePlaceSheet(place);
  const {bookmark, openGuideEntry} = sheet;

  return (
    <MapSheet {...sheetProps} title={sheet.title} subtitle={getPlaceSubtitle(place, t)}>
      <Box gap="sm" paddingHorizontal="lg" paddingTop="md" paddingBottom="xs">
        <PlaceTags place={place} />
        <Button icon="directions" label={t('map.place.route')} onPress={sheet.openRoute} />
        <Row alignItems="stretch" gap="sm">
          <ActionTile
            icon={bookmark ? 'bookmark' : 'bookmark-border'}
            label={t(bookmark ? 'map.place.bookmarked' : 'map.place.bookmark')}
            tone={bookmark ? 'accent' : 'primary'}
            onPress={sheet.toggleBookmark}
          />
          {openGuideEntry && (
            <ActionTile
              icon="menu-book"
              label={t('map.place.guideEntry')}
              onPress={openGuideEntry}
            />
          )}
          <ActionTile icon="hotel" label={t('map.place.hotelsNearby')} onPress={sheet.openHotels} />
        </Row>
      </Box>
      <PlaceFacts
        place={place}
        bookmark={bookmark}
        onEditBookmark={sheet.editBookmark}
        onCopyCoordinates={sheet.copyCoordinates}
        onShare={sheet.sharePlace}
      />
    </MapSheet>
  );
}
