import {Box, Icon, Row, Text, TitleBlock} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useIsShortScreen} from '@hooks/useIsShortScreen';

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
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;

  return isCompact ? (
    <Row gap="md" paddingBottom="xs">
      <OutcomeBadge hasArrived={hasArrived} size={56} />
      <TitleBlock title={title} subtitle={detail} />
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
