import {z} from 'zod';

import {packManifestSchema} from '@infra/packManifest';

export const installedPackSchema = z.object({
  manifest: packManifestSchema,
  origin: z.enum(['bundle', 'download']),
  /** Subdirectory of the packs directory, or null for a bundled pack that is read in place. */
  directoryName: z.string().nullable(),
  installedAt: z.string(),
  isCorrupt: z.boolean(),
});

export type InstalledPack = z.infer<typeof installedPackSchema>;

export interface InstallProgress {
  origin: InstalledPack['origin'];
  completedBytes: number;
  totalBytes: number;
  /** Manifest paths that are not verified yet. The first is being transferred. */
  pendingPaths: string[];
}

export type ProgressListener = (progress: InstallProgress) => void;
