import {poiColors} from '@theme/poiColors';
import type {Tone} from '@theme/tones';
import {type Category, PLACE_CATEGORIES} from '@types';
import {getPoiGroup} from '@utils/category';

import {IconTile} from '../IconTile/IconTile';
import {CATEGORY_ICONS} from './categoryIcons';

function getTone(category: Category): Tone {
  if (category === 'bookmark') {
    return 'accent';
  }
  return PLACE_CATEGORIES.some(placeCategory => placeCategory === category) ? 'primary' : 'neutral';
}

export function CategoryIcon({category, size}: {category: Category; size?: number}) {
  const group = getPoiGroup(category);

  return (
    <IconTile
      isRound
      icon={CATEGORY_ICONS[category]}
      tone={getTone(category)}
      fillColor={group && poiColors[group].disc}
      size={size}
    />
  );
}
