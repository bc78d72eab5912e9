import {type BoxProps, Row} from '@components';

export function BannerFooter(props: BoxProps) {
  return (
    <Row
      gap="sm"
      minHeight={44}
      paddingHorizontal="xl"
      paddingVertical="xs"
      borderBottomLeftRadius="card"
      borderBottomRightRadius="card"
      {...props}
    />
  );
}
