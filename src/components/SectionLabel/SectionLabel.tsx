import {Text} from '../Text/Text';

export function SectionLabel({children}: {children: string}) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      marginTop="lg"
      marginBottom="sm"
      marginLeft="xs">
      {children}
    </Text>
  );
}
