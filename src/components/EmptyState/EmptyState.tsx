import type {ReactNode} from 'react';

import type {Tone} from '@theme/tones';

import {Box} from '../Box/Box';
import {Button, type ButtonProps} from '../Button/Button';
import type {IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {Text} from '../Text/Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** Centres itself in its parent, which should scroll. */
export function EmptyState({title, message, icon, tone, illustration, action}: EmptyStateProps) {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="xl" padding="xxl">
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size={88} isRound />}
      <Box gap="sm" maxWidth={340}>
        <Text role="heading" variant="title" textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" textAlign="center">
            {message}
          </Text>
        ) : null}
      </Box>
      {action && <Button paddingHorizontal="xxxl" {...action} />}
    </Box>
  );
}
