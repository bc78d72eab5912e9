import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {Box} from '../Box/Box';

export const LANDSCAPE_HEIGHT = 140;

/** Fills its parent with a sky, and draws the Andes and a road along the bottom edge. */
export function Landscape() {
  const gradientId = useId();

  return (
    <Box aria-hidden style={StyleSheet.absoluteFill} justifyContent="flex-end">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#08467A" />
            <Stop offset="0.6" stopColor="#0C5FA0" />
            <Stop offset="0.9" stopColor="#74ACDF" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Box height={LANDSCAPE_HEIGHT}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-300 0 990 140"
          preserveAspectRatio="xMidYMin slice">
          <Circle cx={286} cy={48} r={30} fill="#F6B40E" />
          <Path
            fill="#A3C8ED"
            d="M-300 70l70-44 60 40 70-50 60 50L0 58l38-24 24 16 44-46 44 52 26-16 38 32 34-16 40 22 34-18 36-26 32 24 50 16 70-54 60 46 50-30 70 40v64h-990Z"
          />
          <Path
            fill="#7FB0E0"
            d="M106 4l44 52-12 40H96l16-52ZM38 34l24 16-10 46H30l12-34ZM176 40l38 32-6 24h-34l8-30ZM358 34l32 24v40h-38l10-38Z"
          />
          <Path fill="#FFFFFF" d="M106 4l20 24-12-4-7 8-8-9-13 2ZM358 34l15 11-10-1-5 6-5-6-9 1Z" />
          <Path fill="#5FAF76" d="M-300 80q150 20 300 4 100-16 200-2t190-4q150-14 300 8v54h-990Z" />
          <Path fill="#1F7F47" d="M-300 98q150 14 300 6 110-14 210-2t180-4q150-10 300 6v36h-990Z" />
          <Path
            fill="#F6EFD9"
            d="M232 86c-24 2-34 7-14 13 22 7 16 16-18 26l-30 15h96c14-18 10-30-26-40-22-6-20-10-2-14Z"
          />
        </Svg>
      </Box>
    </Box>
  );
}
