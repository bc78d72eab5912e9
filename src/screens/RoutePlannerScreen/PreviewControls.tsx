import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Box, Icon, IconButton, PressableBox, Row, SegmentedControl, Text} from '@components';
import type {IndexedRoute} from '@domain/Navigation/navigationTypes';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

import {PreviewScrubber} from './PreviewScrubber';
import type {Playback} from './usePreviewPlayback';

const RATE_OPTIONS = [
  {value: 1, label: '×1'},
  {value: 4, label: '×4'},
] as const;

export function PreviewControls({
  indexedRoute,
  playback,
}: {
  indexedRoute: IndexedRoute;
  playback: Playback;
}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const isLargeText = useIsLargeText();
  const {offsetM, isPlaying, rate, startPlayback, pausePlayback, seekToOffset, setRate} =
    useStore(playback);

  return (
    <Box paddingHorizontal="lg" paddingTop="xs" paddingBottom="md">
      <PreviewScrubber indexedRoute={indexedRoute} offsetM={offsetM} onSeek={seekToOffset} />
      <Row flexWrap="wrap" rowGap="sm">
        <PressableBox
          aria-label={t(isPlaying ? 'planner.preview.pause' : 'planner.preview.play')}
          onPress={isPlaying ? pausePlayback : startPlayback}
          width={sizes.button}
          height={sizes.button}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor="inverseSurface">
          <Icon name={isPlaying ? 'pause' : 'play-arrow'} color="onInverseSurface" size={32} />
        </PressableBox>
        <IconButton
          icon="replay"
          label={t('planner.preview.restart')}
          onPress={() => seekToOffset(0)}
        />
        <Box flexGrow={1}>
          <Text variant="section">{formatDistance(offsetM)}</Text>
          <Text variant="detail" color="textSecondary">
            {t('planner.preview.ofTotal', {distance: formatDistance(indexedRoute.lengthM)})}
          </Text>
        </Box>
        <SegmentedControl
          aria-label={t('planner.preview.speed')}
          options={RATE_OPTIONS}
          value={rate}
          onChange={setRate}
          width={isLargeText ? '100%' : undefined}
        />
      </Row>
    </Box>
  );
}
