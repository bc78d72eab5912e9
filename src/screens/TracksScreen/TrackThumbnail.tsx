import Svg, {Path} from 'react-native-svg';

import {Box} from '@components';
import {OUTLINE_SIZE} from '@domain/Track/trackOutline';
import {useAppTheme} from '@hooks/useAppTheme';
import {activityStyles} from '@theme/activityStyles';
import {tones} from '@theme/tones';
import type {Track} from '@types';

const THUMBNAIL_SIZE = 56;
const VIEW_BOX_MARGIN = 22;
const VIEW_BOX_SIZE = OUTLINE_SIZE + 2 * VIEW_BOX_MARGIN;
const VIEW_BOX = [-VIEW_BOX_MARGIN, -VIEW_BOX_MARGIN, VIEW_BOX_SIZE, VIEW_BOX_SIZE].join(' ');

export function TrackThumbnail({track}: {track: Track}) {
  const {colors} = useAppTheme();
  const {fill, content} = tones[activityStyles[track.activity].tone];

  return (
    <Box aria-hidden borderRadius="tile" backgroundColor={fill}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} viewBox={VIEW_BOX}>
        <Path
          d={track.outlinePath}
          fill="none"
          stroke={colors[content]}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Box>
  );
}
