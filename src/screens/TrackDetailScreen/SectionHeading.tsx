import {Row, Text} from '@components';

export function SectionHeading({title, detail}: {title: string; detail: string}) {
  return (
    <Row flexWrap="wrap" columnGap="md" justifyContent="space-between" marginBottom="xs">
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text variant="detail" color="textSecondary">
        {detail}
      </Text>
    </Row>
  );
}
