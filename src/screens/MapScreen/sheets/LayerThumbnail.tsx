import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {Box, CategoryIcon} from '@components';
import {MAP_FLAVORS} from '@domain/MapStyle/mapStyle';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {lightColors} from '@theme/colors';
import type {MapLayerVisibility} from '@types';

const STREET_GRID_PATH =
  'M14 0l6 84M39 0l6 84M64 0l6 84M89 0l6 84M0 20l104-7M0 44l104-7M0 68l104-7';
const MOTORWAY_PATH = 'M50-4Q60 48 108 68';

const SUBWAY_LINES = [
  {color: '#00835F', path: 'M0 22H24L86 84'},
  {color: '#D9262E', path: 'M0 54H104'},
  {color: '#1D55B3', path: 'M56 0V84'},
];

const POIS = [
  {category: 'restaurant', left: '12%', top: '16%'},
  {category: 'attraction', left: '60%', top: '50%'},
  {category: 'hotel', left: '28%', top: '58%'},
] as const;

/** A small drawn map that shows what `layer` adds. It fills its parent. */
export function LayerThumbnail({layer}: {layer: keyof MapLayerVisibility}) {
  const flavor = MAP_FLAVORS[useAppColorScheme()];
  return (
    <Box aria-hidden flex={1} borderRadius="tile" overflow="hidden">
      <Svg width="100%" height="100%" viewBox="0 0 104 84" preserveAspectRatio="xMidYMid slice">
        <Rect width={104} height={84} fill={flavor.buildings} />
        <Path d={STREET_GRID_PATH} stroke={flavor.minor_a} strokeWidth={3.5} />
        <Path d="M68 0H104V40Q80 28 68 0z" fill={flavor.water} />
        {layer === 'streets' && (
          <G fill="none">
            <Path d="M0 44l104-7" stroke={flavor.major_casing_late} strokeWidth={7} />
            <Path d="M0 44l104-7" stroke={flavor.major} strokeWidth={5.5} />
            <Path d={MOTORWAY_PATH} stroke={flavor.highway_casing_late} strokeWidth={8} />
            <Path d={MOTORWAY_PATH} stroke={flavor.highway} strokeWidth={6} />
          </G>
        )}
        {layer === 'transit' && (
          <G fill={lightColors.white} stroke={lightColors.text} strokeWidth={1.8}>
            {SUBWAY_LINES.map(({color, path}) => (
              <Path key={color} d={path} fill="none" stroke={color} strokeWidth={4.5} />
            ))}
            <Circle cx={24} cy={22} r={3.2} />
            <Circle cx={24} cy={54} r={3.2} />
            <Circle cx={56} cy={54} r={5.5} />
          </G>
        )}
      </Svg>
      {layer === 'pois' &&
        POIS.map(({category, left, top}) => (
          <Box key={category} position="absolute" left={left} top={top}>
            <CategoryIcon category={category} size={24} />
          </Box>
        ))}
    </Box>
  );
}
