import {useBookmarks} from '@domain/Bookmark/useCases/useBookmarks';
import {ImportError} from '@domain/ImportExport/importErrors';
import {useImportFile} from '@domain/ImportExport/useCases/useImportFile';
import {useShareGpx} from '@domain/ImportExport/useCases/useShareGpx';
import {useTracks} from '@domain/Track/useCases/useTracks';
import {isStorageWriteError} from '@infra/recordCollection';

import type {StackScreenProps} from '../screenParams';

function getImportErrorCode(error: Error) {
  if (error instanceof ImportError) {
    return error.code;
  }
  return isStorageWriteError(error) ? 'storage_write_failed' : 'unreadable_file';
}

export function useImportExportScreen({navigation}: StackScreenProps<'ImportExport'>) {
  const {data: bookmarks = []} = useBookmarks();
  const {data: tracks = []} = useTracks();
  const fileImport = useImportFile();
  const sharing = useShareGpx();

  return {
    bookmarkCount: bookmarks.length,
    trackCount: tracks.length,
    fileName: fileImport.fileName,
    isImporting: fileImport.isPending,
    importFraction: fileImport.progressPercent / 100,
    importResult: fileImport.data,
    importErrorCode: fileImport.error && getImportErrorCode(fileImport.error),
    isExporting: sharing.isPending,
    importFile: () => fileImport.mutate(),
    exportLibrary: () => sharing.mutate('library'),
    openBookmarks: () => navigation.popTo('Tabs', {screen: 'Bookmarks'}),
    openTracks: () =>
      navigation.popTo('Tabs', {
        screen: 'Tracker',
        // `initial: false` keeps the Tracker below the list when its tab has not been opened yet.
        params: {screen: 'Tracks', initial: false},
      }),
    goBack: navigation.goBack,
  } as const;
}
