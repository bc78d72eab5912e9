import {getPackSizeBytes, type PackManifest} from '@infra/packManifest';

import {formatMegabytes} from '../../common/format';
import {DONE_STATUS} from '../buildPack';

const MIN_PROGRESS_INTERVAL_S = 3;

/** Prints the first and last status of each stage, and between them one every few seconds. */
export function createProgressPrinter(printLine: (line: string) => void) {
  const lastTimeByStage = new Map<string, number>();
  return (stageName: string, status: string) => {
    const timeS = process.uptime();
    const intervalS = timeS - (lastTimeByStage.get(stageName) ?? -Infinity);
    if (status === DONE_STATUS || intervalS >= MIN_PROGRESS_INTERVAL_S) {
      lastTimeByStage.set(stageName, timeS);
      printLine(`${timeS.toFixed(1).padStart(7)} s  ${stageName.padEnd(8)}  ${status}`);
    }
  };
}

/** CPU time and peak memory include every worker thread. */
export function formatBuildSummary(manifest: PackManifest, outputDirectory: string): string {
  const sizesByName = new Map<string, number>();
  for (const file of manifest.files) {
    const [name] = file.path.split('/');
    sizesByName.set(name, (sizesByName.get(name) ?? 0) + file.sizeBytes);
  }
  const sizes = [...sizesByName].map(
    ([name, sizeBytes]) => `${name} ${formatMegabytes(sizeBytes)}`,
  );
  const {userCPUTime, systemCPUTime, maxRSS} = process.resourceUsage();
  return [
    `Built ${manifest.channel} pack ${manifest.dataVersion} in ${outputDirectory}:`,
    `${formatMegabytes(getPackSizeBytes(manifest))} (${sizes.join(', ')});`,
    `wall time ${process.uptime().toFixed(1)} s,`,
    `CPU time ${((userCPUTime + systemCPUTime) / 1e6).toFixed(1)} s,`,
    `peak memory ${formatMegabytes(maxRSS * 1024)}`,
  ].join(' ');
}
