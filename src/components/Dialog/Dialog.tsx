import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

import type {Tone} from '@theme/tones';

import {Box} from '../Box/Box';
import {Button, type ButtonProps} from '../Button/Button';
import {Card} from '../Card/Card';
import type {IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {ModalOverlay} from '../ModalOverlay/ModalOverlay';
import {Text} from '../Text/Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stacked in order, the main action first. */
  actions: ButtonProps[];
  onDismiss(): void;
}

/** Visible while it is mounted. */
export function Dialog({title, message, icon, tone, actions, onDismiss, children}: DialogProps) {
  return (
    <ModalOverlay justifyContent="center" onDismiss={onDismiss}>
      <Card alignSelf="center" width="88%" maxWidth={400} maxHeight="88%" borderRadius="sheet">
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <Box padding="xl" paddingBottom="md" gap="lg">
            <Box alignItems="center" gap="sm">
              {icon && <IconTile icon={icon} tone={tone} size={56} isRound />}
              <Text role="heading" variant="title" textAlign="center" marginTop="xs">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" textAlign="center">
                  {message}
                </Text>
              ) : null}
            </Box>
            {children}
            <Box gap="sm">
              {actions.map(action => (
                <Button key={action.label} isCompact {...action} />
              ))}
            </Box>
          </Box>
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}
