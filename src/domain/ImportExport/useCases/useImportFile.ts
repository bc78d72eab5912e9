import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '@hooks/useServices';

import {BOOKMARKS_QUERY_KEY} from '../../Bookmark/useCases/useBookmarks';
import {TRACKS_QUERY_KEY} from '../../Track/trackService';
import {createImportExportService} from '../importExportService';

/** Imports a file from the system picker. `data` is null when the user dismisses the picker. */
export function useImportFile() {
  const {sharing, storage} = useServices();
  const queryClient = useQueryClient();
  const [fileName, setFileName] = useState<string | null>(null);
  const [progressPercent, setProgressPercent] = useState(0);

  const mutation = useMutation({
    // Concurrent imports of one file would not see each other's entries as duplicates.
    scope: {id: 'import'},
    async mutationFn() {
      setFileName(null);
      setProgressPercent(0);
      const file = await sharing.pickFile();
      if (!file) {
        return null;
      }
      setFileName(file.name);
      return createImportExportService(storage).importFile(file, fraction =>
        setProgressPercent(Math.floor(fraction * 100)),
      );
    },
    onSettled: () =>
      Promise.all(
        [BOOKMARKS_QUERY_KEY, TRACKS_QUERY_KEY].map(queryKey =>
          queryClient.invalidateQueries({queryKey}),
        ),
      ),
  });

  return {...mutation, fileName, progressPercent};
}
