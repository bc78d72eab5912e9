import {StyleSheet} from 'react-native';
import Svg, {Ellipse, Path, Rect} from 'react-native-svg';

import {Box} from '@components';

const FACADES = [
  {sky: '#CFE4F7', wall: '#FFFFFF', trim: '#2F6FA8', roof: 'M14 28v-5h18a14 13 0 0 1 28 0h18v5Z'},
  {sky: '#FCE3B8', wall: '#FFFFFF', trim: '#55677A', roof: 'M14 28l9-15h46l9 15Z'},
  {sky: '#D9F0E1', wall: '#F2B79C', trim: '#8F4A38', roof: 'M14 28v-6h14v-8h36v8h14v6Z'},
  {sky: '#E4DCF7', wall: '#FFFFFF', trim: '#8062C6', roof: 'M12 28 46 9l34 19Z'},
];
const WINDOW_COLUMNS = [27, 42, 57];
const WINDOW_ROWS = [36, 52, 68];

/** Offers have no photograph, so each gets a drawing that depends only on its ID. */
export function HotelIllustration({offerId}: {offerId: string}) {
  const checksum = [...offerId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const {sky, wall, trim, roof} = FACADES[checksum % FACADES.length];

  return (
    <Box aria-hidden width="28%" maxWidth={96} height={108} borderRadius="tile" overflow="hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 92 108"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}>
        <Rect width={92} height={108} fill={sky} />
        <Rect y={46} width={92} height={62} fill="#FFFFFF" opacity={0.4} />
        <Rect x={18} y={26} width={56} height={82} fill={wall} />
        <Path d={roof} fill={trim} />
        {WINDOW_ROWS.flatMap((y, row) =>
          WINDOW_COLUMNS.map((x, column) => (
            <Rect
              key={`${x} ${y}`}
              x={x}
              y={y}
              width={8}
              height={11}
              rx={3}
              fill={row === column ? '#F6B40E' : trim}
            />
          )),
        )}
        <Rect x={40} y={91} width={12} height={17} fill={trim} />
        <Rect x={33} y={86} width={26} height={6} rx={3} fill="#C62F30" />
        <Ellipse cx={11} cy={103} rx={11} ry={9} fill="#5FAF76" />
        <Ellipse cx={82} cy={103} rx={11} ry={9} fill="#5FAF76" />
      </Svg>
    </Box>
  );
}
