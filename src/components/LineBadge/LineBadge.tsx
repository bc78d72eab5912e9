import {getReadableTextColor} from '@theme/contrast';

import {Box} from '../Box/Box';
import {Text} from '../Text/Text';

interface LineBadgeProps {
  /** The line's ref, such as "D". */
  label: string;
  /** "#RRGGBB". */
  color: string;
  size?: number;
}

export function LineBadge({label, color, size = 24}: LineBadgeProps) {
  const fontSize = Math.round(size * (label.length > 1 ? 0.4 : 0.5));

  return (
    <Box
      minWidth={size}
      height={size}
      paddingHorizontal="xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      style={{backgroundColor: color}}>
      <Text
        variant="action"
        maxFontSizeMultiplier={1}
        style={{color: getReadableTextColor(color), fontSize, lineHeight: size}}>
        {label}
      </Text>
    </Box>
  );
}
