import {useIsLargeText} from '@hooks/useIsLargeText';
import {type Tone, tones} from '@theme/tones';

import {Box, type BoxProps} from '../Box/Box';
import {Button, type ButtonProps} from '../Button/Button';
import {Icon, type IconName} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface BannerProps extends BoxProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An inline notice, with its action below the text. */
export function Banner({icon, title, message, tone = 'accent', action, ...boxProps}: BannerProps) {
  const isLargeText = useIsLargeText();

  return (
    <Box
      gap="md"
      padding="md"
      borderRadius="control"
      backgroundColor={tones[tone].fill}
      {...boxProps}>
      <Row gap="md" paddingLeft="xs">
        {!isLargeText && <Icon name={icon} color={tones[tone].content} />}
        <Box flex={1}>
          <Text variant="itemTitle">{title}</Text>
          {message ? (
            <Text variant="detail" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </Box>
      </Row>
      {action && <Button isCompact {...action} />}
    </Box>
  );
}
