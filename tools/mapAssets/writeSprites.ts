import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import potpack from 'potpack';

import type {Sprite} from './sprite';

const FILE_NAME_BY_PIXEL_RATIO = new Map([
  [1, 'sprite'],
  [2, 'sprite@2x'],
]);

const SHADOW_FILTER = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
  <feDropShadow dx="0" dy="1" stdDeviation="1.6" flood-color="#0E1C2B" flood-opacity=".3"/>
</filter>`;

type PlacedSprite = Sprite & {x: number; y: number};

function createIndexEntry(sprite: PlacedSprite, pixelRatio: number) {
  const {x, y, width, height, textInset, isSdf} = sprite;
  const scaleLengths = (...lengths: number[]) => lengths.map(length => length * pixelRatio);
  return {
    x: x * pixelRatio,
    y: y * pixelRatio,
    width: width * pixelRatio,
    height: height * pixelRatio,
    pixelRatio,
    sdf: isSdf,
    ...(textInset && {
      content: scaleLengths(textInset.x, textInset.y, width - textInset.x, height - textInset.y),
      stretchX: [scaleLengths(textInset.x, width - textInset.x)],
      stretchY: [scaleLengths(textInset.y, height - textInset.y)],
    }),
  };
}

function drawSprite({x, y, width, height, body}: PlacedSprite): string {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">${body}</svg>`;
}

export async function writeSprites(sprites: Sprite[], outputDirectory: string): Promise<void> {
  const boxes = sprites.map(sprite => ({...sprite, x: 0, y: 0, w: sprite.width, h: sprite.height}));
  const {w: width, h: height} = potpack(boxes);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${SHADOW_FILTER}${boxes.map(drawSprite).join('')}</svg>`;

  for (const [pixelRatio, fileName] of FILE_NAME_BY_PIXEL_RATIO) {
    const image = new Resvg(svg, {fitTo: {mode: 'zoom', value: pixelRatio}}).render();
    const index = Object.fromEntries(
      boxes.map(box => [box.name, createIndexEntry(box, pixelRatio)]),
    );
    await writeFile(path.join(outputDirectory, `${fileName}.png`), image.asPng());
    await writeFile(path.join(outputDirectory, `${fileName}.json`), JSON.stringify(index));
  }
}
