import type {ReactNode} from 'react';

import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

import {Box} from '../Box/Box';
import {Divider} from '../Divider/Divider';
import {IconTile, type IconTileProps} from '../IconTile/IconTile';
import {PressableBox, type PressableBoxProps} from '../PressableBox/PressableBox';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

export interface ListRowProps extends Omit<PressableBoxProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** A decorative icon. It is omitted with large text, which needs the width. */
  tile?: IconTileProps;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Draws a line above the row, inset to its text. */
  hasDivider?: boolean;
  /** Limit for the title and for the subtitle, doubled with large text. There is none by default. */
  numberOfLines?: number;
}

/** A button when it has `onPress`, otherwise plain content. */
export function ListRow({
  title,
  subtitle,
  tile,
  leading,
  trailing,
  hasDivider,
  numberOfLines,
  paddingHorizontal = 'md',
  ...pressableProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineLimit = numberOfLines && isLargeText ? 2 * numberOfLines : numberOfLines;

  const content = (
    <Row gap="md" paddingHorizontal={paddingHorizontal}>
      {tile && !isLargeText && <IconTile {...tile} />}
      {leading}
      <Row flex={1} gap="md" minHeight={sizes.listRow} paddingVertical="sm">
        {hasDivider && <Divider position="absolute" top={0} left={0} right={0} />}
        <Box flex={1}>
          <Text variant="itemTitle" numberOfLines={lineLimit}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="textSecondary" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {trailing}
      </Row>
    </Row>
  );

  return pressableProps.onPress ? (
    <PressableBox {...pressableProps}>{content}</PressableBox>
  ) : (
    content
  );
}
