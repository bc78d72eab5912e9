import {useTranslation} from 'react-i18next';

import {Box, Button, Icon, type IconName, PressableBox, Row, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';
import {type Tone, tones} from '@theme/tones';

interface ActionTileProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

interface PlaceActionsProps {
  isBookmarked: boolean;
  onRoute(): void;
  onShare(): void;
  onToggleBookmark(): void;
  /** Null when the guide has no entry for the place. */
  onOpenGuideEntry: (() => void) | null;
  onOpenHotels(): void;
}

function ActionTile({icon, label, tone = 'primary', onPress}: ActionTileProps) {
  const {fill, content} = tones[tone];
  const layout = useIsLargeText()
    ? ({flexDirection: 'row', gap: 'sm', justifyContent: 'center'} as const)
    : ({flex: 1, gap: 'xxs'} as const);

  return (
    <PressableBox
      {...layout}
      aria-label={label}
      onPress={onPress}
      alignItems="center"
      paddingHorizontal="xs"
      paddingVertical="md"
      borderRadius="control"
      backgroundColor={fill}>
      <Icon name={icon} color={content} size={22} />
      <Text variant="label" color={content} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </PressableBox>
  );
}

export function PlaceActions({isBookmarked, onOpenGuideEntry, ...actions}: PlaceActionsProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <Row alignItems="stretch" gap="sm">
        <Button flex={1} icon="directions" label={t('map.place.route')} onPress={actions.onRoute} />
        <PressableBox
          aria-label={t('map.place.share')}
          onPress={actions.onShare}
          width={sizes.button}
          alignItems="center"
          justifyContent="center"
          borderRadius="control"
          backgroundColor="primaryContainer">
          <Icon name="share" color="primary" size={22} />
        </PressableBox>
      </Row>
      <Box flexDirection={isLargeText ? 'column' : 'row'} gap="sm">
        <ActionTile
          icon={isBookmarked ? 'bookmark' : 'bookmark-border'}
          label={t(isBookmarked ? 'map.place.bookmarked' : 'map.place.bookmark')}
          tone={isBookmarked ? 'accent' : 'primary'}
          onPress={actions.onToggleBookmark}
        />
        {onOpenGuideEntry && (
          <ActionTile
            icon="menu-book"
            label={t('map.place.guideEntry')}
            onPress={onOpenGuideEntry}
          />
        )}
        <ActionTile
          icon="hotel"
          label={t('map.place.hotelsNearby')}
          onPress={actions.onOpenHotels}
        />
      </Box>
    </>
  );
}
