import type {BuildPackOptions} from '../buildPack';
import {openPbfFile, readPbfBlocks} from '../osm/pbfFile';
import {selectCorridorElements} from './chileCorridor';
import {downloadFile, type DownloadOptions} from './downloadFile';

export interface SourceUrls {
  argentina: string;
  malvinas: string;
  chile: string;
  land: string;
}

export async function downloadSources(
  urls: SourceUrls,
  options: DownloadOptions,
): Promise<Pick<BuildPackOptions, 'osmFiles' | 'osmElements' | 'land'>> {
  const argentinaPath = await downloadFile(urls.argentina, options);
  const malvinasPath = await downloadFile(urls.malvinas, options);
  const chilePath = await downloadFile(urls.chile, options);
  const land = await downloadFile(urls.land, options);
  const readBlocks = (filePath: string) =>
    readPbfBlocks(openPbfFile(filePath), options.reportProgress);
  // As a second of `osmFiles`, the islands would make the build sort a copy of every node.
  const osmElements = [
    ...[...readBlocks(malvinasPath)].flat(),
    ...selectCorridorElements(readBlocks(chilePath)),
  ];
  return {osmFiles: [argentinaPath], osmElements, land};
}
