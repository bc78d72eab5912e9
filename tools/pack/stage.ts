import type {OsmData} from './osm/types';
import type {ReportProgress, RunTask} from './tasks/task';

/**
 * The argument of every stage. Stages share the main thread, so a stage does its heavy work
 * through `runTask`, which queues it for a pool of worker threads.
 */
export interface StageContext {
  osm: OsmData;
  /** When the source data was extracted, in ISO 8601. */
  dataDate: string;
  /** The pack under construction. The manifest lists every file left here. */
  outputDirectory: string;
  /** For temporary files. It is deleted after the build. */
  workDirectory: string;
  runTask: RunTask;
  reportProgress: ReportProgress;
}
