import {LineBadgeRow, ListRow, type ListRowProps} from '@components';
import {sizes} from '@theme/metrics';
import type {TransitLine} from '@types';

interface BadgeListRowProps extends ListRowProps {
  lines: TransitLine[];
  title: string;
  subtitle: string;
}

/** A row of a sheet for a station or a line, led by line badges. */
export function BadgeListRow({lines, ...rowProps}: BadgeListRowProps) {
  return (
    <ListRow
      aria-label={`${rowProps.title}, ${rowProps.subtitle}`}
      leading={
        <LineBadgeRow
          lines={lines}
          size={32}
          minWidth={sizes.iconContainer}
          justifyContent="center"
        />
      }
      paddingHorizontal="lg"
      {...rowProps}
    />
  );
}
