import path from 'node:path';

import {buildPack, type BuildPackOptions, DEFAULT_SOURCES} from '../buildPack';
import {downloadSources, type SourceUrls} from '../download/downloadSources';
import {checkOutputDirectory} from '../outputDirectory';
import {parseCommandLine, USAGE} from './parseCommandLine';
import {createProgressPrinter, formatBuildSummary} from './report';

interface CommandEnvironment {
  sourceUrls: SourceUrls;
  cacheDirectory: string;
  printLine(line: string): void;
  signal?: AbortSignal;
}

function describeLocalFiles(
  osmFiles: string[],
  land: string | undefined,
): Partial<BuildPackOptions> {
  const landSources = land ? [{name: path.basename(land), license: 'Not stated'}] : [];
  return {osmFiles, land, sources: [...DEFAULT_SOURCES, ...landSources]};
}

export async function runPackCommand(
  args: string[],
  environment: CommandEnvironment,
): Promise<void> {
  const {sourceUrls, cacheDirectory, printLine, signal} = environment;
  const {osm, land, output: outputDirectory, release, help} = parseCommandLine(args);
  if (help) {
    printLine(USAGE);
    return;
  }
  // The build checks this too, but only after the download.
  checkOutputDirectory(outputDirectory);

  const onProgress = createProgressPrinter(printLine);
  const reportProgress = (status: string) => onProgress('download', status);
  const inputs = osm
    ? describeLocalFiles(osm, land)
    : await downloadSources(sourceUrls, {cacheDirectory, reportProgress, signal});
  const channel = osm && !release ? 'test' : 'release';
  const manifest = await buildPack({
    ...inputs,
    outputDirectory,
    channel,
    onProgress,
    onWarning: message => printLine(`Warning: ${message}`),
    signal,
  });
  printLine(formatBuildSummary(manifest, outputDirectory));
}
