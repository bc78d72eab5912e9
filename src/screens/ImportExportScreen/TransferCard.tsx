import type {PropsWithChildren} from 'react';

import {Box, Card, type IconName, IconTile, Row, Text} from '@components';
import {sizes} from '@theme/metrics';

interface TransferCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function TransferCard({icon, title, subtitle, children}: TransferCardProps) {
  return (
    <Card gap="lg" padding="lg" marginBottom="md">
      <Row gap="md">
        <IconTile icon={icon} size={sizes.touchTarget} />
        <Box flex={1}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        </Box>
      </Row>
      {children}
    </Card>
  );
}
