import {Box, SegmentedControl, Text} from '@components';

interface ChoiceSettingProps<Value> {
  label: string;
  values: Value[];
  getValueLabel(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceSetting<Value extends string>({
  label,
  values,
  getValueLabel,
  value,
  onChange,
}: ChoiceSettingProps<Value>) {
  const options = values.map(option => ({value: option, label: getValueLabel(option)}));

  return (
    <Box gap="xs">
      <Text variant="itemTitle" marginLeft="xs">
        {label}
      </Text>
      <SegmentedControl aria-label={label} options={options} value={value} onChange={onChange} />
    </Box>
  );
}
