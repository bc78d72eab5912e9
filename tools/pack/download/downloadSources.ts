import type {BuildPackOptions} from '../buildPack';
import {openPbfFile, readPbfBlocks} from '../osm/pbfFile';
import {selectCorridorElements} from './chileCorridor';
import {downloadFile, type DownloadOptions} from './downloadFile';

export interface SourceUrls {
  argentina: string;
  chile: string;
  land: string;
}

export async function downloadSources(
  urls: SourceUrls,
  options: DownloadOptions,
): Promise<Pick<BuildPackOptions, 'osmFiles' | 'osmElements' | 'land'>> {
  const argentinaPath = await downloadFile(urls.argentina, options);
  const chilePath = await downloadFile(urls.chile, options);
  const land = await downloadFile(urls.land, options);
  const chileBlocks = readPbfBlocks(openPbfFile(chilePath), options.reportProgress);
  return {osmFiles: [argentinaPath], osmElements: selectCorridorElements(chileBlocks), land};
}
