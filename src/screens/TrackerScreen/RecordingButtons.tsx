import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps, Row} from '@components';

import type {TrackerScreenState} from './useTrackerScreen';

export function RecordingButtons({screen}: {screen: TrackerScreenState}) {
  const {t} = useTranslation();
  const {recording, isStartLocked} = screen;
  const disabled = screen.signal === 'off';

  function getMainButton(): ButtonProps {
    if (!recording) {
      const icon = isStartLocked ? 'lock' : 'play-arrow';
      return {label: t('tracker.start'), icon, disabled, onPress: screen.requestStart};
    }
    return recording.header.state === 'paused'
      ? {label: t('tracker.resume'), icon: 'play-arrow', disabled, onPress: screen.resumeRecording}
      : {label: t('tracker.pause'), icon: 'pause', onPress: screen.pauseRecording};
  }

  return (
    <Row gap="sm" flexWrap="wrap" paddingHorizontal="lg" paddingTop="md" paddingBottom="lg">
      <Button flexGrow={3} paddingHorizontal="sm" {...getMainButton()} />
      {recording && (
        <Button
          variant="danger"
          icon="stop"
          flexGrow={2}
          paddingHorizontal="sm"
          label={t('tracker.stop')}
          onPress={screen.requestStop}
        />
      )}
    </Row>
  );
}
