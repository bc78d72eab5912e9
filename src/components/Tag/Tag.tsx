import type {ReactNode} from 'react';

import {sizes} from '@theme/metrics';
import {type Tone, tones} from '@theme/tones';

import {Icon, type IconName} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** For a tag over a picture. */
  isFloating?: boolean;
}

export function Tag({label, tone = 'neutral', icon, leading, isFloating}: TagProps) {
  const {fill, content} = tones[tone];

  return (
    <Row
      gap="xs"
      minHeight={sizes.tag}
      maxWidth="100%"
      paddingHorizontal="sm"
      paddingVertical="xxs"
      borderRadius="tag"
      backgroundColor={isFloating ? 'surface' : fill}>
      {leading}
      {icon && <Icon name={icon} color={content} size={16} />}
      <Text variant="label" color={content} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
