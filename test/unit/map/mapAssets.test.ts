import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {createExpression} from '@maplibre/maplibre-gl-style-spec';
import {PbfReader} from 'pbf';

import {MAP_FONTS} from '@domain/MapStyle/flavor';
import {getPinSpriteName} from '@domain/MapStyle/sprites';
import {ADDRESS_CATEGORIES, PLACE_CATEGORIES, POI_CATEGORIES_BY_GROUP} from '@types';

import {REPOSITORY_ROOT} from '../../../tools/common/repositoryRoot';
import {createStyleWithOverlays} from './styleFixtures';

const ASSET_DIRECTORY = path.join(REPOSITORY_ROOT, 'src/assets/map');
const FONTS = Object.values(MAP_FONTS);
const POI_CATEGORIES = Object.values(POI_CATEGORIES_BY_GROUP).flat();
const CATEGORIES = [...POI_CATEGORIES, ...PLACE_CATEGORIES, ...ADDRESS_CATEGORIES, 'bookmark'];

/** Every feature property value that selects an icon. */
const ICON_PROPERTIES = [
  ...POI_CATEGORIES.map(kind => ({kind})),
  ...CATEGORIES.map(category => ({sprite: getPinSpriteName(category)})),
  ...['3', '237', 'A001'].map(text => ({shield_text: text})),
  {capital: 'yes'},
].map(properties => ({kind: 'fuel', sprite: 'pin-destination', ...properties}));

const layouts = ['light', 'dark']
  .flatMap(colorScheme => createStyleWithOverlays({colorScheme}).layers)
  .map(({layout = {}}) => layout);

function getSpriteNames(iconImage) {
  const expression = createExpression(iconImage, 'icon-image').value;
  return ICON_PROPERTIES.map(properties => expression.evaluate({zoom: 5}, {properties}));
}

/** A glyph file is fontstacks (field 1) of glyphs (field 3) with a code point (field 1). */
function readCodePoints(font, rangeStart) {
  const fileName = `${rangeStart}-${rangeStart + 255}.pbf`;
  const reader = new PbfReader(readFileSync(path.join(ASSET_DIRECTORY, 'glyphs', font, fileName)));
  const readGlyph = (field, codePoints) => field === 1 && codePoints.push(reader.readVarint());
  const readStack = (field, codePoints) => field === 3 && reader.readMessage(readGlyph, codePoints);
  return reader.readFields((_field, codePoints) => reader.readMessage(readStack, codePoints), []);
}

it.each(['sprite.json', 'sprite@2x.json'])(
  'has every icon that a layer can ask for in %s',
  fileName => {
    const index = JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8'));
    const names = layouts
      .filter(layout => layout['icon-image'])
      .flatMap(layout => getSpriteNames(layout['icon-image']));

    expect(names).toContain('poi-fuel');
    expect(names.filter(name => !(name in index))).toEqual([]);
  },
);

it('sets a bundled font on every text layer', () => {
  const fonts = layouts
    .filter(layout => layout['text-field'])
    .map(layout => layout['text-font']?.flat().at(-1));

  expect(new Set(fonts)).toEqual(new Set(FONTS));
});

it.each(FONTS)('has all 256 glyph ranges of %s', font => {
  const expected = Array.from(
    {length: 256},
    (_, index) => `${index * 256}-${index * 256 + 255}.pbf`,
  );

  expect(new Set(readdirSync(path.join(ASSET_DIRECTORY, 'glyphs', font)))).toEqual(
    new Set(expected),
  );
});

it.each(FONTS)('has glyphs in %s for the characters of Argentine names', font => {
  const hasGlyph = character => {
    const codePoint = character.codePointAt(0);
    return readCodePoints(font, codePoint - (codePoint % 256)).includes(codePoint);
  };

  expect([...'Ññáüº°’“–…№ẽĩỹŵ'].filter(character => !hasGlyph(character))).toEqual([]);
});
