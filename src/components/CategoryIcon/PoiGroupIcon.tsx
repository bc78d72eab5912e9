import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';

import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {poiColors} from '@theme/poiColors';
import type {PoiGroup} from '@types';

import {POI_GROUP_ICONS} from './categoryIcons';

/** A small icon in the group's colour, for category chips. */
export function PoiGroupIcon({group}: {group: PoiGroup}) {
  const {disc, night} = poiColors[group];
  const color = useAppColorScheme() === 'dark' ? night : disc;
  return <MaterialIcons aria-hidden name={POI_GROUP_ICONS[group]} color={color} size={18} />;
}
