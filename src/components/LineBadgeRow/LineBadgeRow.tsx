import type {TransitLine} from '@types';

import type {BoxProps} from '../Box/Box';
import {LineBadge} from '../LineBadge/LineBadge';
import {Row} from '../Row/Row';

interface LineBadgeRowProps extends BoxProps {
  lines: TransitLine[];
  size?: number;
}

export function LineBadgeRow({lines, size, ...boxProps}: LineBadgeRowProps) {
  return (
    <Row gap="xs" {...boxProps}>
      {lines.map(line => (
        <LineBadge key={line.id} label={line.ref} color={line.color} size={size} />
      ))}
    </Row>
  );
}
