import {Icon, type IconName, ListRow, type ListRowProps} from '@components';
import type {Tone} from '@theme/tones';

interface LinkRowProps extends ListRowProps {
  icon: IconName;
  tone?: Tone;
}

export function LinkRow({icon, tone, ...rowProps}: LinkRowProps) {
  return (
    <ListRow
      tile={{icon, tone}}
      trailing={<Icon name="chevron-right" color="outline" />}
      {...rowProps}
    />
  );
}
