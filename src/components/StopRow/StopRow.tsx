import {Box, type BoxProps} from '../Box/Box';
import {Row} from '../Row/Row';

export const STOP_MARKER_SIZE = 20;
const TRACK_WIDTH = 8;
const DOT_SIZE = 4;

interface StopRowProps extends BoxProps {
  /** The line's colour, as "#RRGGBB". */
  color: string;
  marker?: 'ring' | 'dot';
  isFirst?: boolean;
  isLast?: boolean;
}

/** A row with a stretch of line down its left side. Adjacent rows join into one line. */
export function StopRow({color, marker, isFirst, isLast, ...contentProps}: StopRowProps) {
  return (
    <Box flexDirection="row" gap="lg">
      <Box width={STOP_MARKER_SIZE} alignItems="center" justifyContent="center">
        <Box
          position="absolute"
          top={isFirst ? '50%' : 0}
          bottom={isLast ? '50%' : 0}
          width={TRACK_WIDTH}
          style={{backgroundColor: color}}
        />
        {marker === 'ring' && (
          <Box
            width={STOP_MARKER_SIZE}
            height={STOP_MARKER_SIZE}
            borderRadius="pill"
            borderWidth={5}
            backgroundColor="white"
            style={{borderColor: color}}
          />
        )}
        {marker === 'dot' && (
          <Box width={DOT_SIZE} height={DOT_SIZE} borderRadius="pill" backgroundColor="white" />
        )}
      </Box>
      <Row flex={1} gap="sm" {...contentProps} />
    </Box>
  );
}
