import {useWindowDimensions} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';

import {useAppTheme} from '@hooks/useAppTheme';

export function BookmarksIllustration() {
  const {colors} = useAppTheme();
  const height = useWindowDimensions().height / 4;

  return (
    <Svg aria-hidden width={240} height={height} viewBox="0 0 240 222">
      <Circle cx={120} cy={111} r={108} fill={colors.primaryContainer} opacity={0.6} />
      <Path
        d="M16 104l66-16 76 18 68-18v98l-68 16-76-18-66 18Z"
        fill={colors.surface}
        stroke={colors.divider}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path d="M82 88l76 18v96l-76-18Z" fill={colors.divider} />
      <Path d="M28 114l40-10v26l-40 10Z" fill={colors.success} opacity={0.35} />
      <Path d="M172 190c-2-34 10-58 46-58v46Z" fill={colors.secondary} opacity={0.5} />
      <Path
        d="M38 176c30-40 56 0 90-16s30-42 76-48"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 9"
      />
      <Ellipse cx={120} cy={146} rx={26} ry={9} fill={colors.accent} opacity={0.25} />
      <Ellipse cx={120} cy={146} rx={12} ry={4} fill={colors.accent} opacity={0.5} />
      <Path
        d="M120 144c-14-20-38-42-38-68a38 38 0 0 1 76 0c0 26-24 48-38 68Z"
        fill={colors.accent}
      />
      <Path d="M108 57h24a3 3 0 0 1 3 3v34l-15-9-15 9V60a3 3 0 0 1 3-3Z" fill={colors.onAccent} />
      <Path
        d="M186 12l2 6 6 2-6 2-2 6-2-6-6-2 6-2ZM190 52l2.5 7.5 7.5 2.5-7.5 2.5-2.5 7.5-2.5-7.5-7.5-2.5 7.5-2.5ZM208 32l1 4 4 1-4 1-1 4-1-4-4-1 4-1ZM46 46l1 4 4 1-4 1-1 4-1-4-4-1 4-1Z"
        fill={colors.secondary}
      />
    </Svg>
  );
}
