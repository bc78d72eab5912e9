import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {z} from 'zod';

import {useServices} from '@hooks/useServices';
import {createRecordCollection} from '@infra/recordCollection';
import type {MapViewport} from '@services';

const RECORD_ID = 'last';

const viewportSchema = z.object({
  center: z.object({lat: z.number(), lon: z.number()}),
  zoom: z.number(),
});

/** Returns the viewport of the previous launch, and saves the current one on leaving the app. */
export function useSavedViewport(getViewport: () => MapViewport) {
  const {appState, storage} = useServices();
  const records = useMemo(
    () => createRecordCollection(storage.history, {name: 'viewport', schema: viewportSchema}),
    [storage],
  );
  const {mutate: saveViewport} = useMutation({
    mutationFn: async () => records.saveRecord(RECORD_ID, getViewport()),
  });

  useEffect(
    () => appState.watchForeground(isForeground => isForeground || saveViewport()),
    [appState, saveViewport],
  );

  return useMemo(() => records.getRecord(RECORD_ID), [records]);
}
