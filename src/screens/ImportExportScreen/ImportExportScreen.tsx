import {useTranslation} from 'react-i18next';

import {Banner, Box, Button, ProgressBar, Screen, ScreenScrollView, Text} from '@components';
import {MAX_IMPORT_BYTES, MAX_IMPORT_ENTRY_COUNT} from '@domain/ImportExport/importErrors';
import {useFormatter} from '@hooks/useFormatter';
import {joinDetails} from '@utils/text';

import type {StackScreenProps} from '../screenParams';
import {ImportSummary} from './ImportSummary';
import {TransferCard} from './TransferCard';
import {useImportExportScreen} from './useImportExportScreen';

export function ImportExportScreen(props: StackScreenProps<'ImportExport'>) {
  const {t} = useTranslation();
  const {formatByteCount, formatNumber} = useFormatter();
  const screen = useImportExportScreen(props);
  const {fileName, importErrorCode, importResult} = screen;
  const limits = {
    size: formatByteCount(MAX_IMPORT_BYTES),
    entryLimit: formatNumber(MAX_IMPORT_ENTRY_COUNT),
  };
  const progressText = t('tracker.importExport.importing', {name: fileName ?? ''});
  const isLibraryEmpty = screen.bookmarkCount + screen.trackCount === 0;
  const libraryText = joinDetails(
    t('tracker.importExport.bookmarkCount', {count: screen.bookmarkCount}),
    t('tracker.list.trackCount', {count: screen.trackCount}),
  );

  function renderImportState() {
    if (screen.isImporting && fileName !== null) {
      return (
        <Box gap="sm">
          <Text color="textSecondary" numberOfLines={2}>
            {progressText}
          </Text>
          <ProgressBar label={progressText} fraction={screen.importFraction} />
        </Box>
      );
    }
    if (importErrorCode) {
      return (
        <Banner
          role="alert"
          aria-live="polite"
          icon="error-outline"
          tone="danger"
          title={t('tracker.importExport.failed')}
          message={t(`tracker.importExport.errors.${importErrorCode}`, limits)}
        />
      );
    }
    if (importResult) {
      return (
        <ImportSummary
          result={importResult}
          fileName={fileName ?? ''}
          onOpenBookmarks={screen.openBookmarks}
          onOpenTracks={screen.openTracks}
        />
      );
    }
    return <Text color="textSecondary">{t('tracker.importExport.importMessage')}</Text>;
  }

  return (
    <Screen title={t('settings.importExport')} onBack={screen.goBack}>
      <ScreenScrollView>
        <TransferCard
          icon="file-download"
          title={t('tracker.importExport.importTitle')}
          subtitle={t('tracker.importExport.limit', limits)}>
          {renderImportState()}
          <Button
            icon="folder-open"
            label={t('tracker.importExport.chooseFile')}
            isLoading={screen.isImporting}
            onPress={screen.importFile}
          />
        </TransferCard>
        <TransferCard
          icon="file-upload"
          title={t('tracker.importExport.exportTitle')}
          subtitle={isLibraryEmpty ? t('tracker.importExport.nothingToExport') : libraryText}>
          <Text color="textSecondary">{t('tracker.importExport.exportMessage')}</Text>
          <Button
            variant="tonal"
            icon="share"
            label={t('tracker.importExport.exportAll')}
            disabled={isLibraryEmpty}
            isLoading={screen.isExporting}
            onPress={screen.exportLibrary}
          />
        </TransferCard>
      </ScreenScrollView>
    </Screen>
  );
}
