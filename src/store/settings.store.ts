import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {createRecordCollection, isStorageWriteError} from '@infra/recordCollection';
import type {KeyValueStorage} from '@services';
import {AVOID_OPTIONS, type Settings} from '@types';

const SETTINGS_ID = 'current';

const settingsSchema: z.ZodType<Settings> = z.object({
  units: z.enum(['metric', 'imperial']).default('metric'),
  voice: z.boolean().default(true),
  language: z.enum(['system', 'es', 'en']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  batteryNoticeSeen: z.boolean().default(false),
  firstRunCompleted: z.boolean().default(false),
  avoid: z.array(z.enum(AVOID_OPTIONS)).default([]),
  mapLayers: z
    .object({streets: z.boolean(), transit: z.boolean(), pois: z.boolean()})
    .default({streets: true, transit: false, pois: true}),
});

interface SettingsState {
  settings: Settings;
  /** Applies `changes` for this run even when they cannot be stored. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  storage: KeyValueStorage,
  onWriteError: (error: unknown) => void,
): SettingsStore {
  const records = createRecordCollection(storage, {name: 'settings', schema: settingsSchema});

  return createStore<SettingsState>((set, get) => ({
    settings: records.getRecord(SETTINGS_ID) ?? settingsSchema.parse({}),
    updateSettings(changes) {
      const settings = {...get().settings, ...changes};
      set({settings});
      try {
        records.saveRecord(SETTINGS_ID, settings);
      } catch (error) {
        if (!isStorageWriteError(error)) {
          throw error;
        }
        onWriteError(error);
      }
    },
  }));
}
