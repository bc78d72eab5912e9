import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import {Box, type BoxProps} from '../Box/Box';
import {Text} from '../Text/Text';

interface StatRowProps extends BoxProps {
  stats: {label: string; value: string; unit?: string}[];
}

/** Large figures side by side, each above its label. */
export function StatRow({stats, ...boxProps}: StatRowProps) {
  return (
    <Box
      flexDirection="row"
      paddingVertical="lg"
      borderRadius="card"
      backgroundColor="background"
      {...boxProps}>
      {stats.map(({label, value, unit}, index) => (
        <Box
          key={label}
          accessible
          flex={1}
          alignItems="center"
          paddingHorizontal="xxs"
          borderLeftWidth={index > 0 ? 1 : 0}
          borderColor="divider">
          <Text variant="title" textAlign="center" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {value}
            {unit ? <Text variant="label" color="textSecondary">{` ${unit}`}</Text> : null}
          </Text>
          <Text
            variant="detail"
            color="textSecondary"
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
