import {useStore} from 'zustand';

import type {StandIns} from '../../standIns/createStandIns';
import type {DeviceConditions} from '../../standIns/simulatedDevice';

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value extends string>({label, values, value, onChange}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {values.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ConditionCheckboxProps {
  standIns: StandIns;
  label: string;
  name: Extract<keyof DeviceConditions, `is${string}` | `has${string}`>;
}

export function ConditionCheckbox({standIns: {conditions}, label, name}: ConditionCheckboxProps) {
  const isChecked = useStore(conditions, state => state[name]);
  return (
    <Checkbox
      label={label}
      isChecked={isChecked}
      onChange={value => conditions.setState({[name]: value})}
    />
  );
}
