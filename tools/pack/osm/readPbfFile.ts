import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';

import {OSMTransform} from 'osm-pbf-parser-node';

import type {OsmElement} from './types';

export async function readPbfFile(
  filePath: string,
  onElement: (element: OsmElement) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const {size} = await stat(filePath);
  const file = createReadStream(filePath);
  await pipeline(file, new OSMTransform(), async (blocks: AsyncIterable<OsmElement[]>) => {
    for await (const block of blocks) {
      block.filter(element => element.type).forEach(onElement);
      onProgress(file.bytesRead / size);
    }
  });
}
