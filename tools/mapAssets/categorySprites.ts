import {lightColors} from '@theme/colors';
import {poiColors} from '@theme/poiColors';
import {POI_CATEGORIES_BY_GROUP} from '@types';
import {POI_GROUPS} from '@utils/category';

import {drawMakiIcon, MAKI_ICON_BY_CATEGORY} from './makiIcons';
import {createCenteredSprite, type Sprite} from './sprite';

interface Icon {
  name: string;
  /** SVG elements in a box of side 1 around the origin. */
  glyph: string;
  color: string;
  glyphColor?: string;
}

const BOOKMARK_ICON: Icon = {
  name: 'bookmark',
  glyph: '<path d="M-.34-.36q0-.1.1-.1h.48q.1 0 .1.1V.48L0 .28-.34.48z"/>',
  color: lightColors.accent,
  glyphColor: lightColors.onAccent,
};

const PLAIN_ICON: Icon = {name: 'plain', glyph: '<circle r=".34"/>', color: lightColors.primary};

const DESTINATION_ICON: Icon = {
  name: 'destination',
  glyph: '<path d="M-.36-.44H.1l.03.1h.3v.52H.04L.01.08h-.25v.4h-.12z"/>',
  color: lightColors.danger,
};

function createDiscSprite({name, glyph, color, glyphColor = '#FFF'}: Icon): Sprite {
  return createCenteredSprite(
    `poi-${name}`,
    24,
    `<circle r="10.6" fill="${color}" stroke="#FFF" stroke-width="1.4"/>
     <g fill="${glyphColor}" transform="scale(12.5)">${glyph}</g>`,
  );
}

/** The tip is 4 px above the bottom edge. */
function createPinSprite({name, glyph, color, glyphColor = '#FFF'}: Icon): Sprite {
  return {
    name: `pin-${name}`,
    width: 42,
    height: 56,
    body: `<ellipse cx="21" cy="52" rx="7" ry="2.6" fill="#0E1C2B" opacity=".25"/>
      <path d="M21 51.5C14 42.5 2.5 33 2.5 20.5a18.5 18.5 0 0 1 37 0C39.5 33 28 42.5 21 51.5z"
        fill="${color}" stroke="#FFF" stroke-width="2.2" stroke-linejoin="round"/>
      <g fill="${glyphColor}" transform="translate(21 21) scale(20)">${glyph}</g>`,
  };
}

export function createCategorySprites(): Sprite[] {
  const poiIcons = POI_GROUPS.flatMap(group =>
    POI_CATEGORIES_BY_GROUP[group].map(category => ({
      name: category,
      glyph: drawMakiIcon(MAKI_ICON_BY_CATEGORY[category]),
      color: poiColors[group].disc,
    })),
  );
  return [
    ...[...poiIcons, BOOKMARK_ICON].map(createDiscSprite),
    ...[...poiIcons, BOOKMARK_ICON, PLAIN_ICON, DESTINATION_ICON].map(createPinSprite),
  ];
}
