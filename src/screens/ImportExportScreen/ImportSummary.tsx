import {useTranslation} from 'react-i18next';

import {Banner, Box, Icon, ListRow, type ListRowProps, Row, Text} from '@components';
import {BOOKMARK_NAME_MAX_LENGTH, BOOKMARK_NOTE_MAX_LENGTH} from '@domain/Bookmark/bookmarkService';
import type {ImportResult} from '@domain/ImportExport/importExportService';
import {useFormatter} from '@hooks/useFormatter';
import {sizes} from '@theme/metrics';

interface ImportSummaryProps {
  result: ImportResult;
  fileName: string;
  onOpenBookmarks(): void;
  onOpenTracks(): void;
}

function CountRow({count, ...rowProps}: ListRowProps & {count: number}) {
  const {formatNumber} = useFormatter();

  return (
    <ListRow
      {...rowProps}
      paddingHorizontal="xs"
      trailing={
        <Row gap="xs">
          <Text variant="section">{formatNumber(count)}</Text>
          <Box width={sizes.icon}>
            {rowProps.onPress && <Icon name="chevron-right" color="textSecondary" />}
          </Box>
        </Row>
      }
    />
  );
}

export function ImportSummary({
  result,
  fileName,
  onOpenBookmarks,
  onOpenTracks,
}: ImportSummaryProps) {
  const {t} = useTranslation('translation', {keyPrefix: 'tracker.importExport.summary'});
  const hasAdded = result.bookmarks.length + result.tracks.length > 0;
  const lengthLimits = {nameLimit: BOOKMARK_NAME_MAX_LENGTH, noteLimit: BOOKMARK_NOTE_MAX_LENGTH};
  const rows = [
    {title: t('bookmarks'), count: result.bookmarks.length, onPress: onOpenBookmarks},
    {title: t('tracks'), count: result.tracks.length, onPress: onOpenTracks},
    {title: t('duplicates'), subtitle: t('duplicatesDetail'), count: result.duplicateCount},
    {title: t('skipped'), subtitle: t('skippedDetail'), count: result.skippedCount},
    {
      title: t('shortened'),
      subtitle: t('shortenedDetail', lengthLimits),
      count: result.shortenedCount,
    },
  ].filter(row => row.count > 0);

  return (
    <Box aria-live="polite">
      <Banner
        icon={hasAdded ? 'check-circle' : 'info'}
        tone={hasAdded ? 'success' : 'neutral'}
        title={t(hasAdded ? 'added' : 'nothingAdded')}
        message={fileName}
      />
      {rows.map((row, index) => (
        <CountRow key={row.title} hasDivider={index > 0} {...row} />
      ))}
    </Box>
  );
}
