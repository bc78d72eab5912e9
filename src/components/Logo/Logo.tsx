import {useId} from 'react';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {Box} from '../Box/Box';

export function Logo({size}: {size: number}) {
  const gradientId = useId();

  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#1B7AC4" />
            <Stop offset="1" stopColor="#0A4F88" />
          </LinearGradient>
        </Defs>
        <Rect
          x={6}
          y={6}
          width={1012}
          height={1012}
          rx={228}
          fill={`url(#${gradientId})`}
          stroke="#FFFFFF"
          strokeOpacity={0.25}
          strokeWidth={12}
        />
        <Path
          fill="#FFFFFF"
          fillRule="evenodd"
          d="M512 868c-12 0-22-6-31-16C400 762 288 640 288 500c0-56 16-100 44-132l322-44c50 40 82 102 82 176 0 140-112 262-193 352-9 10-19 16-31 16ZM512 452a84 84 0 1 0 0 168 84 84 0 0 0 0-168Z"
        />
        <G transform="rotate(-8 512 350)">
          <Path fill="#F6B40E" d="M334 322l15-112c3-22 19-36 41-36h244c22 0 38 14 41 36l15 112Z" />
          <Path fill="#0E1C2B" d="M341 268h342l7 54H334Z" />
          <Rect fill="#F6B40E" x={160} y={316} width={704} height={60} rx={30} />
        </G>
      </Svg>
    </Box>
  );
}
