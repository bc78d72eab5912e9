import {useIsLargeText} from '@hooks/useIsLargeText';

import {Box, type BoxProps} from '../Box/Box';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface Stat {
  label: string;
  value: string;
  unit?: string;
}

interface StatProps {
  stat: Stat;
  hasDivider: boolean;
}

function StatValue({value, unit}: Stat) {
  return (
    <Text variant="title" textAlign="center">
      {value}
      {unit ? <Text variant="label" color="textSecondary">{` ${unit}`}</Text> : null}
    </Text>
  );
}

function StatColumn({stat, hasDivider}: StatProps) {
  return (
    <Box
      accessible
      flex={1}
      alignItems="center"
      paddingHorizontal="xxs"
      borderLeftWidth={hasDivider ? 1 : 0}
      borderColor="divider">
      <StatValue {...stat} />
      <Text variant="detail" color="textSecondary" textAlign="center">
        {stat.label}
      </Text>
    </Box>
  );
}

function StatLine({stat, hasDivider}: StatProps) {
  return (
    <Row
      accessible
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="sm"
      marginHorizontal="md"
      paddingVertical="xs"
      borderTopWidth={hasDivider ? 1 : 0}
      borderColor="divider">
      <Text variant="detail" color="textSecondary">
        {stat.label}
      </Text>
      <StatValue {...stat} />
    </Row>
  );
}

/** Large figures side by side, each above its label. With large text, one figure a line. */
export function StatRow({stats, ...boxProps}: BoxProps & {stats: Stat[]}) {
  const isLargeText = useIsLargeText();
  const StatItem = isLargeText ? StatLine : StatColumn;

  return (
    <Box
      flexDirection={isLargeText ? 'column' : 'row'}
      paddingVertical={isLargeText ? 'xs' : 'lg'}
      borderRadius="card"
      backgroundColor="background"
      {...boxProps}>
      {stats.map((stat, index) => (
        <StatItem key={stat.label} stat={stat} hasDivider={index > 0} />
      ))}
    </Box>
  );
}
