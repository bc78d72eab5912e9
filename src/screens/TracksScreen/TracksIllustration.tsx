import {useId} from 'react';
import Svg, {Circle, ClipPath, Defs, G, Path} from 'react-native-svg';

import {useAppTheme} from '@hooks/useAppTheme';
import {useIsCompactLayout} from '@hooks/useIsCompactLayout';

const SIZES = {regular: 200, compact: 112};
const TRAIL_PATH = 'M78 186c44-2 84-12 70-26s-62-6-52-20c5-7 22-8 34-10';

export function TracksIllustration() {
  const {colors} = useAppTheme();
  const clipId = useId();
  const size = useIsCompactLayout() ? SIZES.compact : SIZES.regular;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 220 220">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={110} cy={110} r={108} />
        </ClipPath>
      </Defs>
      <Circle cx={110} cy={110} r={108} fill={colors.primaryContainer} />
      <G clipPath={`url(#${clipId})`}>
        <Circle cx={160} cy={66} r={20} fill={colors.accent} />
        <Path d="M-6 124l34-38 18 16 38-54 46 60 26-24 70 56v20H-6Z" fill={colors.secondary} />
        <Path d="M84 48l18 24-11-4-7 9-7-9-10 4Z" fill={colors.white} />
        <Path d="M0 136q60-20 116-12t104 8v88H0Z" fill={colors.surface} />
        <Path d="M0 136q60-20 116-12t104 8v88H0Z" fill={colors.success} opacity={0.25} />
      </G>
      <G fill="none" strokeLinecap="round">
        <Path d={TRAIL_PATH} stroke={colors.surface} strokeWidth={12} />
        <Path d={TRAIL_PATH} stroke={colors.success} strokeWidth={6} />
        <Path d="M132 130V98" stroke={colors.text} strokeWidth={3} />
      </G>
      <Path d="M133.5 98l22 8-22 8Z" fill={colors.accent} />
      <Circle
        cx={78}
        cy={186}
        r={8}
        fill={colors.surface}
        stroke={colors.success}
        strokeWidth={5}
      />
    </Svg>
  );
}
