import {Box, Icon, Row, Text} from '@components';
import {useIsCompactLayout} from '@hooks/useIsCompactLayout';

const BADGES = {
  arrived: {icon: 'check', fill: 'success', ring: 'successContainer', content: 'onSuccess'},
  ended: {icon: 'flag', fill: 'primary', ring: 'primaryContainer', content: 'onPrimary'},
} as const;

function OutcomeBadge({hasArrived, size}: {hasArrived: boolean; size: number}) {
  const {icon, fill, ring, content} = BADGES[hasArrived ? 'arrived' : 'ended'];

  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={6}
      borderColor={ring}
      backgroundColor={fill}>
      <Icon name={icon} color={content} size={size / 2 - 4} />
    </Box>
  );
}

interface TripHeadlineProps {
  title: string;
  detail: string;
  hasArrived: boolean;
}

export function TripHeadline({title, detail, hasArrived}: TripHeadlineProps) {
  const isCompact = useIsCompactLayout();

  return isCompact ? (
    <Row gap="md" paddingBottom="xs">
      <OutcomeBadge hasArrived={hasArrived} size={56} />
      <Box flex={1}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </Box>
    </Row>
  ) : (
    <Box alignItems="center" paddingBottom="sm">
      <OutcomeBadge hasArrived={hasArrived} size={68} />
      <Text role="heading" variant="display" textAlign="center" marginTop="xs">
        {title}
      </Text>
      <Text color="textSecondary" textAlign="center">
        {detail}
      </Text>
    </Box>
  );
}
