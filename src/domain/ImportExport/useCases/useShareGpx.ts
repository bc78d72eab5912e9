import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices} from '@hooks/useServices';
import {useToast} from '@hooks/useToast';
import type {Track} from '@types';

import {createImportExportService} from '../importExportService';

/** Opens the share sheet with one track or, for `library`, with all bookmarks and tracks. */
export function useShareGpx() {
  const {t} = useTranslation();
  const {sharing, storage} = useServices();
  const showToast = useToast();

  return useMutation({
    async mutationFn(content: Track | 'library') {
      const {exportLibrary, exportTrack} = createImportExportService(storage);
      await sharing.shareFile(content === 'library' ? exportLibrary() : exportTrack(content));
    },
    onError: () => showToast({message: t('tracker.importExport.exportFailed'), tone: 'danger'}),
  });
}
