import {Box, PressableBox, Row, SectionLabel, Text} from '@components';
import {sizes} from '@theme/metrics';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; accessibilityLabel?: string; onPress(): void};
}

/** A section's label, with a text button at its end. */
export function SectionHeader({title, action}: SectionHeaderProps) {
  return (
    <Row alignItems="flex-end" flexWrap="wrap">
      <Box flexGrow={1} flexShrink={1}>
        <SectionLabel>{title}</SectionLabel>
      </Box>
      {action && (
        <PressableBox
          aria-label={action.accessibilityLabel ?? action.label}
          minHeight={sizes.touchTarget}
          minWidth={sizes.touchTarget}
          justifyContent="flex-end"
          paddingHorizontal="xs"
          paddingBottom="sm"
          onPress={() => action.onPress()}>
          <Text variant="label" color="primary" textAlign="right">
            {action.label}
          </Text>
        </PressableBox>
      )}
    </Row>
  );
}
