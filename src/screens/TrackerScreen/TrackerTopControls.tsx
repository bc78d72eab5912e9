import {useTranslation} from 'react-i18next';

import {Box, Icon, IconButton, PressableBox, Text} from '@components';
import type {RecordingHeader} from '@domain/Track/recording';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {shadows, sizes} from '@theme/metrics';
import {type Tone, tones} from '@theme/tones';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import type {GpsSignal} from './useGpsSignal';

type Status = GpsSignal | RecordingHeader['state'];

const STATUS_TONES: Record<Status, Tone> = {
  off: 'neutral',
  searching: 'accent',
  weak: 'accent',
  ready: 'success',
  recording: 'danger',
  paused: 'neutral',
};

const PILL_PROPS = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'sm',
  minHeight: sizes.mapButton,
  paddingLeft: 'md',
  paddingRight: 'lg',
  borderRadius: 'control',
  backgroundColor: 'surfaceFloating',
  style: shadows.floating,
} as const;

interface TrackerTopControlsProps {
  state?: RecordingHeader['state'];
  signal: GpsSignal;
  onOpenTracks(): void;
}

/** While recording, a poor signal matters more than the state, which the panel also shows. */
function getStatus(state: RecordingHeader['state'] | undefined, signal: GpsSignal): Status {
  return state === 'paused' || (state && signal === 'ready') ? state : signal;
}

export function TrackerTopControls({state, signal, onOpenTracks}: TrackerTopControlsProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const status = getStatus(state, signal);
  const {fill, content} = tones[STATUS_TONES[status]];

  return (
    <>
      <Box accessible role="status" aria-live="polite" flexShrink={1} {...PILL_PROPS}>
        <Box padding="xs" borderRadius="pill" backgroundColor={fill}>
          <Box width={10} height={10} borderRadius="pill" backgroundColor={content} />
        </Box>
        <Text variant="itemTitle" flexShrink={1} maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {t(`tracker.statuses.${status}`)}
        </Text>
      </Box>
      {isLargeText ? (
        <IconButton
          variant="floating"
          icon="history"
          color="primary"
          label={t('tracker.list.title')}
          onPress={onOpenTracks}
        />
      ) : (
        <PressableBox
          aria-label={t('tracker.list.title')}
          onPress={onOpenTracks}
          {...PILL_PROPS}
          gap="xs">
          <Icon name="history" color="primary" size={22} />
          <Text variant="itemTitle" color="primary">
            {t('tracker.list.title')}
          </Text>
        </PressableBox>
      )}
    </>
  );
}
