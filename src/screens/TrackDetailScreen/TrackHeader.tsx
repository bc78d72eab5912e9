import {useTranslation} from 'react-i18next';

import {IconButton, IconTile, Row, TitleBlock} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {formatTrackDate} from '@i18n/trackText';
import {activityStyles} from '@theme/activityStyles';
import {sizes} from '@theme/metrics';
import type {Track} from '@types';
import {joinDetails} from '@utils/text';

export function TrackHeader({track, onRename}: {track: Track; onRename(): void}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const formatter = useFormatter();
  const {name, activity, startedAtMs} = track;
  const startText =
    startedAtMs !== null &&
    `${formatTrackDate(startedAtMs, formatter)}, ${formatter.formatClockTime(startedAtMs)}`;

  return (
    <Row paddingLeft="lg" paddingRight="sm" paddingBottom="md">
      <Row flex={1} gap="md">
        {!isLargeText && <IconTile {...activityStyles[activity]} size={sizes.touchTarget} />}
        <TitleBlock
          title={name}
          subtitle={joinDetails(t(`tracker.activities.${activity}`), startText)}
        />
      </Row>
      <IconButton
        icon="edit"
        color="primary"
        label={t('tracker.detail.rename')}
        onPress={onRename}
      />
    </Row>
  );
}
