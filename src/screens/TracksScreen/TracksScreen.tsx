import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';

import {EmptyState, IconButton, ListFallback, Screen, SectionLabel} from '@components';
import type {TrackPeriod} from '@domain/Track/trackCalendar';
import {useFormatter} from '@hooks/useFormatter';
import {useScrollProps} from '@hooks/useScrollProps';

import type {TrackerStackScreenProps} from '../screenParams';
import {TrackCard} from './TrackCard';
import {TracksIllustration} from './TracksIllustration';
import {useTracksScreen} from './useTracksScreen';
import {WeekCard} from './WeekCard';

export function TracksScreen(props: TrackerStackScreenProps<'Tracks'>) {
  const {t} = useTranslation();
  const screen = useTracksScreen(props);
  const scrollProps = useScrollProps();
  const {formatDate} = useFormatter();

  function formatPeriod(period: TrackPeriod): string {
    if (typeof period === 'string') {
      return t(`tracker.list.${period}`);
    }
    const month = formatDate(period, 'MMMM yyyy');
    return month[0].toUpperCase() + month.slice(1);
  }

  return (
    <Screen
      title={t('tracker.list.title')}
      onBack={screen.goBack}
      headerAccessory={
        <IconButton
          icon="drive-folder-upload"
          color="primary"
          label={t('settings.importExport')}
          onPress={screen.openImportExport}
        />
      }>
      <SectionList
        {...scrollProps}
        sections={screen.sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={screen.week && <WeekCard week={screen.week} />}
        ListEmptyComponent={
          <ListFallback status={screen.status} onRetry={screen.reloadTracks}>
            <EmptyState
              illustration={<TracksIllustration />}
              title={t('tracker.list.emptyTitle')}
              message={t(
                screen.isRecording ? 'tracker.list.recordingMessage' : 'tracker.list.emptyMessage',
              )}
              action={{
                label: t(screen.isRecording ? 'tracker.list.showRecording' : 'tracker.title'),
                onPress: screen.openTracker,
              }}
            />
          </ListFallback>
        }
        keyExtractor={track => track.id}
        renderSectionHeader={({section}) => (
          <SectionLabel>{formatPeriod(section.period)}</SectionLabel>
        )}
        renderItem={({item: track}) => (
          <TrackCard
            track={track}
            onPress={() => screen.openTrack(track)}
            onDelete={() => screen.deleteTrack(track)}
          />
        )}
      />
    </Screen>
  );
}
