import {minutesToSeconds} from 'date-fns/minutesToSeconds';

import {Box, Icon, Row, STOP_MARKER_SIZE, Text} from '@components';
import {useFormatter} from '@hooks/useFormatter';

const DOT_COUNT = 6;

export function WalkRow({text, durationMinutes}: {text: string; durationMinutes?: number}) {
  const {formatDuration} = useFormatter();

  return (
    <Box flexDirection="row" gap="lg">
      <Box width={STOP_MARKER_SIZE} alignItems="center" justifyContent="space-between">
        {Array.from({length: DOT_COUNT}, (_, dotIndex) => (
          <Box key={dotIndex} width={4} height={4} borderRadius="pill" backgroundColor="outline" />
        ))}
      </Box>
      <Row
        flex={1}
        gap="sm"
        minHeight={40}
        marginVertical="sm"
        padding="sm"
        paddingRight="md"
        borderRadius="tile"
        backgroundColor="background">
        <Icon name="directions-walk" color="textSecondary" size={20} />
        <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="sm">
          <Text variant="label" flexShrink={1}>
            {text}
          </Text>
          {durationMinutes !== undefined && (
            <Text variant="label" color="textSecondary">
              {formatDuration(minutesToSeconds(durationMinutes))}
            </Text>
          )}
        </Row>
      </Row>
    </Box>
  );
}
